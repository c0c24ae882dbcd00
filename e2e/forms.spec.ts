import { expect, test } from './fixtures';
import { getButton, getField } from './locators';
import { openPreview } from './preview';

/** The part of a 390x844 screen that an open keyboard leaves free. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 440 };

test('the focused field stays visible when the viewport shrinks', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'empty' });
  await getButton(page, 'Create a counter').click();
  const field = getField(page, 'Unit');
  await field.click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(field).toBeInViewport({ ratio: 1 });
});
