import type { Counter } from '../domain/counter';
import { getEarlierDay, type LocalDay } from '../domain/localDay';
import type { Database } from '../services/Database';

/** The earlier of `createdDay` and the user's first event. An automatic reset can precede both. */
export async function readFirstDay(
  database: Database,
  { id, createdDay }: Counter,
): Promise<LocalDay> {
  const [row] = await database.execute<{ local_day: string }>(
    `SELECT local_day FROM daily_totals
     WHERE counter_id = ? AND user_event_count > 0 ORDER BY local_day LIMIT 1`,
    [id],
  );
  return getEarlierDay(createdDay, row?.local_day ?? createdDay);
}
