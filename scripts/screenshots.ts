/**
 * Captures every scene in scripts/scenes. Each list flag is comma-separated:
 *
 *   npm run screenshots -- --scene home,editor --theme light,dark,black \
 *     --width 320,390,768 --language en,de,ar --output screenshots \
 *     --url http://localhost:5173
 */
import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';
import type { ViteDevServer } from 'vite';
import { findChromiumPath } from '../e2e/chromium';
import { setLayoutDirection } from '../e2e/preview';
import type { LanguageCode } from '../src/i18n/languages';
import { resolveLocale } from '../src/i18n/locale';
import { createFakeDevice } from '../test/fakeDevice';
import { captureScene } from './screenshots/captureScene';
import { loadScenes } from './screenshots/loadScenes';
import {
  parseFlags,
  type Flags,
  type ThemeName,
} from './screenshots/parseFlags';
import type { Scene } from './screenshots/Scene';

async function startPreviewServer(): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, '../dev/browser/vite.config.mts'),
    server: { hmr: false },
  });
  return server.listen();
}

function groupThemesByPageLoad(themeNames: ThemeName[]): ThemeName[][] {
  return [
    themeNames.filter(name => name !== 'black'),
    themeNames.filter(name => name === 'black'),
  ].filter(group => group.length > 0);
}

async function captureLanguage(
  browser: Browser,
  scenes: Scene[],
  language: LanguageCode,
  flags: Flags & { url: string },
): Promise<void> {
  const locale = resolveLocale(language, createFakeDevice());
  const context = await browser.newContext({
    baseURL: flags.url,
    locale: locale.tag,
    timezoneId: 'UTC',
    deviceScaleFactor: 2,
  });
  // Reusing one page keeps the compiled scripts and WebAssembly cached.
  const page = await context.newPage();
  await setLayoutDirection(page, locale.direction);
  for (const scene of scenes) {
    for (const width of flags.width) {
      for (const themeNames of groupThemesByPageLoad(flags.theme)) {
        await captureScene(page, {
          scene,
          locale,
          width,
          themeNames,
          outputDirectory: flags.output,
        });
      }
    }
  }
  await context.close();
}

async function captureScreenshots(): Promise<void> {
  const flags = parseFlags();
  const scenes = await loadScenes(flags.scene);
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const server = flags.url ? undefined : await startPreviewServer();
  const url = flags.url ?? server?.resolvedUrls?.local[0] ?? '';
  try {
    for (const language of flags.language) {
      await captureLanguage(browser, scenes, language, { ...flags, url });
    }
  } finally {
    await browser.close();
    await server?.close();
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
