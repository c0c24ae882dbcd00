import { assertNotBlank } from '../scripts/screenshots/assertNotBlank';
import { expect, test } from './fixtures';

test('a screenshot with no visible content is rejected', async ({ page }) => {
  await page.setContent('<h1 style="opacity: 0">Counters</h1>');

  const result = assertNotBlank(page, await page.screenshot());

  await expect(result).rejects.toThrow('Blank screenshot');
});

test('a screenshot with one line of text is accepted', async ({ page }) => {
  await page.setContent('<h1>Counters</h1>');

  const result = assertNotBlank(page, await page.screenshot());

  await expect(result).resolves.toBeUndefined();
});
