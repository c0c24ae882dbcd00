import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

/** Longer than a dialog's opening or closing animation. */
const DIALOG_ANIMATION_TIMEOUT = 400;

/** Runs timers and animations for `milliseconds`. The fake `Clock` does not move. */
export async function advanceTimers(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getButton(name: string | RegExp): TestInstance {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp): Promise<TestInstance> {
  return screen.findByRole('button', { name });
}

export async function pressButton(
  name: string | RegExp,
  pressCount = 1,
): Promise<void> {
  const button = await findButton(name);
  for (let index = 0; index < pressCount; index++) {
    await userEvent.press(button);
  }
}

/** Presses a button that closes the open dialog, and waits until the dialog has hidden. */
export async function pressDialogButton(name: string): Promise<void> {
  await advanceTimers(DIALOG_ANIMATION_TIMEOUT);
  await pressButton(name);
  await advanceTimers(DIALOG_ANIMATION_TIMEOUT);
}

export async function selectOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function runAccessibilityAction(
  element: TestInstance,
  actionName: string,
): Promise<void> {
  await fireEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
