import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press } from '../helpers/gestures';
import { renderApp } from '../helpers/renderApp';

const operator = {
  privacyUrl: 'https://example.test/privacy',
  termsUrl: 'https://example.test/terms',
  supportEmail: 'help@example.test',
};

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test.each([
  ['/sign-in', { session: { token: null, user: null } }],
  ['/account/settings', {}],
])('%s opens the privacy policy, terms and support address', async (path, storage) => {
  await renderApp(path, { operator, storage });
  for (const name of [/Privacy policy/, /Terms of use/, /Contact support/])
    await press(name, 'link');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    operator.privacyUrl,
    operator.termsUrl,
    'mailto:help@example.test',
  ]);
});

test('a link that is not configured is not shown', async () => {
  await renderApp('/account/settings', { operator: { termsUrl: operator.termsUrl } });
  expect(await screen.findByText('Terms of use')).toBeOnTheScreen();
  expect(screen.queryByText('Privacy policy')).toBeNull();
});

test('a phone with no mail app is told the support address', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await renderApp('/account/settings', { operator });
  await press(/Contact support/, 'link');
  expect(await screen.findByText(/could not open help@example.test/)).toBeOnTheScreen();
});
