import { screen } from '@testing-library/react-native';
import { renderAsOwner, RICE, SABO } from '../business/samples';
import { demand, NOW, request } from '../demand/samples';
import { settle } from '../helpers/gestures';
import { page } from '../helpers/renderApp';
import { createOrder } from '../orders/fixtures';

beforeEach(() => jest.setSystemTime(NOW));

const LEDGER_LINE = { kind: 'boost', amount: -10, createdAt: NOW.toISOString() };

describe.each([
  ['/selling', 'GET /businesses/ember/products', (title) => ({ ...RICE, title })],
  ['/selling/ember/branches', 'GET /businesses/ember/branches', (name) => ({ ...SABO, name })],
  ['/orders', 'GET /orders', (title) => ({ ...createOrder(['me', 'Chioma']), title })],
  ['/demand', 'GET /requests/feed', (text) => demand({ text })],
  ['/requests', 'GET /requests', (text) => request({ text })],
  ['/saved', 'GET /saved', (title) => ({ ...RICE, title, business: {}, distanceM: null })],
  ['/wallet', 'GET /credits', (title) => ({ ...LEDGER_LINE, title })],
  [
    '/account/notifications',
    'GET /notifications',
    (title) => ({ title, createdAt: NOW.toISOString() }),
  ],
])('the list at %s', (path, endpoint, createItem) => {
  const createPage = (...texts) => page(texts.map((text, id) => ({ ...createItem(text), id })));

  test('does not re-render an unchanged row when it reloads', async () => {
    const { socket, script } = await renderAsOwner(path, { [endpoint]: createPage('Yam', 'Egg') });
    const { props: propsBeforeReload } = await screen.findByText('Yam');

    script[endpoint] = createPage('Yam', 'Eggs');
    await settle(() => socket.receive('stale', { tags: ['List'] }));
    await screen.findByText('Eggs');
    expect(screen.getByText('Yam').props).toBe(propsBeforeReload);
  });
});
