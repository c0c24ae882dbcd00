import { useTranslation } from 'react-i18next';
import type { CountEvent } from '../../domain/countEvent';
import { getLocalTime } from '../../domain/localDay';
import { useDayText } from '../../hooks/useDayText';
import { useFormatter } from '../../i18n/LocaleProvider';

interface EventText {
  /** The time where the event was recorded, or what an automatic event did. */
  title: string;
  /** Names a set or a reset by the user. */
  subtitle: string | null;
  /** Null for a reset, which counts nothing. */
  delta: string | null;
  value: string;
  /** `18:42, +10, value 1,240`. */
  accessibleName: string;
  /** `Today, 18:42, +10`. */
  description: string;
}

export function useEventText(event: CountEvent): EventText {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount, formatTime, formatList } =
    useFormatter();
  const { describeDay } = useDayText();
  const { kind, origin } = event;

  function getTitles(): Pick<EventText, 'title' | 'subtitle'> {
    if (origin !== 'user') {
      return {
        title: t(`statistics.history.${origin}`),
        subtitle: null,
      };
    }
    return {
      title: formatTime(getLocalTime(event.timestamp, event.utcOffset)),
      subtitle:
        kind === 'set' || kind === 'reset'
          ? t(`statistics.history.${kind}`)
          : null,
    };
  }

  const { title, subtitle } = getTitles();
  const delta = kind === 'reset' ? null : formatSignedAmount(event.delta);
  const value = formatAmount(event.valueAfter);
  const parts = [title, subtitle, delta].filter(part => part !== null);
  return {
    title,
    subtitle,
    delta,
    value,
    accessibleName: formatList([
      ...parts,
      t('statistics.history.valueAfter', { value }),
    ]),
    description: formatList([describeDay(event.localDay), ...parts]),
  };
}
