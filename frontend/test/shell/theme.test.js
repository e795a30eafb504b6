import { Appearance } from 'react-native';
import { press } from '../helpers/gestures';
import { renderApp } from '../helpers/renderApp';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

test('the dark theme also applies to native UI', async () => {
  await renderApp('/account/settings');
  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the system theme removes the native override', async () => {
  await renderApp('/account/settings', { storage: { preferences: { theme: 'dark' } } });
  await press('Same as device', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
