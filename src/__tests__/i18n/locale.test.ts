import { createFakeDevice } from '../../../test/fakeDevice';
import { resolveLocale } from '../../i18n/locale';

function resolveOnDevice(
  setting: string,
  localeTags: string[],
  is24HourClock = true,
) {
  return resolveLocale(
    setting,
    createFakeDevice({ localeTags, is24HourClock }),
  );
}

describe('resolveLocale', () => {
  it('follows the first supported language of the phone', () => {
    const locale = resolveOnDevice('system', ['nl-NL', 'de-AT', 'en-US']);

    expect(locale).toMatchObject({ language: 'de', tag: 'de-AT' });
  });

  it('falls back to English with the region and clock of the phone', () => {
    const locale = resolveOnDevice('system', ['ko-KR'], false);

    expect(locale).toMatchObject({
      language: 'en',
      tag: 'en-KR',
      uses24HourClock: false,
    });
  });

  it('falls back to English when the phone lists no locale', () => {
    expect(resolveOnDevice('system', []).tag).toBe('en-GB');
  });

  it.each(['tlh', '', 'constructor'])(
    'treats the unknown setting "%s" as system',
    setting => {
      expect(resolveOnDevice(setting, ['fr-CA']).tag).toBe('fr-CA');
    },
  );

  it('uses the region and clock of the phone for a language that it lists', () => {
    const locale = resolveOnDevice('en', ['de-DE', 'en-US'], false);

    expect(locale).toMatchObject({ tag: 'en-US', uses24HourClock: false });
  });

  it('uses the default region and clock of a language that the phone does not list', () => {
    const locale = resolveOnDevice('de', ['en-US'], false);

    expect(locale).toMatchObject({
      tag: 'de-DE',
      uses24HourClock: true,
      firstWeekday: 1,
    });
  });

  it.each([
    ['pt-PT', 'pt-BR', 'pt-PT'],
    ['zh-CN', 'zh-Hans', 'zh-Hans-CN'],
    ['zh-Hans-SG', 'zh-Hans', 'zh-Hans-SG'],
    ['es-419', 'es', 'es-419'],
    ['it', 'it', 'it-IT'],
  ])(
    'maps the phone tag %s to language %s and tag %s',
    (deviceTag, language, tag) => {
      expect(resolveOnDevice('system', [deviceTag])).toMatchObject({
        language,
        tag,
      });
    },
  );

  it.each([
    ['en-GB', 1],
    ['en-US', 7],
    ['pt-BR', 7],
    ['ar-EG', 6],
    ['dv-MV', 5],
  ])('starts the week of %s on weekday %i', (tag, firstWeekday) => {
    expect(resolveOnDevice('system', [tag]).firstWeekday).toBe(firstWeekday);
  });

  it('lays out Arabic from right to left', () => {
    expect(resolveOnDevice('ar', ['en-GB']).direction).toBe('rtl');
  });

  it('lays out the English fallback from left to right on a Hebrew phone', () => {
    expect(resolveOnDevice('system', ['he-IL']).direction).toBe('ltr');
  });
});
