import { render, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../../test/interactions';
import { GoalPulse } from '../../components/GoalPulse';

const RESTING_STYLE = { transform: [{ scale: 1 }] };

function buildPulse(isReached: boolean) {
  return <GoalPulse isReached={isReached}>{null}</GoalPulse>;
}

it('grows and returns to its size when the goal becomes reached', async () => {
  await render(buildPulse(false));

  await screen.rerender(buildPulse(true));

  await advanceTimers(180);
  expect(screen.root).not.toHaveAnimatedStyle(RESTING_STYLE);
  await advanceTimers(500);
  expect(screen.root).toHaveAnimatedStyle(RESTING_STYLE);
});

it('stays still when the goal was reached before it mounted', async () => {
  await render(buildPulse(true));

  await advanceTimers(180);

  expect(screen.root).toHaveAnimatedStyle(RESTING_STYLE);
});
