import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { CounterSummary } from '../../domain/counterSummary';
import { useCounterText } from '../../hooks/useCounterText';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { GoalCaption } from './GoalCaption';
import { GoalPulse } from './GoalPulse';
import { ProgressRing } from './ProgressRing';
import { MAX_VALUE_FONT_SCALE, StackedValue } from './StackedValue';

const RING_SIZE = 208;
const RING_STROKE_WIDTH = 14;
const VALUE_FONT_SIZE = 84;

interface Props {
  summary: CounterSummary;
}

/** The large value, inside a progress ring if the counter has a goal. */
export function ValueDisplay({ summary }: Props): ReactElement {
  const { counter, goalProgress } = summary;
  const { describeActivity } = useCounterText();
  const scheme = useCounterScheme(counter.color);
  const { fontScale } = useWindowDimensions();
  const value = (
    <StackedValue
      summary={summary}
      maxFontSize={VALUE_FONT_SIZE}
      unitVariant="body"
    />
  );

  if (goalProgress === null) {
    return (
      <View style={styles.display}>
        <View style={styles.plainValue}>{value}</View>
        <AppText variant="label" color="textMuted" isCentered>
          {describeActivity(summary)}
        </AppText>
      </View>
    );
  }

  const size = RING_SIZE * Math.min(fontScale, MAX_VALUE_FONT_SCALE);
  return (
    <View style={styles.display}>
      <GoalPulse
        isReached={goalProgress.status === 'reached'}
        style={[styles.ring, { width: size, height: size }]}
      >
        <ProgressRing
          size={size}
          strokeWidth={RING_STROKE_WIDTH}
          fraction={goalProgress.fraction}
          color={goalProgress.status === 'exceeded' ? 'danger' : scheme.fill}
          trackColor={scheme.tint}
        />
        {value}
      </GoalPulse>
      <GoalCaption progress={goalProgress} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', paddingVertical: SPACING.tiny },
  // The minimum height keeps the step buttons still when a longer value shrinks.
  plainValue: {
    alignSelf: 'stretch',
    minHeight: 148,
    justifyContent: 'center',
  },
  ring: {
    justifyContent: 'center',
    paddingHorizontal: RING_STROKE_WIDTH + SPACING.large,
    marginBottom: SPACING.medium,
  },
});
