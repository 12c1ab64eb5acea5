export const CITY_ZOOM = 11.5;
export const OPENING_ZOOM = 14.8;
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;
