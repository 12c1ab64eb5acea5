export const notices = `
  CREATE TABLE notice_marks (
    notice_id TEXT PRIMARY KEY,
    is_read INTEGER NOT NULL DEFAULT 0
  ) STRICT
`;
