import { fromHundredths } from '../domain/amount';
import type { DailyTotal } from '../domain/dailyTotal';
import type { DayRange, LocalDay } from '../domain/localDay';
import type { Database } from '../services/Database';

// Triggers on `count_events` write this table; see the initial migration.

type DailyTotalRow = {
  local_day: string;
  positive_delta_sum: number;
  negative_delta_sum: number;
  closing_value: number;
  closing_sort_key: number;
  user_event_count: number;
  active_event_count: number;
};

const COLUMNS = `local_day, positive_delta_sum, negative_delta_sum, closing_value,
  closing_sort_key, user_event_count, active_event_count`;

function decodeDailyTotal(row: DailyTotalRow): DailyTotal {
  return {
    localDay: row.local_day,
    positiveDeltaSum: fromHundredths(row.positive_delta_sum),
    negativeDeltaSum: fromHundredths(row.negative_delta_sum),
    closingValue: fromHundredths(row.closing_value),
    closingSortKey: row.closing_sort_key,
    userEventCount: row.user_event_count,
    activeEventCount: row.active_event_count,
  };
}

/** Ascending by day. A day with no events has no total. */
export async function readDailyTotals(
  database: Database,
  counterId: string,
  range: DayRange,
): Promise<DailyTotal[]> {
  const rows = await database.execute<DailyTotalRow>(
    `SELECT ${COLUMNS} FROM daily_totals
     WHERE counter_id = ? AND local_day BETWEEN ? AND ? ORDER BY local_day`,
    [counterId, range.firstDay, range.lastDay],
  );
  return rows.map(decodeDailyTotal);
}

/** Each counter's totals from its own first day on, ascending, in one query. */
export async function readDailyTotalsSince(
  database: Database,
  firstDayByCounterId: Map<string, LocalDay>,
): Promise<Map<string, DailyTotal[]>> {
  if (firstDayByCounterId.size === 0) {
    return new Map();
  }
  const rows = await database.execute<DailyTotalRow & { counter_id: string }>(
    `SELECT counter_id, ${COLUMNS} FROM json_each(?) AS first_days
     CROSS JOIN daily_totals ON counter_id = first_days.key AND local_day >= first_days.value
     ORDER BY local_day`,
    [JSON.stringify(Object.fromEntries(firstDayByCounterId))],
  );
  const totalsByCounterId = new Map<string, DailyTotal[]>();
  for (const row of rows) {
    const totals = totalsByCounterId.get(row.counter_id) ?? [];
    totals.push(decodeDailyTotal(row));
    totalsByCounterId.set(row.counter_id, totals);
  }
  return totalsByCounterId;
}

/** Days with an `inc` or `set` event, ascending. */
export async function readActiveDays(
  database: Database,
  counterId: string,
  range: DayRange,
): Promise<LocalDay[]> {
  const rows = await database.execute<{ local_day: string }>(
    `SELECT local_day FROM daily_totals
     WHERE counter_id = ? AND local_day BETWEEN ? AND ? AND active_event_count > 0
     ORDER BY local_day`,
    [counterId, range.firstDay, range.lastDay],
  );
  return rows.map(row => row.local_day);
}

/** Each counter's last active day up to `lastDay`, or null, in one query. */
export async function readLastActiveDays(
  database: Database,
  counterIds: string[],
  lastDay: LocalDay,
): Promise<Map<string, LocalDay | null>> {
  if (counterIds.length === 0) {
    return new Map();
  }
  const rows = await database.execute<{ id: string; day: string | null }>(
    `SELECT ids.value AS id, (
       SELECT MAX(local_day) FROM daily_totals
       WHERE counter_id = ids.value AND local_day <= ? AND active_event_count > 0
     ) AS day FROM json_each(?) AS ids`,
    [lastDay, JSON.stringify(counterIds)],
  );
  return new Map(rows.map(row => [row.id, row.day]));
}

/** Counts whole days, so it includes the earlier events of the day of `sortKey`. */
export async function estimateEventCountSince(
  database: Database,
  counterId: string,
  sortKey: number,
): Promise<number> {
  const [row] = await database.execute<{ event_count: number | null }>(
    `SELECT SUM(event_count) AS event_count FROM daily_totals
     WHERE counter_id = ? AND closing_sort_key >= ?`,
    [counterId, sortKey],
  );
  return row?.event_count ?? 0;
}
