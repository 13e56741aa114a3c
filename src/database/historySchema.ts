/**
 * Running totals of `practice_sessions`, so that no screen reads the whole history. Sessions are
 * immutable and every total is independent of their order, so insert triggers keep the totals
 * correct for a saved run, a pulled session and the guest merge alike.
 */
export const HISTORY_SCHEMA = `
CREATE TABLE practice_days (
  owner_id TEXT NOT NULL,
  local_date TEXT NOT NULL,
  duration_sec INTEGER NOT NULL,
  PRIMARY KEY (owner_id, local_date)
) WITHOUT ROWID;

CREATE TABLE practice_weeks (
  owner_id TEXT NOT NULL,
  week_start TEXT NOT NULL,
  profile TEXT NOT NULL,
  duration_sec INTEGER NOT NULL,
  note_count INTEGER NOT NULL,
  -- Sum of accuracy times expected note count.
  accuracy_sum REAL NOT NULL,
  PRIMARY KEY (owner_id, week_start, profile)
) WITHOUT ROWID;

CREATE TABLE drum_weeks (
  owner_id TEXT NOT NULL,
  week_start TEXT NOT NULL,
  voice TEXT NOT NULL,
  hit_count INTEGER NOT NULL,
  miss_count INTEGER NOT NULL,
  offset_sum_ms REAL NOT NULL,
  squared_offset_sum REAL NOT NULL,
  PRIMARY KEY (owner_id, week_start, voice)
) WITHOUT ROWID;

-- Maximal ranges of consecutive days with at least 300 seconds of practice.
CREATE TABLE streaks (
  owner_id TEXT NOT NULL,
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL,
  day_count INTEGER AS (julianday(last_date) - julianday(first_date) + 1) STORED,
  PRIMARY KEY (owner_id, first_date)
) WITHOUT ROWID;
CREATE INDEX streaks_by_last_date ON streaks (owner_id, last_date, day_count);
CREATE INDEX streaks_by_day_count ON streaks (owner_id, day_count);

CREATE TRIGGER summarize_session AFTER INSERT ON practice_sessions BEGIN
  -- A day starts at 0, so that its first session also fires extend_streak.
  INSERT INTO practice_days VALUES (NEW.owner_id, NEW.local_date, 0) ON CONFLICT DO NOTHING;
  UPDATE practice_days SET duration_sec = duration_sec + (NEW.json ->> 'durationSec')
  WHERE owner_id = NEW.owner_id AND local_date = NEW.local_date;

  INSERT INTO practice_weeks
  SELECT
    NEW.owner_id,
    date(NEW.local_date, '-6 days', 'weekday 1'),
    NEW.json ->> 'profile',
    NEW.json ->> 'durationSec',
    sum(value),
    sum(value) * (NEW.json ->> 'accuracy')
  FROM json_each(NEW.json, '$.counts') WHERE key != 'extra'
  ON CONFLICT DO UPDATE SET
    duration_sec = duration_sec + excluded.duration_sec,
    note_count = note_count + excluded.note_count,
    accuracy_sum = accuracy_sum + excluded.accuracy_sum;

  INSERT INTO drum_weeks
  SELECT
    NEW.owner_id,
    date(NEW.local_date, '-6 days', 'weekday 1'),
    voice,
    hits,
    misses,
    hits * mean_ms,
    hits * (mean_ms * mean_ms + spread_ms * spread_ms)
  FROM (
    SELECT
      value ->> 'voice' AS voice,
      value ->> 'hits' AS hits,
      value ->> 'misses' AS misses,
      value ->> 'meanOffsetMs' AS mean_ms,
      value ->> 'spreadMs' AS spread_ms
    FROM json_each(NEW.json, '$.perDrum')
  ) WHERE hits + misses > 0
  ON CONFLICT DO UPDATE SET
    hit_count = hit_count + excluded.hit_count,
    miss_count = miss_count + excluded.miss_count,
    offset_sum_ms = offset_sum_ms + excluded.offset_sum_ms,
    squared_offset_sum = squared_offset_sum + excluded.squared_offset_sum;
END;

-- Joins the day to the streak that ends the day before and to the one that starts the day after.
CREATE TRIGGER extend_streak AFTER UPDATE ON practice_days
WHEN OLD.duration_sec < 300 AND NEW.duration_sec >= 300 BEGIN
  INSERT INTO streaks VALUES (
    NEW.owner_id,
    coalesce(
      (SELECT first_date FROM streaks
       WHERE owner_id = NEW.owner_id AND last_date = date(NEW.local_date, '-1 day')),
      NEW.local_date
    ),
    coalesce(
      (SELECT last_date FROM streaks
       WHERE owner_id = NEW.owner_id AND first_date = date(NEW.local_date, '+1 day')),
      NEW.local_date
    )
  ) ON CONFLICT DO UPDATE SET last_date = excluded.last_date;
  DELETE FROM streaks WHERE owner_id = NEW.owner_id AND first_date = date(NEW.local_date, '+1 day');
END;
`;
