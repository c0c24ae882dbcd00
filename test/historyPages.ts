import type { CountEvent } from '../src/domain/countEvent';
import { addDays, type LocalDay } from '../src/domain/localDay';
import type { StateStore } from '../src/state/StateStore';
import { loadHistoryPage } from '../src/state/statistics';

/** A `deltaByDay` of +1 on each of the `dayCount` days that end on the default clock's today. */
export function buildDailyDeltas(dayCount: number): Record<LocalDay, number> {
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_, index) => [
      addDays('2027-01-08', index + 1 - dayCount),
      1,
    ]),
  );
}

/** The events of every history page from `firstDay` on, newest first. */
export async function loadAllHistoryPages(
  store: StateStore,
  counterId: string,
  firstDay: LocalDay,
): Promise<CountEvent[]> {
  const events: CountEvent[] = [];
  for (;;) {
    const page = await loadHistoryPage(
      store,
      counterId,
      firstDay,
      events.at(-1),
    );
    events.push(...page.events);
    if (!page.hasMore) {
      return events;
    }
  }
}
