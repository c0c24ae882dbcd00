import type { Page } from '@playwright/test';
import { getButton } from './locators';

export interface ChosenFile {
  name: string;
  content: string | Uint8Array;
}

/** Presses the button named `buttonName` and answers its file chooser. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  { name, content }: ChosenFile,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
