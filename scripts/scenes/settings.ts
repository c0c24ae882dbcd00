import { LANGUAGES } from '../../src/i18n/languages';
import type { Scene, SceneContext } from '../screenshots/Scene';

/** Opens Settings, then presses the button named `rowTitle` if it is given. */
export async function openSettings(
  { t, pressControl }: SceneContext,
  rowTitle?: string,
): Promise<void> {
  await pressControl(t('settings.title'));
  if (rowTitle !== undefined) {
    await pressControl(rowTitle);
  }
}

async function changeWritingDirection(context: SceneContext): Promise<void> {
  const direction = await context.page.locator('body').getAttribute('dir');
  const language = direction === 'rtl' ? LANGUAGES.en : LANGUAGES.ar;
  await openSettings(context, context.t('settings.language'));
  await context.pressControl(language.nativeName, 'radio');
}

export const scenes: Scene[] = [
  { name: 'settings-free', height: 1150, runSteps: openSettings },
  {
    name: 'settings-pro',
    options: { scenario: 'extremes', pro: true },
    height: 1150,
    runSteps: openSettings,
  },
  {
    name: 'settings-wallpaper-colors',
    options: { actions: ['toggleWallpaper'] },
    runSteps: openSettings,
  },
  {
    name: 'settings-day-start',
    runSteps: context => openSettings(context, context.t('settings.dayStart')),
  },
  {
    name: 'settings-no-mail-app',
    options: { actions: ['failOpenUrl'] },
    runSteps: context =>
      openSettings(context, context.t('settings.feedback.title')),
  },
  {
    name: 'settings-language',
    runSteps: context => openSettings(context, context.t('settings.language')),
  },
  { name: 'settings-restart', runSteps: changeWritingDirection },
  {
    name: 'settings-restart-banner',
    async runSteps(context) {
      await changeWritingDirection(context);
      // `t` has the previous language, so OK and Back are found by position.
      await context.page.getByRole('dialog').getByRole('button').click();
      await context.page.getByRole('button').first().click();
    },
  },
  {
    name: 'settings-restore-offline',
    options: { actions: ['toggleOffline'] },
    runSteps: context => openSettings(context, context.t('pro.restore')),
  },
  {
    name: 'settings-about',
    runSteps: context =>
      openSettings(context, context.t('settings.about.title')),
  },
];
