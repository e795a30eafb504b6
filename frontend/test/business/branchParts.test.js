import { createSchedule } from '@askaround/common/schedule';
import { render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform, Share } from 'react-native';
import { BranchActions } from '../../src/components/branch/BranchActions';
import { OpenStatus } from '../../src/components/branch/OpenStatus';
import { PromptsContext } from '../../src/hooks/usePrompts';
import { setLanguage } from '../../src/services/i18n';
import { press, settle } from '../helpers/gestures';
import { EMBER, SABO } from './samples';

const MINUTE_MS = 60_000;
const DAYTIME_BRANCH = { ...SABO, schedule: createSchedule(() => [['08:00', '20:00']]) };

beforeAll(() => setLanguage('en'));

function renderStatusAt(time, branch = DAYTIME_BRANCH) {
  jest.setSystemTime(new Date(time));
  render(<OpenStatus branch={branch} />);
}

function renderActions(branch) {
  const toast = jest.fn();
  render(
    <PromptsContext value={{ toast }}>
      <BranchActions branch={{ ...SABO, ...branch }} business={EMBER} />
    </PromptsContext>,
  );
  return toast;
}

test('the status changes on screen as closing time passes', async () => {
  renderStatusAt('2030-01-06T19:29:30+01:00');
  expect(screen.getByText('Open until 20:00')).toBeVisible();
  await settle(undefined, MINUTE_MS);
  expect(screen.getByText('Closes soon, at 20:00')).toBeVisible();
  await settle(undefined, 30 * MINUTE_MS);
  expect(screen.getByText('Closed, opens Mon 08:00')).toBeVisible();
});

test('the status is current as soon as the app returns from the background', async () => {
  renderStatusAt('2030-01-06T12:00:00+01:00');
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(new Date('2030-01-07T06:00:00+01:00'));
  await settle(() => onAppStateChange('active'), 0);
  expect(screen.getByText('Closed, opens 08:00')).toBeVisible();
});

test('a branch that release 1.0.0 cached shows no status', () => {
  renderStatusAt('2030-01-06T12:00:00Z', { id: 'sabo', hours: 'Daily 8am-6pm' });
  expect(screen.toJSON()).toBeNull();
});

test('Open in Maps links to the platform’s own maps app', async () => {
  Linking.openURL.mockResolvedValue();
  renderActions({ name: 'Sabo (Gate #2)' });
  await press('Open in Maps');
  const label = 'Ember%2C%20Sabo%20Gate%20%232';
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?ll=6.600000,3.350000&q=${label}`,
      android: `geo:6.600000,3.350000?q=6.600000,3.350000(${label})`,
    }),
  );
});

test('Call dials the branch’s number', async () => {
  Linking.openURL.mockResolvedValue();
  renderActions({ phone: '+2340005550001' });
  await press('Call');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+2340005550001');
});

test('a device that can’t call is shown the number', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler for tel:'));
  const toast = renderActions({ phone: '+2340005550001' });
  await press('Call');
  expect(toast).toHaveBeenCalledWith(expect.stringContaining('+2340005550001'));
});

test('a branch with no phone has no Call', async () => {
  renderActions();
  await screen.findByRole('button', { name: 'Share' });
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('Share sends the name, the address and a map link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});
  renderActions({ address: '14 Sabo Road' });
  await press('Share');
  expect(Share.share.mock.lastCall[0].message).toMatch(
    /^Ember, Sabo\n14 Sabo Road\nhttps:.*mlat=6\.6/,
  );
});
