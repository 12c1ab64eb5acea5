export const walkerAndContent = `
  CREATE TABLE walker (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    state TEXT NOT NULL
  ) STRICT;

  CREATE TABLE stored_values (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE content (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    item TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  ) STRICT
`;
