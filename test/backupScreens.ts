import { pressButton } from './interactions';
import type { RenderedApp } from './renderApp';

/** Goes from Home to Import and picks a file that holds `content`. */
export async function pickImportFile(
  app: RenderedApp,
  content: string | Uint8Array,
): Promise<void> {
  app.fileSystem.setPickedFile(content);
  await pressButton('Settings');
  await pressButton('Import');
  await pressButton('Choose a file');
}
