import { expect, test } from './fixtures';
import { getButton } from './locators';
import { FIXED_NOW, openPreview, reloadPreview, runDevAction } from './preview';

const DESKTOP_VIEWPORT = { width: 1200, height: 860 };

test('a scenario leaves the saved data as it is', async ({ page }) => {
  await openPreview(page);
  await runDevAction(page, 'loadDemo');

  await openPreview(page, { scenario: 'extremes' });
  await getButton(page, 'Increase Balance').click();
  await openPreview(page);

  await expect(getButton(page, 'Increase Water')).toBeVisible();
  await expect(getButton(page, 'Increase Balance')).toBeHidden();
});

test('a tap that is shown survives an immediate reload', async ({ page }) => {
  await openPreview(page, { now: FIXED_NOW });
  await runDevAction(page, 'loadDemo');

  await getButton(page, 'Increase Water').click();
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

  await getButton(page, 'Advance one day').click();

  await expect(page.getByText('0 of 8 today')).toBeVisible();
});

test('a phone-sized window has no dev panel', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByLabel('Dev actions')).toBeHidden();
});

test('the preview starts with the release ad banner', async ({ page }) => {
  await openPreview(page, { scenario: 'demo' });

  await expect(getButton(page, 'Ad: Fivebar Pro')).toBeVisible();
});

test('a dev action replaces the ad banner with the placeholder', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'demo' });

  await runDevAction(page, 'showPlaceholderAd');

  await expect(getButton(page, 'Ad placeholder')).toBeVisible();
});
