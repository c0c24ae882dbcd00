import type { LocalDay } from '../../domain/localDay';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';

/** Returns a function that formats a day, with its year unless that is the current one. */
export function useDayText(
  format: 'medium' | 'long',
): (day: LocalDay) => string {
  const { formatDay } = useFormatter();
  const currentYear = useAppState(state => state.today.slice(0, 4));
  return day =>
    formatDay(day, day.startsWith(currentYear) ? format : `${format}WithYear`);
}
