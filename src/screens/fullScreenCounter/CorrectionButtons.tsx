import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UndoIcon } from '../../components/directionalIcons';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { StepButton } from '../../components/StepButton';
import { isAtBound } from '../../domain/bounds';
import type { CounterSummary } from '../../domain/counterSummary';
import { useUndoEntry } from '../../hooks/useUndoEntry';
import { useCounterScheme } from '../../theme/ThemeProvider';
import {
  MAX_NUMBER_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../theme/tokens';

interface Props {
  summary: CounterSummary;
  onDecrease: () => void;
}

/** − and Undo. */
export function CorrectionButtons({
  summary,
  onDecrease,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { name, color } = summary.counter;
  const scheme = useCounterScheme(color);
  const { canUndo, undoEntry } = useUndoEntry(summary);

  return (
    <View style={styles.row}>
      <StepButton
        kind="dec"
        counterName={name}
        color={color}
        isDimmed={isAtBound(summary.value, summary.counter, 'dec')}
        onPress={onDecrease}
        style={styles.button}
      />
      <PressableScale
        aria-label={t('common.undo')}
        disabled={!canUndo}
        onPress={undoEntry}
        style={[styles.button, styles.undo, { backgroundColor: scheme.tint }]}
      >
        <Icon icon={UndoIcon} color={scheme.onTint} />
        <AppText
          variant="bodyStrong"
          color={scheme.onTint}
          isCentered
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        >
          {t('common.undo')}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium },
  // Yoga grows a button from its `minWidth`, so equal widths need equal minimums.
  button: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 64,
    padding: SPACING.small,
  },
  undo: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.small,
    borderRadius: RADII.panel,
  },
});
