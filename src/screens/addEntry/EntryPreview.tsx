import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CounterPanel } from '../../components/CounterPanel';
import { FittedNumber } from '../../components/FittedNumber';
import type { Counter } from '../../domain/counter';
import type { EntryTime } from '../../domain/entryTime';
import { useDayText } from '../../hooks/useDayText';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';

interface Props {
  counter: Counter;
  amount: number;
  entryTime: EntryTime;
}

/** The entry as it will be saved. */
export function EntryPreview({
  counter,
  amount,
  entryTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSignedAmount, formatTime } = useFormatter();
  const scheme = useCounterScheme(counter.color);
  const day = useDayText().describeDay(entryTime.day);

  return (
    <CounterPanel color={counter.color}>
      <AppText variant="bodyStrong" isCentered>
        {counter.name}
      </AppText>
      <FittedNumber
        text={formatSignedAmount(amount)}
        unit={counter.suffix}
        maxFontSize={48}
        color={amount === 0 ? 'textMuted' : scheme.text}
        isCentered
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {entryTime.isNow
          ? t('detail.addEntry.justNow')
          : t('detail.addEntry.dayAndTime', {
              day,
              time: formatTime(entryTime.time),
            })}
      </AppText>
    </CounterPanel>
  );
}
