export const walks = `
  CREATE TABLE walks (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('recording', 'finished')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    distance_m INTEGER,
    reached_limit INTEGER,
    outline TEXT
  ) STRICT;
  CREATE INDEX walks_listed ON walks (state, started_at, ended_at, distance_m, reached_limit, id);
  CREATE UNIQUE INDEX walks_one_recording ON walks (state) WHERE state = 'recording';

  CREATE TABLE walk_points (
    walk_id TEXT NOT NULL REFERENCES walks ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    stretch INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    PRIMARY KEY (walk_id, t)
  ) STRICT, WITHOUT ROWID;

  -- It changes with every fix. In a table of its own, that makes no screen read again.
  CREATE TABLE walk_filters (
    walk_id TEXT PRIMARY KEY REFERENCES walks ON DELETE CASCADE,
    state TEXT NOT NULL
  ) STRICT, WITHOUT ROWID
`;
