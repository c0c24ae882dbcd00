import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { openPreview, reloadPreview, runDevAction } from './preview';

const CATEGORY_NAMES = ['Health', 'Fitness', 'Hobbies'];

async function openCategories(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Categories').click();
}

async function dragCategory(
  page: Page,
  name: string,
  targetName: string,
): Promise<void> {
  await page
    .getByTestId(`drag-handle-${name}`)
    .dragTo(page.getByTestId(`drag-handle-${targetName}`), { steps: 20 });
}

async function expectOrder(page: Page, names: string[]): Promise<void> {
  const rows = page.getByRole('button').filter({ hasText: 'No counters' });
  await expect(rows).toContainText(names);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openCategories(page);
  for (const name of CATEGORY_NAMES) {
    await getButton(page, 'New category').click();
    await page.getByLabel('Category name').fill(name);
    await getButton(page, 'Add').click();
    await expect(page.getByLabel('Category name')).toBeHidden();
  }
});

test('a dragged category keeps its new index after a reload', async ({
  page,
}) => {
  await dragCategory(page, 'Health', 'Hobbies');
  await expectOrder(page, ['Fitness', 'Hobbies', 'Health']);

  await reloadPreview(page);
  await openCategories(page);

  await expectOrder(page, ['Fitness', 'Hobbies', 'Health']);
});

test('a dragged category returns when the write fails', async ({ page }) => {
  await runDevAction(page, 'failWrites');

  await dragCategory(page, 'Health', 'Hobbies');

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expectOrder(page, CATEGORY_NAMES);
});
