import { createFakeDevice } from '../../../test/fakeDevice';
import { createFormatter } from '../../i18n/formatter';
import { resolveLocale } from '../../i18n/locale';

const DEVICE_TAG = 'fa-IR';

/** Resolves an unavailable tag as Hermes does on Android. */
function emulateAndroidMatcher(name: 'DateTimeFormat' | 'NumberFormat') {
  const Format = Intl[name];
  jest
    .spyOn(Intl, name)
    .mockImplementation(
      (tag, options) =>
        new Format(
          options?.localeMatcher === 'lookup' ? tag : DEVICE_TAG,
          options,
        ),
    );
}

function createDeviceFormatter() {
  const device = createFakeDevice({ localeTags: [DEVICE_TAG] });
  return createFormatter(resolveLocale('system', device));
}

afterEach(() => jest.restoreAllMocks());

describe('on an Android phone whose language the app lacks', () => {
  it('names weekdays in English', () => {
    emulateAndroidMatcher('DateTimeFormat');

    expect(createDeviceFormatter().formatWeekday(1, 'long')).toBe('Monday');
  });

  it('formats amounts with Latin digits', () => {
    emulateAndroidMatcher('NumberFormat');

    expect(createDeviceFormatter().formatAmount(12)).toBe('12');
  });
});
