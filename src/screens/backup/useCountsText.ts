import { useTranslation } from 'react-i18next';
import type { RecordCounts } from '../../backup/stageFile';
import { useFormatter } from '../../i18n/LocaleProvider';

/** Returns a function that gives "2 counters, 35 entries", or null if both counts are 0. */
export function useCountsText(): (counts: RecordCounts) => string | null {
  const { t } = useTranslation();
  const { formatList } = useFormatter();

  return ({ counterCount, userEventCount }) => {
    const items: string[] = [];
    if (counterCount > 0) {
      items.push(t('common.counterCount', { count: counterCount }));
    }
    if (userEventCount > 0) {
      items.push(t('backup.entryCount', { count: userEventCount }));
    }
    return items.length === 0 ? null : formatList(items);
  };
}
