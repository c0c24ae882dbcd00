import { nativeModules } from '../../../test/nativeModules';
import { nativeHaptics } from '../../native/haptics';

const { RNHapticFeedback } = nativeModules;

it('plays a tick as one system impact, also in silent mode', () => {
  nativeHaptics.playPattern('tick');

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactMedium',
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

it.each([
  ['limit', 1],
  ['rejection', 2],
  ['goal', 3],
] as const)('plays %s with a pulse count of %i', (pattern, pulseCount) => {
  nativeHaptics.playPattern(pattern);

  const [events] = RNHapticFeedback.triggerPattern.mock.lastCall;
  expect(events).toHaveLength(pulseCount);
});
