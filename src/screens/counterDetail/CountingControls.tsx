import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Shake } from '../../components/Shake';
import { StepButton } from '../../components/StepButton';
import { isAtBound } from '../../domain/bounds';
import type { CounterSummary } from '../../domain/counterSummary';
import { useStepCounter } from '../../hooks/useStepCounter';
import { SPACING } from '../../theme/tokens';
import { ValueDisplay } from './ValueDisplay';

const STEP_KINDS = ['dec', 'inc'] as const;

interface Props {
  summary: CounterSummary;
}

/** The value above its − and + buttons. */
export function CountingControls({ summary }: Props): ReactElement {
  const { id, name, color, locked } = summary.counter;
  const { applyStep, rejectionCount } = useStepCounter(id);
  return (
    <>
      <Shake rejectionCount={rejectionCount}>
        <ValueDisplay summary={summary} />
      </Shake>
      <View style={styles.buttons}>
        {STEP_KINDS.map(kind => (
          <StepButton
            key={kind}
            kind={kind}
            counterName={name}
            color={color}
            isDimmed={locked || isAtBound(summary.value, summary.counter, kind)}
            onPress={() => applyStep(kind)}
            style={styles[kind]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { height: 64, flexDirection: 'row', gap: SPACING.medium },
  dec: { flex: 1 },
  inc: { flex: 2 },
});
