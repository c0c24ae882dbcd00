import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GoalBadge } from '../../components/GoalBadge';
import { GoalPulse } from '../../components/GoalPulse';
import { StackedValue } from '../../components/StackedValue';
import type { CounterSummary } from '../../domain/counterSummary';
import { useCounterText } from '../../hooks/useCounterText';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { MAX_NUMBER_FONT_SCALE, SPACING } from '../../theme/tokens';
import { ProgressRing } from './ProgressRing';

const RING_SIZE = 208;
const RING_STROKE_WIDTH = 14;
const VALUE_FONT_SIZE = 84;

/** Keeps the step buttons still when a longer value shrinks. */
const PLAIN_HEIGHT = 184;

interface Props {
  summary: CounterSummary;
}

/** The large value, inside a progress ring if the counter has a goal. */
export function ValueDisplay({ summary }: Props): ReactElement {
  const { counter, goalProgress } = summary;
  const { describeActivity, describeGoalProgress } = useCounterText();
  const scheme = useCounterScheme(counter.color);
  const scale = Math.min(
    useWindowDimensions().fontScale,
    MAX_NUMBER_FONT_SCALE,
  );
  const value = (
    <StackedValue
      summary={summary}
      maxFontSize={VALUE_FONT_SIZE}
      unitVariant="body"
    />
  );

  if (goalProgress === null) {
    return (
      <View style={[styles.withoutRing, { minHeight: PLAIN_HEIGHT * scale }]}>
        {value}
        <AppText variant="label" color="textMuted" isCentered>
          {describeActivity(summary)}
        </AppText>
      </View>
    );
  }

  const size = RING_SIZE * scale;
  return (
    <View style={styles.withRing}>
      <GoalPulse
        isReached={goalProgress.status === 'reached'}
        style={[styles.ring, { width: size, height: size }]}
      >
        <ProgressRing
          size={size}
          strokeWidth={RING_STROKE_WIDTH}
          fraction={goalProgress.fraction}
          color={goalProgress.status === 'exceeded' ? 'danger' : scheme.fill}
        />
        {value}
        <View style={styles.badge}>
          <GoalBadge progress={goalProgress} outlineColor="background" />
        </View>
      </GoalPulse>
      <AppText variant="label" color="textMuted" isCentered>
        {describeGoalProgress(goalProgress)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  withoutRing: { justifyContent: 'center', paddingBottom: SPACING.small },
  withRing: { alignItems: 'center', paddingVertical: SPACING.tiny },
  ring: {
    justifyContent: 'center',
    paddingHorizontal: RING_STROKE_WIDTH + SPACING.large,
    marginBottom: SPACING.medium,
  },
  badge: { position: 'absolute', start: 0, end: 0, bottom: -SPACING.tiny },
});
