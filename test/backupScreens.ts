import { screen } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';

/** Presses each button in turn, as soon as it appears. */
export async function pressButtons(
  { user }: RenderedApp,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

/** Goes from Home to Import and picks a file that holds `content`. */
export async function pickImportFile(
  app: RenderedApp,
  content: string | Uint8Array,
): Promise<void> {
  app.fileSystem.setPickedFile(content);
  await pressButtons(app, 'Settings', 'Import', 'Choose a file');
}
