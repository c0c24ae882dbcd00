import type { Page } from '@playwright/test';
import { LONG_COUNTER_NAME } from '../dev/sampleData/extremes';
import { expect, test } from './fixtures';
import { dragPointer, LONG_PRESS_DURATION } from './gestures';
import { getButton, getField } from './locators';
import {
  FIXED_NOW,
  openPreview,
  reloadPreview,
  runDevAction,
  setLayoutDirection,
} from './preview';

const DEMO_NAMES = ['Water', 'Push-ups', 'Running', 'Scarf'];
const DELETE_QUESTION = 'Delete this counter and its history?';

/** A card's height with the gap below it. */
const CARD_HEIGHT = 126;

function getCardNames(page: Page): Promise<(string | undefined)[]> {
  return getButton(page, /^Increase /).evaluateAll(buttons =>
    buttons.map(button => button.ariaLabel?.replace('Increase ', '')),
  );
}

function openDemo(page: Page): Promise<void> {
  return openPreview(page, { scenario: 'demo', now: FIXED_NOW });
}

async function saveCounter(page: Page, name: string): Promise<void> {
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
}

function dragCardDown(page: Page, name: string): Promise<void> {
  return dragPointer(getButton(page, name), {
    deltaY: CARD_HEIGHT,
    waitBeforeMove: () => page.getByTestId(`reorder-handle-${name}`).waitFor(),
  });
}

test('a new counter keeps its count and streak after a reload', async ({
  page,
}) => {
  await openPreview(page, { now: FIXED_NOW });
  await getButton(page, 'Create a counter').tap();
  await getField(page, 'Step').fill('2.5');
  await getField(page, 'Unit').fill('kg');
  await saveCounter(page, 'Bench');
  await getButton(page, 'Increase Bench').tap();
  await getButton(page, 'Increase Bench').tap();
  await expect(page.getByText('+5 today')).toBeVisible();

  await reloadPreview(page);

  await expect(getButton(page, 'Bench')).toHaveAttribute(
    'aria-valuetext',
    '5 kg, 1-day streak, +5 today',
  );
});

test.describe('swiping', () => {
  test('deletes a counter after the confirmation', async ({ page }) => {
    await openDemo(page);

    await dragPointer(getButton(page, 'Push-ups'), { deltaX: -110 });
    await getButton(page, 'Delete').click();

    await expect
      .poll(() => getCardNames(page))
      .toEqual(['Water', 'Running', 'Scarf']);
  });

  test('from + does not count, and leaves a card that counts after Cancel', async ({
    page,
  }) => {
    await openDemo(page);

    await dragPointer(getButton(page, 'Increase Water'), { deltaX: -100 });
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Decrease Water').click();

    await expect(page.getByText('5 of 8 today')).toBeVisible();
  });

  test('mirrors in a right-to-left layout', async ({ page }) => {
    await setLayoutDirection(page, 'rtl');
    await openDemo(page);

    await dragPointer(getButton(page, 'Water'), { deltaX: 110 });

    await expect(page.getByText(DELETE_QUESTION)).toBeVisible();
  });

  test('does not start from a tap that slides on +', async ({ page }) => {
    await openDemo(page);

    await dragPointer(getButton(page, 'Increase Water'), {
      deltaX: -20,
      deltaY: 8,
    });

    await expect(page.getByText('7 of 8 today')).toBeVisible();
  });
});

test.describe('reordering', () => {
  test('by long press and drag survives a reload', async ({ page }) => {
    await openPreview(page);
    await getButton(page, 'Create a counter').click();
    await saveCounter(page, 'Tea');
    await getButton(page, 'New counter').click();
    await saveCounter(page, 'Juice');

    await dragCardDown(page, 'Tea');
    await expect.poll(() => getCardNames(page)).toEqual(['Juice', 'Tea']);
    // Writes are serial, so the move is stored once this tap shows.
    await getButton(page, 'Increase Tea').click();
    await page.getByText('+1 today').waitFor();
    await reloadPreview(page);

    await expect.poll(() => getCardNames(page)).toEqual(['Juice', 'Tea']);
  });

  test('by the handles that a long press opens ends with Done', async ({
    page,
  }) => {
    await openDemo(page);

    await getButton(page, 'Water').click({ delay: LONG_PRESS_DURATION });
    await dragPointer(page.getByTestId('reorder-handle-Running'), {
      deltaY: -2 * CARD_HEIGHT,
      waitBeforeMove: () => page.waitForTimeout(LONG_PRESS_DURATION),
    });
    await getButton(page, 'Done').click();

    await expect
      .poll(() => getCardNames(page))
      .toEqual(['Running', 'Water', 'Push-ups', 'Scarf']);
  });

  test('reverts when the write fails', async ({ page }) => {
    await openDemo(page);
    const expectedBox = await getButton(page, 'Water').boundingBox();
    await runDevAction(page, 'failWrites');

    await dragCardDown(page, 'Water');

    await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
    await expect.poll(() => getCardNames(page)).toEqual(DEMO_NAMES);
    await expect
      .poll(() => getButton(page, 'Water').boundingBox())
      .toEqual(expectedBox);
  });
});

test.describe('on a screen 320 wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a 40-character name leaves room for every digit and both buttons', async ({
    page,
  }) => {
    const name = LONG_COUNTER_NAME;
    await openPreview(page, { scenario: 'extremes', pro: true });

    const valueEnd = await page
      .getByText('1,234,567.89')
      .evaluate(text => text.getBoundingClientRect().left + text.scrollWidth);
    const buttonsStart = await getButton(page, `Decrease ${name}`).evaluate(
      button => button.getBoundingClientRect().left,
    );

    expect(valueEnd).toBeLessThan(buttonsStart);
    await expect(getButton(page, `Increase ${name}`)).toBeInViewport({
      ratio: 1,
    });
  });

  test('Home scrolls to a new counter', async ({ page }) => {
    await openPreview(page, { scenario: 'extremes', pro: true });

    await getButton(page, 'New counter').click();
    await saveCounter(page, 'Tea');

    await expect(getButton(page, 'Tea')).toBeInViewport({ ratio: 1 });
  });

  test('Save reveals an error in a collapsed section', async ({ page }) => {
    await openDemo(page);
    await getButton(page, 'New counter').click();
    await getButton(page, 'Minimum, maximum and lock').click();
    await getField(page, 'Maximum').fill('ten');
    await getButton(page, 'Minimum, maximum and lock').click();

    await saveCounter(page, 'Tea');

    await expect(page.getByText('This isn’t a number')).toBeInViewport({
      ratio: 1,
    });
    await expect(getField(page, 'Maximum')).toBeFocused();
  });

  test('Save reveals an error that is scrolled out of view', async ({
    page,
  }) => {
    await openDemo(page);
    await getButton(page, 'New counter').click();
    await getButton(page, 'Goal').click();
    await expect(getField(page, 'Name')).not.toBeInViewport();

    await getButton(page, 'Save').click();

    await expect(page.getByText('Enter a name')).toBeInViewport({ ratio: 1 });
  });
});
