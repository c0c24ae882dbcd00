import assert from 'node:assert/strict';
import type { TestStore } from '../testStore';

const COMPUTED_TOTALS = `SELECT DISTINCT counter_id, local_day,
    SUM(MAX(delta, 0)) OVER day, SUM(MIN(delta, 0)) OVER day,
    COUNT(*) OVER day, SUM(origin = 'user') OVER day, SUM(kind IN ('inc', 'set')) OVER day,
    LAST_VALUE(value_after) OVER day, LAST_VALUE(sort_key) OVER day, LAST_VALUE(id) OVER day
  FROM count_events WINDOW day AS (
    PARTITION BY counter_id, local_day ORDER BY sort_key, id
    ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
  )`;

const STORED_TOTALS = `SELECT counter_id, local_day, positive_delta_sum, negative_delta_sum,
    event_count, user_event_count, active_event_count,
    closing_value, closing_sort_key, closing_event_id
  FROM daily_totals`;

/** Each query returns the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  integrity_check:
    "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
  foreign_key_check: 'PRAGMA foreign_key_check',
  'every event is in its daily total': `${COMPUTED_TOTALS} EXCEPT ${STORED_TOTALS}`,
  'every daily total has events': `${STORED_TOTALS} EXCEPT ${COMPUTED_TOTALS}`,
  'every counter agrees with its last event': `SELECT counters.* FROM counters
    LEFT JOIN count_events AS last_event ON last_event.id = (
      SELECT id FROM count_events WHERE counter_id = counters.id
      ORDER BY sort_key DESC, id DESC LIMIT 1
    )
    WHERE (value, last_sort_key, last_event_day)
      IS NOT (IFNULL(value_after, initial_value), sort_key, local_day)`,
};

/** Throws unless the file is intact and its values, totals and events agree. */
export async function assertConsistency({ store }: TestStore): Promise<void> {
  for (const [invariant, sql] of Object.entries(VIOLATION_QUERIES)) {
    const rows = await store.storage.runExclusive(database =>
      database.execute(sql),
    );
    assert.equal(
      rows.length,
      0,
      `Invariant "${invariant}" is violated by ${JSON.stringify(rows)}`,
    );
  }
}
