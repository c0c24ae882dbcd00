import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from './interactions';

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
  await fireEvent(getButton(name), 'swipeableOpen');
}
