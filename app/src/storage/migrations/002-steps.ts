export const steps = `
  CREATE TABLE daily_steps (
    date TEXT PRIMARY KEY,
    steps INTEGER NOT NULL CHECK (steps >= 0),
    source TEXT NOT NULL,
    counted_until INTEGER NOT NULL,
    carried_steps INTEGER NOT NULL,
    carried_until INTEGER NOT NULL,
    server_steps INTEGER NOT NULL DEFAULT 0,
    uploaded_at INTEGER
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX daily_steps_waiting ON daily_steps (date) WHERE steps <> server_steps;
  CREATE INDEX daily_steps_uploaded ON daily_steps (uploaded_at);

  -- A running total, so that Home's reads do not grow with the years.
  CREATE TABLE step_total (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    steps INTEGER NOT NULL
  ) STRICT;
  CREATE TRIGGER step_total_on_insert AFTER INSERT ON daily_steps BEGIN
    INSERT INTO step_total VALUES (1, new.steps) ON CONFLICT DO UPDATE SET steps = steps + new.steps;
  END;
  CREATE TRIGGER step_total_on_update AFTER UPDATE OF steps ON daily_steps BEGIN
    UPDATE step_total SET steps = steps + new.steps - old.steps;
  END;

  CREATE TABLE unlocked_photos (
    milestone_id TEXT PRIMARY KEY,
    milestone TEXT NOT NULL,
    reached_on TEXT NOT NULL,
    unlocked_at INTEGER NOT NULL,
    celebrated INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE rankings (
    period TEXT PRIMARY KEY,
    ranking TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) STRICT
`;
