import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedValue } from '../../components/AnimatedValue';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { CounterPanel } from '../../components/CounterPanel';
import type { CounterSummary } from '../../domain/counterSummary';
import { useCounterText } from '../../hooks/useCounterText';
import { useDeleteCounter } from '../../hooks/useDeleteCounter';
import { useRestoreCounter } from '../../hooks/useRestoreCounter';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

interface Props {
  summary: CounterSummary;
}

export function ArchivedCounterCard({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { counter, value } = summary;
  const { describeActivity } = useCounterText();
  const scheme = useCounterScheme(counter.color);
  const restoreCounter = useRestoreCounter();
  const deleteCounter = useDeleteCounter();
  const { name } = counter;

  return (
    <CounterPanel color={counter.color}>
      <View style={styles.row}>
        <View style={[styles.swatch, { backgroundColor: scheme.fill }]} />
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
      </View>
      <AnimatedValue value={value} unit={counter.suffix} maxFontSize={30} />
      <AppText variant="caption" color="textMuted">
        {describeActivity(summary)}
      </AppText>
      <View style={[styles.row, styles.actions]}>
        <Chip
          icon={ArchiveRestore}
          label={t('archive.restore')}
          accessibleName={t('archive.restoreCounter', { name })}
          onPress={() => restoreCounter(counter)}
          isCompact
          style={styles.action}
        />
        <Chip
          icon={Trash}
          label={t('common.delete')}
          accessibleName={t('common.deleteItem', { name })}
          onPress={() => void deleteCounter(counter)}
          isCompact
          style={styles.action}
        />
      </View>
    </CounterPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small },
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
  name: { flexShrink: 1 },
  actions: { flexWrap: 'wrap', marginTop: SPACING.small },
  action: { flexGrow: 1 },
});
