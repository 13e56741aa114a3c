import { HISTORY_SCHEMA } from "./historySchema";

const RECORD_SCHEMA = `
CREATE TABLE key_values (
  owner_id TEXT NOT NULL,
  key TEXT NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (owner_id, key)
);

CREATE TABLE practice_sessions (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  lesson_id TEXT NOT NULL,
  local_date TEXT NOT NULL,
  started_at TEXT NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX practice_sessions_by_date ON practice_sessions (owner_id, local_date, started_at);

CREATE TABLE lesson_progress (
  owner_id TEXT NOT NULL,
  lesson_id TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'unlocked',
  best_accuracy REAL NOT NULL DEFAULT 0,
  best_stars INTEGER NOT NULL DEFAULT 0,
  attempts INTEGER NOT NULL DEFAULT 0,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (owner_id, lesson_id)
) WITHOUT ROWID;

CREATE TRIGGER count_attempt AFTER INSERT ON practice_sessions BEGIN
  INSERT INTO lesson_progress (owner_id, lesson_id, attempts, updated_at)
  VALUES (NEW.owner_id, NEW.lesson_id, 1, NEW.started_at)
  ON CONFLICT DO UPDATE SET
    attempts = attempts + 1,
    updated_at = max(updated_at, excluded.updated_at);
END;

CREATE TABLE run_checkpoints (
  session_id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL,
  json TEXT NOT NULL
);

CREATE TABLE compositions (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  json TEXT NOT NULL,
  is_deleted INTEGER NOT NULL,
  -- updatedAt of the server version that local edits started from.
  base_updated_at TEXT,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE losing_versions (
  id INTEGER PRIMARY KEY,
  owner_id TEXT NOT NULL,
  json TEXT NOT NULL,
  -- A resolved row stays, because a retried push reports the version again.
  is_resolved INTEGER NOT NULL DEFAULT 0,
  -- Not updatedAt: two devices can give different versions the same one.
  UNIQUE (owner_id, json)
);

CREATE TABLE sync_queue (
  -- Never reused, so that an acknowledgement cannot remove a later write to the same record.
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  owner_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  record_id TEXT NOT NULL,
  json TEXT NOT NULL,
  -- Set when the server refused the write.
  error_code TEXT,
  error_field TEXT,
  UNIQUE (owner_id, kind, record_id)
);
CREATE INDEX sync_queue_by_state ON sync_queue (owner_id, error_code, kind);
`;

/** The script at index n migrates schema version n to n + 1. A released script never changes. */
export const MIGRATIONS = [RECORD_SCHEMA + HISTORY_SCHEMA];
