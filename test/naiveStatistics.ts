import type { Counter } from '../src/domain/counter';
import type { CountEvent } from '../src/domain/countEvent';
import { addDays, getWeekday, type LocalDay } from '../src/domain/localDay';
import type { Statistics } from '../src/domain/statistics/statistics';
import type { StatisticsRange } from '../src/domain/statistics/statisticsPeriod';

// The reference for property tests. It rescans the events for every figure.

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function sumDeltas(events: CountEvent[]): number {
  return (
    events.reduce((sum, event) => sum + Math.round(event.delta * 100), 0) / 100
  );
}

/** Walks back from `today` for as long as the days fit in `range`. */
function listDays(
  range: StatisticsRange,
  startDay: LocalDay,
  today: LocalDay,
): LocalDay[] {
  const days: LocalDay[] = [];
  const months = new Set<string>();
  for (let day = today; ; day = addDays(day, -1)) {
    const isIncludedByRange = {
      last7Days: days.length < 7,
      last30Days: days.length < 30,
      last12Months: months.add(day.slice(0, 7)).size <= 12,
      allTime: day >= startDay,
    };
    if (!isIncludedByRange[range]) {
      return days.reverse();
    }
    days.push(day);
  }
}

/** `events` is the counter's whole history, oldest first. */
export function computeNaiveStatistics(
  counter: Counter,
  events: CountEvent[],
  range: StatisticsRange,
  today: LocalDay,
): Statistics {
  const getEventsOn = (days: LocalDay[]): CountEvent[] =>
    events.filter(event => days.includes(event.localDay));
  const getNet = (days: LocalDay[]): number => sumDeltas(getEventsOn(days));
  const getAverage = (days: LocalDay[]): number | null =>
    days.length === 0 ? null : getNet(days) / days.length;
  const getValueOn = (day: LocalDay): number =>
    events.filter(event => event.localDay <= day).at(-1)?.valueAfter ??
    counter.initialValue;

  const recordedDays = events
    .filter(event => event.origin === 'user')
    .map(event => event.localDay);
  const [startDay = today] = [
    today,
    counter.createdDay,
    ...recordedDays,
  ].sort();
  const days = listDays(range, startDay, today);
  const [firstDay = today] = days;
  const daysSinceStart = days.filter(day => day >= startDay);
  const net = getNet(days);
  const previousNet = getNet(days.map(day => addDays(day, -days.length)));
  const daysByNet = days
    .filter(day => recordedDays.includes(day))
    .map(day => ({ day, net: getNet([day]) }))
    .sort((left, right) => left.net - right.net);

  return {
    period: { firstDay, lastDay: today },
    dailyNets: days.map(day =>
      recordedDays.includes(day) ? getNet([day]) : null,
    ),
    runningValues: days.map(getValueOn),
    openingValue: getValueOn(addDays(firstDay, -1)),
    hasActivity: daysByNet.length > 0,
    added: sumDeltas(getEventsOn(days).filter(event => event.delta > 0)),
    removed: sumDeltas(getEventsOn(days).filter(event => event.delta < 0)),
    net,
    dailyAverage: net / days.length,
    averageSinceStart: startDay > firstDay ? getAverage(daysSinceStart) : null,
    bestDay: daysByNet.at(-1) ?? null,
    trend:
      range === 'allTime' || previousNet === 0
        ? null
        : (net - previousNet) / Math.abs(previousNet),
    weekdayAverages: WEEKDAYS.map(weekday =>
      getAverage(daysSinceStart.filter(day => getWeekday(day) === weekday)),
    ),
  };
}
