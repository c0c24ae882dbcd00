import { fireEvent } from '@testing-library/react-native';
import type { MeasureOnSuccessCallback } from 'react-native';
import { getButton } from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';
import { StepButton } from '../../components/StepButton';

/** The button spans `pageX` 100 to 300 and `pageY` 400 to 464. */
const currentTarget = {
  measure: (callback: MeasureOnSuccessCallback) =>
    callback(0, 0, 200, 64, 100, 400),
};
const TOUCH_INSIDE = { target: 1, pageX: 150, pageY: 430 };
const TOUCH_OUTSIDE = { target: 1, pageX: 50, pageY: 430 };
const TOUCH_ON_OTHER_VIEW = { target: 2, pageX: 150, pageY: 430 };

/** Returns the button's `onPress`. */
async function liftFinger(liftedTouch: object, remainingTouches: object[]) {
  const onPress = jest.fn();
  await renderComponent(
    <StepButton
      kind="inc"
      counterName="Water"
      color="#55A8FF"
      onPress={onPress}
    />,
  );
  await fireEvent(getButton('Increase Water'), 'touchEnd', {
    currentTarget,
    nativeEvent: { changedTouches: [liftedTouch], touches: remainingTouches },
  });
  return onPress;
}

describe('a lifted finger', () => {
  it('counts while another finger stays on the button', async () => {
    const onPress = await liftFinger(TOUCH_INSIDE, [TOUCH_INSIDE]);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('does not count outside the button', async () => {
    const onPress = await liftFinger(TOUCH_OUTSIDE, [TOUCH_INSIDE]);

    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    ['no other finger is down', []],
    ['the other finger is outside the button', [TOUCH_OUTSIDE]],
    ['the other finger started on another view', [TOUCH_ON_OTHER_VIEW]],
  ])('is left to the press event when %s', async (_, remainingTouches) => {
    const onPress = await liftFinger(TOUCH_INSIDE, remainingTouches);

    expect(onPress).not.toHaveBeenCalled();
  });
});
