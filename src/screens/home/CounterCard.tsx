import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import { CardFrame } from '../../components/counterCard/CardFrame';
import type { CounterSummary } from '../../domain/counterSummary';
import { useCounterText } from '../../hooks/useCounterText';
import { useFormatter } from '../../i18n/LocaleProvider';
import { CardCaption } from './CardCaption';

interface Props extends Omit<PressableProps, 'children'> {
  summary: CounterSummary;
  controls: ReactElement;
  isDragged: boolean;
}

/**
 * The body is one button with the counter's name. Its accessible value holds
 * everything else that the card shows.
 */
export function CounterCard({
  summary,
  controls,
  isDragged,
  ...pressableProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmountWithUnit, formatList } = useFormatter();
  const counterText = useCounterText();
  const { counter, value, streak, goalProgress } = summary;
  const caption = goalProgress
    ? counterText.describeGoalProgress(goalProgress)
    : counterText.describeActivity(summary);
  const details = [
    formatAmountWithUnit(value, counter.suffix),
    counter.locked ? t('common.locked') : null,
    streak.current > 0 ? counterText.describeStreak(streak) : null,
    caption,
    goalProgress && counterText.describeGoalStatus(goalProgress),
  ].filter(detail => detail !== null);

  return (
    <CardFrame
      counter={counter}
      value={value}
      streakLength={streak.current}
      controls={controls}
      isDragged={isDragged}
      bodyProps={{
        ...pressableProps,
        'aria-label': counter.name,
        'aria-valuetext': formatList(details),
      }}
    >
      <CardCaption
        text={caption}
        goalProgress={goalProgress}
        color={counter.color}
      />
    </CardFrame>
  );
}
