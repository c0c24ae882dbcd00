import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GoalBadge } from '../../components/GoalBadge';
import { GoalPulse } from '../../components/GoalPulse';
import { ProgressBar } from '../../components/ProgressBar';
import { StackedValue } from '../../components/StackedValue';
import type { CounterSummary } from '../../domain/counterSummary';
import { useCounterText } from '../../hooks/useCounterText';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** The value's largest font size, as a fraction of the window's height. */
const VALUE_HEIGHT_FRACTION = 0.2;

interface Props {
  summary: CounterSummary;
}

/** The value, the progress towards a goal and the hint. */
export function FullScreenValue({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { counter, goalProgress } = summary;
  const { describeGoalProgress } = useCounterText();
  const scheme = useCounterScheme(counter.color);
  const { height, fontScale } = useWindowDimensions();
  const hasBadge = goalProgress !== null && goalProgress.status !== 'open';

  return (
    <View style={styles.content}>
      <GoalPulse isReached={goalProgress?.status === 'reached'}>
        <StackedValue
          summary={summary}
          // The screen cannot scroll, so the value yields space to larger text.
          maxFontSize={(height * VALUE_HEIGHT_FRACTION) / fontScale}
          unitVariant="headline"
          color={scheme.text}
        />
      </GoalPulse>
      {goalProgress && (
        <View style={styles.goal}>
          <ProgressBar
            fraction={goalProgress.fraction}
            color={goalProgress.status === 'exceeded' ? 'danger' : scheme.fill}
            trackColor={scheme.tint}
            style={styles.progressBar}
          />
          <AppText isCentered isTabular>
            {describeGoalProgress(goalProgress)}
          </AppText>
        </View>
      )}
      <View style={styles.message}>
        {hasBadge && (
          <GoalBadge
            progress={goalProgress}
            outlineColor={scheme.screenBackground}
          />
        )}
        {!hasBadge && !counter.locked && (
          <AppText variant="callout" color="textMuted" isCentered>
            {t('detail.tapAnywhere')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.large },
  goal: { gap: SPACING.medium },
  // The minimum height keeps the value still when the badge replaces the hint.
  message: { minHeight: 40, justifyContent: 'center' },
  progressBar: { alignSelf: 'center', width: 208, height: 10 },
});
