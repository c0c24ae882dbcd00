import {
  MAX_POSITION,
  type CountEvent,
  type EventPosition,
} from '../domain/countEvent';
import { getEarlierDay, type LocalDay } from '../domain/localDay';
import { getPeriodRange } from '../domain/period';
import {
  computeStatistics,
  type Statistics,
} from '../domain/statistics/statistics';
import {
  getPreviousPeriod,
  getStatisticsPeriod,
  type StatisticsRange,
} from '../domain/statistics/statisticsPeriod';
import { readCounter } from '../storage/counterRepository';
import { readFirstDay } from '../storage/firstDay';
import {
  readClosingBefore,
  readHistoryEvents,
  readIndexedTotals,
  readNet,
} from '../storage/statisticsRepository';
import { assertPro } from './entitlement';
import type { StateStore } from './StateStore';
import { getTimeContext } from './timeContext';

export const HISTORY_PAGE_SIZE = 50;

export interface HistoryPage {
  /** Newest first. */
  events: CountEvent[];
  hasMore: boolean;
}

/** Reads daily totals only, so its cost does not depend on the number of events. */
export async function loadStatistics(
  store: StateStore,
  counterId: string,
  range: StatisticsRange,
): Promise<Statistics> {
  assertPro(store);
  const calendar = getTimeContext(store);
  const input = await store.storage.runExclusive(async database => {
    const counter = await readCounter(database, counterId);
    // A flight west can move today before the creation day.
    const startDay = getEarlierDay(
      await readFirstDay(database, counter),
      calendar.today,
    );
    const period = getStatisticsPeriod(range, startDay, calendar);
    return {
      period,
      startDay,
      totals: await readIndexedTotals(database, counterId, period),
      opening: await readClosingBefore(database, counter, period.firstDay),
      previousNet: await readNet(
        database,
        counterId,
        getPreviousPeriod(period),
      ),
    };
  });
  return computeStatistics(input);
}

/** The net of the calendar week that holds today. */
export async function loadWeekNet(
  store: StateStore,
  counterId: string,
): Promise<number> {
  assertPro(store);
  const { today, firstWeekday } = getTimeContext(store);
  return store.storage.runExclusive(database =>
    readNet(database, counterId, getPeriodRange(today, 'week', firstWeekday)),
  );
}

/**
 * The events from `firstDay` on that sort before `position`, which is the last
 * event of the previous page. Events dated after today are included, so that a
 * misdated one can be deleted.
 */
export async function loadHistoryPage(
  store: StateStore,
  counterId: string,
  firstDay: LocalDay,
  position: EventPosition = MAX_POSITION,
): Promise<HistoryPage> {
  assertPro(store);
  const events = await store.storage.runExclusive(database =>
    readHistoryEvents(
      database,
      counterId,
      firstDay,
      position,
      HISTORY_PAGE_SIZE + 1,
    ),
  );
  return {
    events: events.slice(0, HISTORY_PAGE_SIZE),
    hasMore: events.length > HISTORY_PAGE_SIZE,
  };
}
