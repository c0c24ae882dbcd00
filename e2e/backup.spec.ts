import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { chooseFile, type ChosenFile } from './fileChooser';
import { expect, test } from './fixtures';
import { FIXED_NOW, openPreview, reloadPreview } from './preview';

async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

async function downloadBackup(page: Page): Promise<ChosenFile> {
  await clickButtons(page, 'Settings', 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButtons(page, 'Export backup'),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

function parseRecords({ content }: ChosenFile): object {
  return { ...(JSON.parse(String(content)) as object), exportedAt: null };
}

test('a downloaded backup restores a fresh install through the file chooser', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'demo', pro: true, now: FIXED_NOW });
  const backup = await downloadBackup(page);
  await openPreview(page, { pro: true, now: FIXED_NOW });

  await clickButtons(page, 'Settings', 'Import');
  await chooseFile(page, 'Choose a file', backup);
  await clickButtons(page, 'Replace all', 'Replace', 'Show my counters');
  await reloadPreview(page);

  await expect(
    page.getByRole('button', { name: 'Increase Running' }),
  ).toBeVisible();
  expect(backup.name).toBe('fivebar-backup-2027-01-08.json');
  expect(parseRecords(await downloadBackup(page))).toEqual(
    parseRecords(backup),
  );
});
