import { useTranslation } from 'react-i18next';
import { countDaysBetween, type LocalDay } from '../../domain/localDay';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';

/** `Today`, `Yesterday` or `Tue, 5 Jan 2027`. */
export function useEntryDayText(day: LocalDay): string {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useAppState(state => state.today);

  switch (countDaysBetween(day, today)) {
    case 0:
      return t('common.today');
    case 1:
      return t('common.yesterday');
    default:
      return formatDay(day, 'mediumWithYear');
  }
}
