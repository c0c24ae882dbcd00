import { fromHundredths } from '../domain/amount';
import type { CurrentNets } from '../domain/counterSummary';
import type { DayRange, LocalDay } from '../domain/localDay';
import type { Database } from '../services/Database';

// SQLite sums the days, so a counter returns one row however full its period is.

type NetsRow = { today_net: number | null; period_net: number };

export const EMPTY_NETS: CurrentNets = { todayNet: null, periodNet: 0 };

/** Its parameter is today. */
const COLUMNS = `TOTAL(positive_delta_sum + negative_delta_sum) AS period_net,
  SUM(positive_delta_sum + negative_delta_sum)
    FILTER (WHERE local_day = ? AND user_event_count > 0) AS today_net`;

function decodeNets(row: NetsRow): CurrentNets {
  return {
    todayNet: row.today_net === null ? null : fromHundredths(row.today_net),
    periodNet: fromHundredths(row.period_net),
  };
}

/** `period` includes `today`. */
export async function readCurrentNets(
  database: Database,
  counterId: string,
  period: DayRange,
  today: LocalDay,
): Promise<CurrentNets> {
  const [row] = await database.execute<NetsRow>(
    `SELECT ${COLUMNS} FROM daily_totals WHERE counter_id = ? AND local_day BETWEEN ? AND ?`,
    [today, counterId, period.firstDay, period.lastDay],
    { isCached: true },
  );
  return row ? decodeNets(row) : EMPTY_NETS;
}

/** By counter id, in one query. A counter with no events in its period is left out. */
export async function readAllCurrentNets(
  database: Database,
  periodByCounterId: Record<string, DayRange>,
  today: LocalDay,
): Promise<Map<string, CurrentNets>> {
  // The join yields its rows in `rowid` order, so grouping by it needs no sort.
  const rows = await database.execute<NetsRow & { counter_id: string }>(
    `SELECT counter_id, ${COLUMNS} FROM json_each(?) AS periods
     CROSS JOIN daily_totals ON counter_id = periods.key
       AND local_day BETWEEN periods.value ->> 'firstDay' AND periods.value ->> 'lastDay'
     GROUP BY periods.rowid`,
    [today, JSON.stringify(periodByCounterId)],
  );
  return new Map(rows.map(row => [row.counter_id, decodeNets(row)]));
}
