import { screen } from '@testing-library/react-native';
import { press, settle, type } from '../helpers/gestures';
import { createMemorySocket } from '../helpers/memorySocket';
import { setOnline } from '../helpers/network';
import { page, renderApp } from '../helpers/renderApp';

beforeEach(() => setOnline(false));

test('a list that cannot load offline shows the banner and no error', async () => {
  await renderApp('/requests');
  expect(await screen.findByText('Not loaded yet')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.queryByText(/can’t be reached/)).toBeNull();
});

test('it loads by itself when the network returns', async () => {
  const { script } = await renderApp('/requests');
  await screen.findByText('Not loaded yet');
  script['GET /requests'] = jest.fn(() => page([]));
  await settle(() => setOnline(true));
  expect(script['GET /requests']).toHaveBeenCalled();
  expect(screen.queryByText(/Not loaded yet|didn’t load/)).toBeNull();
});

test('a save that fails offline is still shown', async () => {
  await renderApp('/account/profile');
  await type('Name', 'Ada');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a list that loaded before the socket first connected is reloaded', async () => {
  setOnline(true);
  const socket = { ...createMemorySocket(), connect() {} };
  const { callsTo } = await renderApp('/requests', {
    socket,
    replies: { 'GET /requests': page([]) },
  });
  await settle(undefined, 1000);
  const initialCount = callsTo('GET /requests').length;
  await settle(() => socket.receive('connect'));
  expect(callsTo('GET /requests')).toHaveLength(initialCount + 1);
});
