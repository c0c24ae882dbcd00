/** Amounts are INTEGER hundredths, so that sums are exact. */
const TABLES = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE counters (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    start_value INTEGER NOT NULL,
    step INTEGER NOT NULL,
    suffix TEXT NOT NULL,
    min_value INTEGER,
    max_value INTEGER,
    locked INTEGER NOT NULL,
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    auto_reset_period TEXT NOT NULL,
    goal_kind TEXT,
    goal_amount INTEGER,
    goal_period TEXT,
    initial_value INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    created_day TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    value INTEGER NOT NULL,
    current_streak INTEGER NOT NULL,
    longest_streak INTEGER NOT NULL,
    last_active_date TEXT,
    last_sort_key INTEGER,
    last_event_day TEXT,
    goal_current_streak INTEGER NOT NULL,
    goal_longest_streak INTEGER NOT NULL,
    goal_open_period_start TEXT
  ) STRICT`,

  // `sequence` is the order of insertion, which Undo follows.
  `CREATE TABLE count_events (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    counter_id TEXT NOT NULL REFERENCES counters (id) ON DELETE CASCADE,
    sort_key INTEGER NOT NULL,
    timestamp INTEGER NOT NULL,
    utc_offset REAL NOT NULL,
    local_day TEXT NOT NULL,
    kind TEXT NOT NULL,
    delta INTEGER NOT NULL,
    value_after INTEGER NOT NULL,
    origin TEXT NOT NULL,
    recorded_day TEXT
  ) STRICT`,
  'CREATE INDEX count_events_by_position ON count_events (counter_id, sort_key, id)',
  `CREATE INDEX count_events_by_recorded_day ON count_events (counter_id, recorded_day)
    WHERE recorded_day IS NOT NULL`,

  `CREATE TABLE daily_totals (
    counter_id TEXT NOT NULL REFERENCES counters (id) ON DELETE CASCADE,
    local_day TEXT NOT NULL,
    positive_delta_sum INTEGER NOT NULL,
    negative_delta_sum INTEGER NOT NULL,
    event_count INTEGER NOT NULL,
    user_event_count INTEGER NOT NULL,
    active_event_count INTEGER NOT NULL,
    closing_value INTEGER NOT NULL,
    closing_sort_key INTEGER NOT NULL,
    closing_event_id TEXT NOT NULL,
    PRIMARY KEY (counter_id, local_day)
  ) STRICT, WITHOUT ROWID`,

  // `weekdays` and `scheduled_ids` are JSON arrays.
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    counter_id TEXT NOT NULL REFERENCES counters (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    time TEXT NOT NULL,
    date TEXT,
    weekdays TEXT NOT NULL,
    interval_days INTEGER,
    message TEXT,
    enabled INTEGER NOT NULL,
    scheduled_ids TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  // A key outlives its event, so a replayed request does not repeat an undone step.
  `CREATE TABLE idempotency_keys (
    counter_id TEXT NOT NULL REFERENCES counters (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    PRIMARY KEY (counter_id, key)
  ) STRICT, WITHOUT ROWID`,

  'CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT',
  'CREATE TABLE entitlement (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT',
];

/** They keep `daily_totals` equal to the events, whichever code path writes an event. */
const DAILY_TOTAL_TRIGGERS = [
  `CREATE TRIGGER add_event_to_daily_total AFTER INSERT ON count_events BEGIN
    INSERT INTO daily_totals VALUES (
      NEW.counter_id, NEW.local_day, MAX(NEW.delta, 0), MIN(NEW.delta, 0),
      1, NEW.origin = 'user', NEW.kind IN ('inc', 'set'),
      NEW.value_after, NEW.sort_key, NEW.id
    ) ON CONFLICT DO UPDATE SET
      positive_delta_sum = positive_delta_sum + excluded.positive_delta_sum,
      negative_delta_sum = negative_delta_sum + excluded.negative_delta_sum,
      event_count = event_count + 1,
      user_event_count = user_event_count + excluded.user_event_count,
      active_event_count = active_event_count + excluded.active_event_count;

    UPDATE daily_totals
    SET (closing_value, closing_sort_key, closing_event_id) = (NEW.value_after, NEW.sort_key, NEW.id)
    WHERE counter_id = NEW.counter_id AND local_day = NEW.local_day
      AND (closing_sort_key, closing_event_id) < (NEW.sort_key, NEW.id);
  END`,

  `CREATE TRIGGER update_event_in_daily_total AFTER UPDATE OF delta, value_after ON count_events BEGIN
    UPDATE daily_totals SET
      positive_delta_sum = positive_delta_sum - MAX(OLD.delta, 0) + MAX(NEW.delta, 0),
      negative_delta_sum = negative_delta_sum - MIN(OLD.delta, 0) + MIN(NEW.delta, 0),
      closing_value = IIF(closing_event_id = NEW.id, NEW.value_after, closing_value)
    WHERE counter_id = NEW.counter_id AND local_day = NEW.local_day;
  END`,

  `CREATE TRIGGER remove_event_from_daily_total AFTER DELETE ON count_events BEGIN
    DELETE FROM daily_totals
    WHERE counter_id = OLD.counter_id AND local_day = OLD.local_day AND event_count = 1;

    UPDATE daily_totals SET
      positive_delta_sum = positive_delta_sum - MAX(OLD.delta, 0),
      negative_delta_sum = negative_delta_sum - MIN(OLD.delta, 0),
      event_count = event_count - 1,
      user_event_count = user_event_count - (OLD.origin = 'user'),
      active_event_count = active_event_count - (OLD.kind IN ('inc', 'set'))
    WHERE counter_id = OLD.counter_id AND local_day = OLD.local_day;

    UPDATE daily_totals SET (closing_value, closing_sort_key, closing_event_id) = (
      SELECT value_after, sort_key, id FROM count_events
      WHERE counter_id = OLD.counter_id AND sort_key <= OLD.sort_key AND local_day = OLD.local_day
      ORDER BY sort_key DESC, id DESC LIMIT 1
    )
    WHERE counter_id = OLD.counter_id AND local_day = OLD.local_day AND closing_event_id = OLD.id;
  END`,
];

export const INITIAL_SCHEMA = [...TABLES, ...DAILY_TOTAL_TRIGGERS];
