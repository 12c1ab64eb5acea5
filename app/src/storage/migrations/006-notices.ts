export const notices = `
  CREATE TABLE notice_marks (
    notice_id TEXT PRIMARY KEY,
    is_read INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE INDEX notices_newest_first ON content (kind, item ->> 'publishedAt' DESC, id) WHERE kind = 'notices'
`;
