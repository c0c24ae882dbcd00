import type { Page } from '@playwright/test';
import type { DevActionId } from '../dev/browser/previewActions';
import {
  formatPreviewOptions,
  type PreviewOptions,
} from '../dev/browser/previewOptions';
import type { LayoutDirection } from '../src/services/Device';

/** A Friday evening, for the `now` option. */
export const FIXED_NOW = '2027-01-08T19:00:00Z';

/** The first page load waits for Vite to bundle the dependencies. */
const LAUNCH_TIMEOUT = 150_000;

/** Rejects with the page's error if the app crashes as it starts. */
async function loadPage(
  page: Page,
  navigate: () => Promise<unknown>,
): Promise<void> {
  const crash = new Promise((_, reject) => page.once('pageerror', reject));
  page.setDefaultNavigationTimeout(LAUNCH_TIMEOUT);
  const launch = navigate().then(() =>
    page.locator('body[data-launched]').waitFor({ timeout: LAUNCH_TIMEOUT }),
  );
  await Promise.race([launch, crash]);
}

/** Resolves when the app has loaded its state. */
export async function openPreview(
  page: Page,
  options: PreviewOptions = {},
): Promise<void> {
  await loadPage(page, () => page.goto(`/?${formatPreviewOptions(options)}`));
}

export async function reloadPreview(page: Page): Promise<void> {
  await loadPage(page, () => page.reload());
}

export async function runDevAction(
  page: Page,
  actionId: DevActionId,
): Promise<void> {
  await page.evaluate(id => window.runDevAction(id), actionId);
}

/** Call it before `openPreview`, because the preview reads the direction at launch. */
export async function setLayoutDirection(
  page: Page,
  direction: LayoutDirection,
): Promise<void> {
  await page.addInitScript(
    value => localStorage.setItem('layoutDirection', value),
    direction,
  );
}
