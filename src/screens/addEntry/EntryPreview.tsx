import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FittedNumber } from '../../components/FittedNumber';
import { Panel } from '../../components/Panel';
import type { Counter } from '../../domain/counter';
import type { EntryTime } from '../../domain/entryTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { useDayText } from '../statistics/useDayText';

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
    <Panel
      style={[
        styles.card,
        {
          backgroundColor: scheme.cardBackground,
          borderColor: scheme.cardBorder,
        },
      ]}
    >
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
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1 },
});
