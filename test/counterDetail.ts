import { screen, userEvent } from '@testing-library/react-native';
import type { Counter } from '../src/domain/counter';
import type { LocalDay } from '../src/domain/localDay';
import { buildHistory } from './factories';
import {
  advanceTimers,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';

/** Longer than a dialog's opening or closing animation. */
const DIALOG_ANIMATION_TIMEOUT = 400;

interface DetailOptions extends RenderAppOptions {
  /** The counter's history; see `buildHistory`. */
  deltaByDay?: Record<LocalDay, number>;
}

export async function pressButton(
  name: string | RegExp,
  pressCount = 1,
): Promise<void> {
  const button = await screen.findByRole('button', { name });
  for (let index = 0; index < pressCount; index++) {
    await userEvent.press(button);
  }
}

export async function selectOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses a button that closes the open dialog, and waits until the dialog has hidden. */
export async function pressDialogButton(name: string): Promise<void> {
  await advanceTimers(DIALOG_ANIMATION_TIMEOUT);
  await pressButton(name);
  await advanceTimers(DIALOG_ANIMATION_TIMEOUT);
}

/** The accessible names of the seven dots, oldest first. */
export function getDotNames(): string[] {
  return screen
    .getAllByHintText('Adds an entry')
    .map(dot => dot.props.accessibilityLabel as string);
}

/** Renders the whole app with one counter, and opens that counter's Detail. */
export async function renderDetail(
  overrides: Partial<Counter> = {},
  { deltaByDay = {}, ...options }: DetailOptions = {},
): Promise<RenderedApp & { counterId: string }> {
  const { counter, events } = buildHistory(
    { suffix: 'glasses', ...overrides },
    deltaByDay,
  );
  const app = await renderApp({ ...options, counters: [counter], events });
  await pressButton(counter.name);
  return { ...app, counterId: counter.id };
}
