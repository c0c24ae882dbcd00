import { daysInWeek } from 'date-fns/constants';
import { sumAmounts } from '../amount';
import { getWeekday, type LocalDay } from '../localDay';

/**
 * The average net of each weekday, Monday first; null for one that does not
 * occur. `dailyNets` has one element for each day from `firstDay` on.
 */
export function computeWeekdayAverages(
  dailyNets: (number | null)[],
  firstDay: LocalDay,
): (number | null)[] {
  const firstWeekdayIndex = getWeekday(firstDay) - 1;
  const netsByWeekday = Array.from({ length: daysInWeek }, (): number[] => []);
  dailyNets.forEach((net, dayIndex) =>
    netsByWeekday[(firstWeekdayIndex + dayIndex) % daysInWeek]?.push(net ?? 0),
  );
  return netsByWeekday.map(nets =>
    nets.length === 0 ? null : sumAmounts(nets) / nets.length,
  );
}
