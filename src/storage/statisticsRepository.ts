import { fromHundredths } from '../domain/amount';
import type { Counter } from '../domain/counter';
import {
  MIN_POSITION,
  type CountEvent,
  type EventPosition,
} from '../domain/countEvent';
import { addDays, type DayRange, type LocalDay } from '../domain/localDay';
import type { Closing, IndexedTotal } from '../domain/statistics/statistics';
import type { Database } from '../services/Database';
import { decodeEvent, type EventRow } from './eventRow';

type IndexedTotalTuple = [
  dayIndex: number,
  positiveDeltaSum: number,
  negativeDeltaSum: number,
  closingValue: number,
  closingSortKey: number,
  userEventCount: number,
];

/**
 * The rows arrive as one JSON text, because a driver takes several times longer
 * to convert years of days column by column.
 */
export async function readIndexedTotals(
  database: Database,
  counterId: string,
  { firstDay, lastDay }: DayRange,
): Promise<IndexedTotal[]> {
  const [row] = await database.execute<{ json: string }>(
    `SELECT json_group_array(json_array(
       CAST(julianday(local_day) - julianday(?) AS INTEGER),
       positive_delta_sum, negative_delta_sum,
       closing_value, closing_sort_key, user_event_count
     )) AS json
     FROM daily_totals WHERE counter_id = ? AND local_day BETWEEN ? AND ?`,
    [firstDay, counterId, firstDay, lastDay],
  );
  const tuples = JSON.parse(row?.json ?? '[]') as IndexedTotalTuple[];
  return tuples.map(tuple => ({
    dayIndex: tuple[0],
    positiveDeltaSum: fromHundredths(tuple[1]),
    negativeDeltaSum: fromHundredths(tuple[2]),
    closingValue: fromHundredths(tuple[3]),
    closingSortKey: tuple[4],
    userEventCount: tuple[5],
  }));
}

/** The closing with the highest sort key before `day`, or the counter's `initialValue`. */
export async function readClosingBefore(
  database: Database,
  counter: Counter,
  day: LocalDay,
): Promise<Closing> {
  // With MAX, SQLite takes `closing_value` from the row that holds the maximum.
  const [row] = await database.execute<{
    closing_value: number;
    sort_key: number;
  }>(
    `SELECT closing_value, MAX(closing_sort_key) AS sort_key FROM daily_totals
     WHERE counter_id = ? AND local_day < ? GROUP BY counter_id`,
    [counter.id, day],
  );
  return {
    closingValue: row
      ? fromHundredths(row.closing_value)
      : counter.initialValue,
    closingSortKey: row ? row.sort_key : MIN_POSITION.sortKey,
  };
}

export async function readNet(
  database: Database,
  counterId: string,
  { firstDay, lastDay }: DayRange,
): Promise<number> {
  const [row] = await database.execute<{ net: number | null }>(
    `SELECT SUM(positive_delta_sum + negative_delta_sum) AS net FROM daily_totals
     WHERE counter_id = ? AND local_day BETWEEN ? AND ?`,
    [counterId, firstDay, lastDay],
  );
  return fromHundredths(row?.net ?? 0);
}

/** Up to `limit` events before `position` that count for `firstDay` or later, newest first. */
export async function readHistoryEvents(
  database: Database,
  counterId: string,
  firstDay: LocalDay,
  position: EventPosition,
  limit: number,
): Promise<CountEvent[]> {
  // It ends the index scan. A `sortKey` is never before the start of its
  // event's `localDay`, and no time zone is a full day ahead of UTC.
  const minSortKey = Date.parse(addDays(firstDay, -1));
  const rows = await database.execute<EventRow>(
    `SELECT * FROM count_events
     WHERE counter_id = ? AND (sort_key, id) < (?, ?) AND sort_key >= ? AND local_day >= ?
     ORDER BY sort_key DESC, id DESC LIMIT ?`,
    [counterId, position.sortKey, position.id, minSortKey, firstDay, limit],
  );
  return rows.map(decodeEvent);
}
