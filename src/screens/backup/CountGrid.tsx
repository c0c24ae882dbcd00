import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';

const COUNT_NAMES = ['counters', 'entries', 'categories', 'reminders'] as const;

type CountName = (typeof COUNT_NAMES)[number];

interface Props {
  /** A null count is still loading, and a missing one is not shown. */
  counts: Partial<Record<CountName, number | null>>;
}

export function CountGrid({ counts }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();

  return (
    <View style={styles.container}>
      <View style={styles.grid}>
        {COUNT_NAMES.filter(name => name in counts).map(name => (
          <View key={name} accessible style={styles.cell}>
            <AppText variant="caption" color="textMuted">
              {t(`backup.counts.${name}`)}
            </AppText>
            <AppText
              variant="headline"
              isTabular
              style={counts[name] === null && styles.loading}
            >
              {formatAmount(counts[name] ?? 0)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga resolves a percentage `minWidth` against the width of the grid's parent.
  container: { padding: SPACING.large },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.medium,
  },
  cell: { minWidth: '48%', paddingEnd: SPACING.small },
  loading: { opacity: 0 },
});
