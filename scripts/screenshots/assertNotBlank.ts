import type { Page } from '@playwright/test';

/** The antialiasing of one line of text has more shades than this. */
const MIN_COLOR_COUNT = 32;

/** Throws if `png` has too few distinct colours to contain text. `page` decodes it. */
export async function assertNotBlank(page: Page, png: Buffer): Promise<void> {
  const colorCount = await page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(image, 0, 0);
    const pixels = context?.getImageData(0, 0, width, height).data;
    return pixels ? new Set(new Uint32Array(pixels.buffer)).size : 0;
  }, png.toString('base64'));
  if (colorCount < MIN_COLOR_COUNT) {
    throw new Error(
      `Blank screenshot: colorCount is ${colorCount}; expected at least ${MIN_COLOR_COUNT}`,
    );
  }
}
