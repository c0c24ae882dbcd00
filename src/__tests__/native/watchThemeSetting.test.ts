import { Appearance } from 'react-native';
import { createTestStore } from '../../../test/testStore';
import { watchThemeSetting } from '../../native/watchThemeSetting';
import { updateSettings } from '../../state/settings';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)(
  'maps theme %s to the native colour scheme %s',
  async (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const { store } = await createTestStore({ settings: { theme: 'light' } });
    watchThemeSetting(store);

    await updateSettings(store, { theme });

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
