import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';

/** The second pair wraps below the first when all four do not fit. */
const NAME_PAIRS = [
  ['counters', 'entries'],
  ['categories', 'reminders'],
] as const;

type CountName = (typeof NAME_PAIRS)[number][number];

interface Props {
  /** A null count is still loading. */
  counts: Record<CountName, number | null>;
}

export function CountGrid({ counts }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();

  function renderCount(name: CountName): ReactElement {
    const count = counts[name];
    return (
      <View key={name} accessible style={styles.cell}>
        <AppText variant="headline" isTabular>
          {count === null ? ' ' : formatAmount(count)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`backup.counts.${name}`)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {NAME_PAIRS.map(names => (
        <View key={names[0]} style={styles.pair}>
          {names.map(renderCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.medium,
    padding: SPACING.large,
  },
  pair: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 150,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.medium,
  },
  cell: { flexGrow: 1, minWidth: 68 },
});
