import type { Page } from '@playwright/test';
import { LONG_COUNTER_NAME } from '../dev/sampleData/extremes';
import { expect, test } from './fixtures';
import { dragPointer } from './gestures';
import { getButton, getField } from './locators';
import { FIXED_NOW, openPreview } from './preview';

function getValue(page: Page, value: string) {
  return page.getByLabel(value, { exact: true }).filter({ visible: true });
}

/** Water is at 6 of 8 glasses today. */
async function openWater(page: Page) {
  await openPreview(page, { scenario: 'demo', now: FIXED_NOW });
  await getButton(page, 'Water').tap();
}

test('the + button keeps its position when a tap reaches the goal', async ({
  page,
}) => {
  await openWater(page);
  const button = getButton(page, 'Increase Water');
  await expect(getButton(page, 'Full screen')).toBeVisible();
  const initialBox = await button.boundingBox();

  await button.tap();
  await button.tap();

  await expect(getButton(page, 'Today, goal met')).toBeVisible();
  await expect.poll(() => button.boundingBox()).toEqual(initialBox);
});

test('an entry added from a dot changes that day and not today', async ({
  page,
}) => {
  await openWater(page);

  await getButton(page, 'Thursday 7 January, goal met').tap();
  await getField(page, 'Amount').fill('-8');
  await getButton(page, 'Save entry').tap();

  await expect(
    getButton(page, 'Thursday 7 January, goal missed'),
  ).toBeVisible();
  await expect(getValue(page, '6 glasses')).toBeVisible();
});

test('full screen counts taps on the title, on the value and at the edge', async ({
  page,
}) => {
  await openWater(page);
  await getButton(page, 'Full screen').tap();
  await page.getByText('Tap anywhere to count').waitFor();

  // `force` skips the check that the element itself receives the touch.
  await page.getByRole('heading', { name: 'Water' }).tap({ force: true });
  await getValue(page, '7 glasses').tap({ force: true });
  await page.touchscreen.tap(2, 600);

  await expect(getValue(page, '9 glasses')).toBeVisible();
});

test('full screen counts a tap that slides', async ({ page }) => {
  await openWater(page);
  await getButton(page, 'Full screen').tap();
  await page.getByText('Tap anywhere to count').waitFor();

  await dragPointer(getButton(page, 'Increase Water'), {
    deltaX: 120,
    deltaY: -160,
  });

  await expect(getValue(page, '7 glasses')).toBeVisible();
});

test('a long name and every digit are visible at 320 wide', async ({
  page,
}) => {
  const name = LONG_COUNTER_NAME;
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'extremes', now: FIXED_NOW });

  await getButton(page, name).tap();

  await expect(page.getByRole('heading', { name })).toBeInViewport({
    ratio: 1,
  });
  await expect(
    getValue(page, '1,234,567.89 kg').getByText('1,234,567.89'),
  ).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, `Increase ${name}`)).toBeInViewport({
    ratio: 1,
  });
});
