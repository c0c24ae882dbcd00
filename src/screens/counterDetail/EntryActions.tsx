import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useDialog } from '../../components/dialog/useDialog';
import { UndoIcon } from '../../components/directionalIcons';
import type { CounterSummary } from '../../domain/counterSummary';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useUndoEntry } from '../../hooks/useUndoEntry';
import { SPACING } from '../../theme/tokens';
import { SetValueForm } from './SetValueForm';

/** In a narrower window, the icons would push a button onto a second row. */
const MIN_WIDTH_FOR_ICONS = 360;

interface Props {
  summary: CounterSummary;
  onAddEntry: () => void;
}

/** Undo, Add entry and Set value. */
export function EntryActions({ summary, onAddEntry }: Props): ReactElement {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const { runAction } = useExclusiveAction();
  const { canUndo, undoEntry } = useUndoEntry(summary);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  function openSetValue(): void {
    void showDialog({
      title: t('detail.setValue.title'),
      renderContent: close => (
        <SetValueForm summary={summary} runAction={runAction} onSaved={close} />
      ),
    });
  }

  return (
    <View style={styles.row}>
      <Chip
        icon={hasIcons ? UndoIcon : undefined}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={undoEntry}
        isCompact
        style={styles.chip}
      />
      <Chip
        icon={hasIcons ? CalendarPlus : undefined}
        label={t('detail.addEntry.action')}
        onPress={onAddEntry}
        isCompact
        style={styles.chip}
      />
      <Chip
        icon={hasIcons ? Hash : undefined}
        label={t('detail.setValue.action')}
        onPress={openSetValue}
        isCompact
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
    marginVertical: -SPACING.tiny,
  },
  chip: { flexGrow: 1, flexShrink: 1 },
});
