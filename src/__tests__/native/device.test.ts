import { nativeModules } from '../../../test/nativeModules';
import { AppState, I18nManager, Linking } from 'react-native';
import { nativeDevice } from '../../native/device';

it('reads the version of the installed app', () => {
  expect(nativeDevice.getAppVersion()).toBe('1.2.3');
});

it('lists the locale tags in order of preference', () => {
  nativeModules.RNLocalize.getLocales.mockReturnValue([
    { languageTag: 'de-AT' },
    { languageTag: 'zh-Hans-CN' },
  ]);

  expect(nativeDevice.getLocaleTags()).toEqual(['de-AT', 'zh-Hans-CN']);
});

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both RTL flags for direction %s', (direction, expected) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  nativeDevice.setLayoutDirection(direction);

  expect(allowRTL).toHaveBeenLastCalledWith(expected);
  expect(forceRTL).toHaveBeenLastCalledWith(expected);
});

it.each([
  [true, 'activate'],
  [false, 'deactivate'],
] as const)('maps setKeepAwake(%s) to %s', (isEnabled, methodName) => {
  nativeDevice.setKeepAwake(isEnabled);

  expect(
    nativeModules.ReactNativeKCKeepAwake[methodName],
  ).toHaveBeenCalledTimes(1);
});

it('rejects when no app handles the URL', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValue(new Error('No Activity found'));

  await expect(nativeDevice.openUrl('mailto:')).rejects.toThrow(
    'No Activity found',
  );
});

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)(
  'maps app state %s to a foreground event count of %i',
  (state, eventCount) => {
    const handler = jest.fn();
    nativeDevice.onForeground(handler);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock
      .lastCall!;

    emitChange(state);

    expect(handler).toHaveBeenCalledTimes(eventCount);
  },
);
