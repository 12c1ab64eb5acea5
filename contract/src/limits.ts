export const MAX_DAILY_STEPS = 100_000;
export const MAX_UPLOAD_AGE_DAYS = 400;
export const NICKNAME_MAX_LENGTH = 12;
export const RANKING_LIST_LENGTH = 100;

export const CHECKIN_RADIUS_M = 100;
export const CHECKIN_ACCURACY_M = 100;
export const ENTRY_GRACE_DAYS = 7;
export const ENTRY_RETENTION_DAYS = 90;

export const DEFAULT_AR_RADIUS_M = 30;

export const CONTENT_TITLE_MAX_LENGTH = 200;
export const CONTENT_BODY_MAX_LENGTH = 10_000;
export const ROUTE_MAX_POINTS = 20_000;
