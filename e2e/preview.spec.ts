import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { FIXED_NOW, openPreview, reloadPreview, runDevAction } from './preview';

const DESKTOP_VIEWPORT = { width: 1200, height: 860 };

function getIncreaseButton(page: Page, counterName: string) {
  return page.getByRole('button', { name: `Increase ${counterName}` });
}

test('a scenario leaves the saved data as it is', async ({ page }) => {
  await openPreview(page);
  await runDevAction(page, 'loadDemo');

  await openPreview(page, { scenario: 'extremes' });
  await getIncreaseButton(page, 'Balance').click();
  await openPreview(page);

  await expect(getIncreaseButton(page, 'Water')).toBeVisible();
  await expect(getIncreaseButton(page, 'Balance')).toBeHidden();
});

test('a tap that is shown survives an immediate reload', async ({ page }) => {
  await openPreview(page, { now: FIXED_NOW });
  await runDevAction(page, 'loadDemo');

  await getIncreaseButton(page, 'Water').click();
  await page.getByText('7 of 8 today').waitFor();
  await reloadPreview(page);

  await expect(page.getByText('7 of 8 today')).toBeVisible();
});

test('the fake store keeps a purchase across a reload', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page);

  await runDevAction(page, 'approvePurchase');
  await reloadPreview(page);

  await expect(
    page.getByRole('button', { name: 'Owned', pressed: true }),
  ).toBeVisible();
});

test('a dev panel button runs its action', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page, { scenario: 'demo' });

  await page.getByRole('button', { name: 'Advance one day' }).click();

  await expect(page.getByText('0 of 8 today')).toBeVisible();
});

test('a phone-sized window has no dev panel', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByLabel('Dev actions')).toBeHidden();
});
