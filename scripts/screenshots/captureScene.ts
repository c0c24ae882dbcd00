import type { CDPSession, Page } from '@playwright/test';
import path from 'node:path';
import { FIXED_NOW, openPreview, runDevAction } from '../../e2e/preview';
import { createI18n } from '../../src/i18n/createI18n';
import type { Locale } from '../../src/i18n/locale';
import { assertNotBlank } from './assertNotBlank';
import type { ThemeName } from './parseFlags';
import type { Scene, SceneContext } from './Scene';

/** One page load. */
export interface Capture {
  scene: Scene;
  locale: Locale;
  width: number;
  /** `light` and `dark` follow the system. `black` is a setting, so it needs its own page load. */
  themeNames: ThemeName[];
  outputDirectory: string;
}

/** Milliseconds; longer than every entrance animation and shorter than a toast. */
const SETTLE_DURATION = 700;

/** A phone with a home button, and one with a notch and a home indicator. */
const SMALL_PHONE = { height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { height: 844, insets: { top: 47, bottom: 34 } };

/** The insets apply until the returned session is detached. */
async function emulateScreen(
  page: Page,
  { scene, width }: Capture,
): Promise<CDPSession> {
  const { height, insets } = width <= 320 ? SMALL_PHONE : LARGE_PHONE;
  await page.setViewportSize({ width, height: scene.height ?? height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return session;
}

function createSceneContext(page: Page, locale: Locale): SceneContext {
  return {
    page,
    t: createI18n(locale).t,
    pressControl: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    fillField: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    runDevAction: actionId => runDevAction(page, actionId),
  };
}

/** Writes `<scene>.<language>.<width>.<theme>.png`, or `.failed.png` if a step fails. */
export async function captureScene(
  page: Page,
  capture: Capture,
): Promise<void> {
  const { scene, locale, width, themeNames, outputDirectory } = capture;
  const basePath = path.join(
    outputDirectory,
    `${scene.name}.${locale.language}.${width}`,
  );
  const reportFailure = (error: unknown): void => {
    console.error(`${basePath}: ${String(error)}`);
    process.exitCode = 1;
  };
  page.on('pageerror', reportFailure);
  page.on('console', message => {
    if (message.type() === 'error') {
      reportFailure(message.text());
    }
  });

  const session = await emulateScreen(page, capture);
  try {
    await openPreview(page, {
      scenario: 'demo',
      now: FIXED_NOW,
      pureBlack: themeNames.includes('black'),
      panel: false,
      ...scene.options,
    });
    await scene.runSteps?.(createSceneContext(page, locale));
    for (const themeName of themeNames) {
      await page.emulateMedia({
        colorScheme: themeName === 'light' ? 'light' : 'dark',
      });
      await page.waitForTimeout(SETTLE_DURATION);
      const filePath = `${basePath}.${themeName}.png`;
      await assertNotBlank(page, await page.screenshot({ path: filePath }));
      console.log(filePath);
    }
  } catch (error) {
    reportFailure(error);
    await page.screenshot({ path: `${basePath}.failed.png` });
  } finally {
    page.removeAllListeners();
    // A scene may end in the middle of a drag.
    await page.mouse.up();
    await session.detach();
  }
}
