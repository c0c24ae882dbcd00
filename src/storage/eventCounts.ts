import type { Database } from '../services/Database';

/** Counts every counter's events, except automatic resets, without scanning them. */
export async function countUserEvents(database: Database): Promise<number> {
  const [row] = await database.execute<{ event_count: number | null }>(
    'SELECT SUM(user_event_count) AS event_count FROM daily_totals',
  );
  return row?.event_count ?? 0;
}
