import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CounterFields } from '../../domain/counter';
import type { StepKind } from '../../domain/countEvent';
import { isStepAllowed } from '../../domain/step';
import { RADII, SPACING } from '../../theme/tokens';
import { StepButton } from '../StepButton';
import { INCREASE_BUTTON_SIZE, useCardLayout } from './useCardLayout';

const BUTTONS = [
  { kind: 'dec', iconSize: 22 },
  { kind: 'inc', iconSize: 28 },
] as const;

interface Props {
  counter: CounterFields;
  value: number;
  /** Omit it in a preview. */
  onStep?: (kind: StepKind) => void;
}

export function CardStepButtons({
  counter,
  value,
  onStep,
}: Props): ReactElement {
  const layout =
    useCardLayout(counter.name) === 'stacked' ? stackedLayout : rowLayout;
  return (
    <View style={styles.buttons}>
      {BUTTONS.map(({ kind, iconSize }) => (
        <StepButton
          key={kind}
          kind={kind}
          counterName={counter.name}
          color={counter.color}
          iconSize={iconSize}
          isDimmed={!isStepAllowed(value, counter, kind)}
          onPress={onStep && (() => onStep(kind))}
          style={layout[kind]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});

const rowLayout = StyleSheet.create({
  dec: { borderRadius: RADII.button },
  inc: { width: INCREASE_BUTTON_SIZE, height: INCREASE_BUTTON_SIZE },
});

const stackedLayout = StyleSheet.create({
  dec: { flex: 1, height: INCREASE_BUTTON_SIZE },
  inc: { flex: 2, height: INCREASE_BUTTON_SIZE },
});
