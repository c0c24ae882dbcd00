import type { Page } from '@playwright/test';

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
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
