import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { chooseFile, type ChosenFile } from './fileChooser';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { FIXED_NOW, openPreview, reloadPreview } from './preview';

async function downloadBackup(page: Page): Promise<ChosenFile> {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export backup').click(),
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

  await getButton(page, 'Settings').click();
  await getButton(page, 'Import').click();
  await chooseFile(page, 'Choose a file', backup);
  await getButton(page, 'Replace all').click();
  await getButton(page, 'Replace').click();
  await getButton(page, 'Show my counters').click();
  await reloadPreview(page);

  await expect(getButton(page, 'Increase Running')).toBeVisible();
  expect(backup.name).toBe('fivebar-backup-2027-01-08.json');
  expect(parseRecords(await downloadBackup(page))).toEqual(
    parseRecords(backup),
  );
});
