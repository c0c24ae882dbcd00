import { fireEvent, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

export function getCard(name: string): TestInstance {
  return screen.getByRole('button', { name });
}

/** The names of Home's cards, from the top. */
export function getCardNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Increase / })
    .map(button =>
      String(button.props.accessibilityLabel).replace('Increase ', ''),
    );
}

/** Jest has no layout for a real swipe; the end-to-end tests perform one. */
export async function swipeCard(name: string): Promise<void> {
  await fireEvent(getCard(name), 'swipeableOpen');
}

export async function runCardAction(
  name: string,
  actionName: string,
): Promise<void> {
  await fireEvent(getCard(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
