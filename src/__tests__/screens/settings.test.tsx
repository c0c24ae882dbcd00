import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_WALLPAPER_PALETTE } from '../../../dev/sampleWallpaperPalette';
import { buildCounter } from '../../../test/factories';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { FEEDBACK_ADDRESS } from '../../domain/feedback';
import { DARK_PALETTE } from '../../theme/palettes';

const RESTART_TITLE_KEY = 'settings.restartTitle';

const getButton = (name: string) => screen.getByRole('button', { name });
const getRadio = (name: string) => screen.getByRole('radio', { name });
const getSwitch = (name: string) => screen.getByRole('switch', { name });
const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.user.press(getButton('Settings'));
  return app;
}

describe('appearance', () => {
  it('applies the dark theme at once', async () => {
    const { user } = await openSettings();

    await user.press(getRadio('Dark'));

    expect(await findHeading('Settings')).toHaveStyle({
      color: DARK_PALETTE.text,
    });
  });

  it('disables pure black in the light theme', async () => {
    await openSettings({ settings: { theme: 'light' } });

    expect(getSwitch('Pure black')).toBeDisabled();
  });

  it('keeps pure black on after a relaunch', async () => {
    const { user, relaunch } = await openSettings({
      settings: { theme: 'dark' },
    });

    await user.press(getSwitch('Pure black'));
    await relaunch();
    await user.press(getButton('Settings'));

    expect(getSwitch('Pure black')).toBeChecked();
  });

  it('hides wallpaper colours on a phone without them', async () => {
    await openSettings();

    expect(screen.queryByText('Wallpaper colours')).not.toBeOnTheScreen();
  });

  it('applies wallpaper colours on a phone that has them', async () => {
    const { user } = await openSettings({
      device: { wallpaperPalette: SAMPLE_WALLPAPER_PALETTE },
    });

    await user.press(getSwitch('Wallpaper colours'));

    expect(await findHeading('Settings')).toHaveStyle({
      color: SAMPLE_WALLPAPER_PALETTE.neutral[900],
    });
  });
});

describe('language', () => {
  it('applies the number format of the chosen language at once', async () => {
    const { user } = await openSettings({
      counters: [buildCounter({ value: 1234.5 })],
    });

    await user.press(getButton('Language'));
    await user.press(getRadio('Deutsch'));

    expect(screen.getByText('1.234,5', { hidden: true })).toBeOnTheScreen();
  });

  it('asks for no restart while the writing direction stays', async () => {
    const { user, store } = await openSettings();

    await user.press(getButton('Language'));
    await user.press(getRadio('日本語'));

    expect(getRadio('日本語')).toBeChecked();
    expect(
      screen.queryByText(store.i18n.t(RESTART_TITLE_KEY)),
    ).not.toBeOnTheScreen();
  });

  it('asks for a restart when the writing direction changes', async () => {
    const { user, store, device } = await openSettings();

    await user.press(getButton('Language'));
    await user.press(getRadio('العربية'));

    expect(screen.getByText(store.i18n.t(RESTART_TITLE_KEY))).toBeOnTheScreen();
    expect(device.nextLayoutDirection).toBe('rtl');
  });

  it.each([
    ['ltr', 1],
    ['rtl', 0],
  ] as const)(
    'shows Arabic laid out %s with %i restart banners',
    async (layoutDirection, bannerCount) => {
      const { user, store } = await renderApp({
        settings: { language: 'ar' },
        device: { layoutDirection },
      });

      await user.press(getButton(store.i18n.t('settings.title')));

      expect(
        screen.queryAllByText(store.i18n.t(RESTART_TITLE_KEY)),
      ).toHaveLength(bannerCount);
    },
  );

  it('shows an unsupported stored language as System', async () => {
    const { user } = await openSettings({ settings: { language: 'tlh' } });

    await user.press(getButton('Language'));

    expect(getRadio('System')).toBeChecked();
  });
});

describe('counting', () => {
  it('plays no haptic after haptics are turned off', async () => {
    const { user, haptics } = await openSettings({
      counters: [buildCounter()],
    });

    await user.press(getSwitch('Haptics'));
    await user.press(getButton('Back'));
    await user.press(getButton('Increase Water'));

    expect(haptics.playedPatterns).toEqual([]);
  });

  it('counts 01:00 for the previous day once the day starts at 03:00', async () => {
    const { user } = await openSettings({ now: '2027-09-05T01:00Z' });

    await user.press(getButton('Day starts at'));
    await user.press(getRadio('03:00'));
    await waitFor(() =>
      expect(getButton('Day starts at')).toHaveAccessibilityValue({
        text: '03:00',
      }),
    );
    await user.press(getButton('Back'));

    expect(screen.getByText('Saturday 4 September')).toBeOnTheScreen();
  });

  it('keeps the stored setting and shows an error when the write fails', async () => {
    const { user, database } = await openSettings();
    database.failWrite();

    await user.press(getSwitch('Haptics'));

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getSwitch('Haptics')).toBeChecked();
  });
});

describe('your data', () => {
  it.each(['Archive', 'Export', 'Import'])(
    'opens the Paywall from %s for a free user',
    async name => {
      const { user } = await openSettings();

      await user.press(getButton(name));

      expect(
        await screen.findByRole('button', { name: /^Buy/ }),
      ).toBeOnTheScreen();
    },
  );

  it.each(['Archive', 'Export', 'Import'])(
    'opens %s for a Pro user',
    async name => {
      const { user } = await openSettings({ isPro: true });

      await user.press(getButton(name));

      expect(await findHeading(name)).toBeOnTheScreen();
    },
  );

  it('opens Archive for a free user who has archived counters', async () => {
    const { user } = await openSettings({
      counters: [buildCounter({ archived: true })],
    });

    await user.press(getButton('Archive'));

    expect(await findHeading('Archive')).toBeOnTheScreen();
  });
});

describe('support', () => {
  it('opens a feedback mail with the app version', async () => {
    const { user, device } = await openSettings();

    await user.press(getButton('Send feedback'));

    expect(device.openedUrls).toEqual([
      `mailto:${FEEDBACK_ADDRESS}?subject=Fivebar%201.0.0%20feedback`,
    ]);
  });

  it('shows the feedback address on a phone with no mail app', async () => {
    const { user } = await openSettings({
      device: { shouldFailOpenUrl: true },
    });

    await user.press(getButton('Send feedback'));

    expect(await screen.findByText(FEEDBACK_ADDRESS)).toBeOnTheScreen();
  });

  it('shows the version and the privacy note in About', async () => {
    const { user } = await openSettings();

    await user.press(getButton('About and privacy'));

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(
      screen.getByText('Everything stays on your phone'),
    ).toBeOnTheScreen();
  });
});
