import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_WALLPAPER_PALETTE } from '../../../dev/sampleWallpaperPalette';
import { buildCounter } from '../../../test/factories';
import {
  findButton,
  getButton,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../test/interactions';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { FEEDBACK_ADDRESS } from '../../domain/feedback';
import { DARK_PALETTE } from '../../theme/palettes';

const RESTART_TITLE_KEY = 'settings.restartTitle';

const getRadio = (name: string) => screen.getByRole('radio', { name });
const getSwitch = (name: string) => screen.getByRole('switch', { name });
const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('appearance', () => {
  it('applies the dark theme at once', async () => {
    await openSettings();

    await selectOption('Dark');

    expect(await findHeading('Settings')).toHaveStyle({
      color: DARK_PALETTE.text,
    });
  });

  it('disables pure black in the light theme', async () => {
    await openSettings({ settings: { theme: 'light' } });

    expect(getSwitch('Pure black')).toBeDisabled();
  });

  it('keeps pure black on after a relaunch', async () => {
    const { relaunch } = await openSettings({
      settings: { theme: 'dark' },
    });

    await toggleSwitch('Pure black');
    await relaunch();
    await pressButton('Settings');

    expect(getSwitch('Pure black')).toBeChecked();
  });

  it('hides wallpaper colours on a phone without them', async () => {
    await openSettings();

    expect(screen.queryByText('Wallpaper colours')).not.toBeOnTheScreen();
  });

  it('applies wallpaper colours on a phone that has them', async () => {
    await openSettings({
      device: { wallpaperPalette: SAMPLE_WALLPAPER_PALETTE },
    });

    await toggleSwitch('Wallpaper colours');

    expect(await findHeading('Settings')).toHaveStyle({
      color: SAMPLE_WALLPAPER_PALETTE.neutral[900],
    });
  });
});

describe('language', () => {
  it('applies the number format of the chosen language at once', async () => {
    await openSettings({
      counters: [buildCounter({ value: 1234.5 })],
    });

    await pressButton('Language');
    await selectOption('Deutsch');

    expect(screen.getByText('1.234,5', { hidden: true })).toBeOnTheScreen();
  });

  it('asks for no restart while the writing direction stays', async () => {
    const { store } = await openSettings();

    await pressButton('Language');
    await selectOption('日本語');

    expect(getRadio('日本語')).toBeChecked();
    expect(
      screen.queryByText(store.i18n.t(RESTART_TITLE_KEY)),
    ).not.toBeOnTheScreen();
  });

  it('asks for a restart when the writing direction changes', async () => {
    const { store, device } = await openSettings();

    await pressButton('Language');
    await selectOption('العربية');

    expect(screen.getByText(store.i18n.t(RESTART_TITLE_KEY))).toBeOnTheScreen();
    expect(device.nextLayoutDirection).toBe('rtl');
  });

  it.each([
    ['ltr', 1],
    ['rtl', 0],
  ] as const)(
    'shows Arabic laid out %s with %i restart banners',
    async (layoutDirection, bannerCount) => {
      const { store } = await renderApp({
        settings: { language: 'ar' },
        device: { layoutDirection },
      });

      await pressButton(store.i18n.t('settings.title'));

      expect(
        screen.queryAllByText(store.i18n.t(RESTART_TITLE_KEY)),
      ).toHaveLength(bannerCount);
    },
  );

  it('shows an unsupported stored language as System', async () => {
    await openSettings({ settings: { language: 'tlh' } });

    await pressButton('Language');

    expect(getRadio('System')).toBeChecked();
  });
});

describe('counting', () => {
  it('plays no haptic after haptics are turned off', async () => {
    const { haptics } = await openSettings({
      counters: [buildCounter()],
    });

    await toggleSwitch('Haptics');
    await pressButton('Back');
    await pressButton('Increase Water');

    expect(haptics.playedPatterns).toEqual([]);
  });

  it('counts 01:00 for the previous day once the day starts at 03:00', async () => {
    await openSettings({ now: '2027-09-05T01:00Z' });

    await pressButton('Day starts at');
    await selectOption('03:00');
    await waitFor(() =>
      expect(getButton('Day starts at')).toHaveAccessibilityValue({
        text: '03:00',
      }),
    );
    await pressButton('Back');

    expect(screen.getByText('Saturday 4 September')).toBeOnTheScreen();
  });

  it('keeps the stored setting and shows an error when the write fails', async () => {
    const { database } = await openSettings();
    database.failWrite();

    await toggleSwitch('Haptics');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getSwitch('Haptics')).toBeChecked();
  });
});

describe('your data', () => {
  it.each(['Archive', 'Export', 'Import'])(
    'opens the Paywall from %s for a free user',
    async name => {
      await openSettings();

      await pressButton(name);

      expect(await findButton(/^Buy/)).toBeOnTheScreen();
    },
  );

  it.each(['Archive', 'Export', 'Import'])(
    'opens %s for a Pro user',
    async name => {
      await openSettings({ isPro: true });

      await pressButton(name);

      expect(await findHeading(name)).toBeOnTheScreen();
    },
  );

  it('opens Archive for a free user who has archived counters', async () => {
    await openSettings({
      counters: [buildCounter({ archived: true })],
    });

    await pressButton('Archive');

    expect(await findHeading('Archive')).toBeOnTheScreen();
  });
});

describe('support', () => {
  it('opens a feedback mail with the app version', async () => {
    const { device } = await openSettings();

    await pressButton('Send feedback');

    expect(device.openedUrls).toEqual([
      `mailto:${FEEDBACK_ADDRESS}?subject=Fivebar%201.0.0%20feedback`,
    ]);
  });

  it('shows the feedback address on a phone with no mail app', async () => {
    await openSettings({
      device: { shouldFailOpenUrl: true },
    });

    await pressButton('Send feedback');

    expect(await screen.findByText(FEEDBACK_ADDRESS)).toBeOnTheScreen();
  });

  it.each(['Version 1.0.0', 'Everything stays on your phone'])(
    'shows "%s" in About',
    async expectedText => {
      await openSettings();

      await pressButton('About and privacy');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
