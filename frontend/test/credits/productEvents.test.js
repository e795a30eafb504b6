import { screen } from '@testing-library/react-native';
import { flushProductEvents, queueProductEvent } from '../../src/services/productEvents';
import { settle } from '../helpers/gestures';
import { refuse, renderApp } from '../helpers/renderApp';

const EVENTS = 'POST /product-events';
const IMPRESSION = { productId: 'tray', kind: 'impression' };
const OPEN = { productId: 'tray', kind: 'open' };

const waitForFlush = () => settle(undefined, 5000);

async function startWithEvents(events, reply) {
  const app = await renderApp('/wallet', { replies: { [EVENTS]: reply } });
  await screen.findByText('History');
  events.forEach(queueProductEvent);
  return { ...app, getBatches: () => app.callsTo(EVENTS).map(({ body }) => body.events) };
}

test('events go out once, together and without duplicates', async () => {
  const { getBatches } = await startWithEvents([IMPRESSION, OPEN, IMPRESSION], {});
  await waitForFlush();
  await waitForFlush();
  expect(getBatches()).toEqual([[IMPRESSION, OPEN]]);
});

test('a batch that could not be delivered is sent again', async () => {
  const { script, getBatches } = await startWithEvents([OPEN]);
  await waitForFlush();
  script[EVENTS] = {};
  await waitForFlush();
  await waitForFlush();
  expect(getBatches()).toEqual([[OPEN], [OPEN]]);
});

test('a backlog is split at the API’s limit', async () => {
  const backlog = Array.from({ length: 230 }, (_, productId) => ({ ...IMPRESSION, productId }));
  const { getBatches } = await startWithEvents(backlog, {});
  await waitForFlush();
  await waitForFlush();
  expect(getBatches().map((batch) => batch.length)).toEqual([200, 30]);
});

test('unsent events are dropped at sign-out', async () => {
  const { script, socket } = await startWithEvents([OPEN]);
  script['GET /me'] = refuse(401, { code: 'signed_out' });
  await settle(() => socket.receive('stale', { tags: ['Me'] }));
  expect(screen.queryByText('History')).toBeNull();

  const dispatch = jest.fn();
  await flushProductEvents(dispatch);
  expect(dispatch).not.toHaveBeenCalled();
});
