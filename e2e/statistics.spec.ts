import type { Locator, Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { dragPointer } from './gestures';
import { getButton } from './locators';
import { FIXED_NOW, openPreview, setLayoutDirection } from './preview';

/** `#FF8066`, the colour of the demo's Push-ups. */
const PUSH_UPS_RGB = [255, 128, 102];

const DAY_COUNT = 30;

/** Of the 30 days that end on `FIXED_NOW`, 28 December has the highest net. */
const BEST_DAY_INDEX = 18;
const EMPTY_DAY_INDEXES = [3, 8, 14, 15, 21, 25];

async function openStatistics(page: Page): Promise<void> {
  await openPreview(page, { scenario: 'demo', pro: true, now: FIXED_NOW });
  await getButton(page, 'Push-ups').click();
  await getButton(page, 'Statistics').click();
}

function getChart(page: Page, name: string): Locator {
  return page.getByLabel(name).filter({ has: page.locator('canvas') });
}

/** Divides a screenshot of `chart` into columns, and counts the pixels of the counter's colour in each. */
async function countPixelsByColumn(
  chart: Locator,
  columnCount: number,
): Promise<number[]> {
  const pngBytes = [...(await chart.screenshot())];
  return chart.page().evaluate(
    async input => {
      const image = await createImageBitmap(
        new Blob([new Uint8Array(input.pngBytes)]),
      );
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const counts = Array<number>(input.columnCount).fill(0);
      for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
        if (
          input.rgb.every(
            (value, channel) => data[pixelIndex * 4 + channel] === value,
          )
        ) {
          counts[
            Math.floor(((pixelIndex % width) / width) * input.columnCount)
          ]!++;
        }
      }
      return counts;
    },
    { pngBytes, columnCount, rgb: PUSH_UPS_RGB },
  );
}

function findEmptyIndexes(counts: number[]): number[] {
  return [...counts.keys()].filter(index => counts[index] === 0);
}

async function tapColumn(chart: Locator, columnIndex: number): Promise<void> {
  const { width } = (await chart.boundingBox())!;
  await chart.tap({
    position: { x: ((columnIndex + 0.5) / DAY_COUNT) * width, y: 70 },
  });
}

test('draws a bar for each day with a net, and none for the others', async ({
  page,
}) => {
  await openStatistics(page);

  await expect
    .poll(async () =>
      findEmptyIndexes(
        await countPixelsByColumn(getChart(page, 'Bar chart'), DAY_COUNT),
      ),
    )
    .toEqual(EMPTY_DAY_INDEXES);
});

for (const name of ['Line chart', 'by weekday']) {
  test(`draws "${name}" across its whole width`, async ({ page }) => {
    await openStatistics(page);

    await expect
      .poll(async () =>
        findEmptyIndexes(await countPixelsByColumn(getChart(page, name), 3)),
      )
      .toEqual([]);
  });
}

test('gives full colour in the calendar only to the highest days, a Monday and a Tuesday', async ({
  page,
}) => {
  await openStatistics(page);

  await expect
    .poll(async () =>
      findEmptyIndexes(
        await countPixelsByColumn(getChart(page, 'Calendar'), 7),
      ),
    )
    .toEqual([2, 3, 4, 5, 6]);
});

test('shows the day and net of a tapped bar', async ({ page }) => {
  await openStatistics(page);

  await tapColumn(getChart(page, 'Bar chart'), BEST_DAY_INDEX);

  await expect(page.getByText('Mon 28 Dec+90 reps').first()).toBeInViewport();
});

test('moves the readout with a sideways drag', async ({ page }) => {
  await openStatistics(page);
  const chart = getChart(page, 'Bar chart');

  await dragPointer(chart, { deltaX: 170 });

  await expect(chart).toHaveAttribute('aria-valuetext', 'Today, +40 reps');
});

test('scrolls without selecting when a vertical swipe starts on a chart', async ({
  page,
}) => {
  await openStatistics(page);
  const chart = getChart(page, 'Bar chart');
  const { x, y } = (await chart.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  for (let distance = 0; distance <= 200; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 100, y: y + 100 - distance }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await chart.boundingBox())!.y)
    .toBeLessThan(y - 100);
  await expect(chart).not.toHaveAttribute('aria-valuetext');
});

test('loads further pages of history as it scrolls', async ({ page }) => {
  await openStatistics(page);
  await getChart(page, 'Bar chart').hover();
  const oldestDay = page.getByRole('heading', { name: 'Thu 10 Dec' });
  await expect(oldestDay).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestDay).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test.describe('in a right-to-left layout', () => {
  test.beforeEach(async ({ page }) => {
    await setLayoutDirection(page, 'rtl');
    await openStatistics(page);
  });

  test('draws the earliest day at the right', async ({ page }) => {
    await expect
      .poll(async () =>
        findEmptyIndexes(
          (
            await countPixelsByColumn(getChart(page, 'Bar chart'), DAY_COUNT)
          ).reverse(),
        ),
      )
      .toEqual(EMPTY_DAY_INDEXES);
  });

  test('selects the bar under the finger', async ({ page }) => {
    const chart = getChart(page, 'Bar chart');

    await tapColumn(chart, DAY_COUNT - 1 - BEST_DAY_INDEX);

    await expect(chart).toHaveAttribute(
      'aria-valuetext',
      'Mon 28 Dec, +90 reps',
    );
  });
});
