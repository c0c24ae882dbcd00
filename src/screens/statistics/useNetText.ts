import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/LocaleProvider';

/** Returns a function that gives `+40 reps` for a net, and `No entries` for null. */
export function useNetText(unit: string): (net: number | null) => string {
  const { t } = useTranslation();
  const { formatSignedAmount, appendUnit } = useFormatter();
  return net =>
    net === null
      ? t('statistics.noEntries')
      : appendUnit(formatSignedAmount(net), unit);
}
