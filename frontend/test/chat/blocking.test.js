import { screen } from '@testing-library/react-native';
import { press } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';
import { CONVERSATION, HISTORY, openThread } from './fixtures';

const BLOCK = 'PUT /conversations/c1/block';

const openOwnerThread = (fields) =>
  openThread({
    replies: {
      'GET /conversations/c1': {
        ...CONVERSATION,
        side: 'business',
        placedOrderCount: 12,
        ...fields,
      },
      [BLOCK]: CONVERSATION,
    },
  });

test('Block asks first, and says that it ends live offers', async () => {
  const { callsTo } = await openThread({ replies: { [BLOCK]: CONVERSATION } });
  await press('Chat options');
  await press(/Block$/);
  expect(screen.getByText(/ends any live offers/)).toBeVisible();
  expect(callsTo(BLOCK)).toHaveLength(0);
  await press('Block');
  expect(callsTo(BLOCK)).toHaveLength(1);
});

test('an owner blocks a buyer and cancels their placed orders in one step', async () => {
  const { callsTo } = await openOwnerThread();
  await press('Chat options');
  await press(/Block$/);
  await press('Block and cancel their 12 placed orders');
  expect(callsTo(BLOCK)[0].body).toEqual({ cancelOrders: true });
});

test('an owner cancels the placed orders of a buyer who is already blocked', async () => {
  const { callsTo } = await openOwnerThread({ blocked: true, blockedByMe: true });
  await press('Cancel their 12 placed orders');
  await press('Yes, cancel');
  expect(callsTo(BLOCK)[0].body).toEqual({ cancelOrders: true });
});

test('a block is lifted from the blocked list', async () => {
  const blocks = [{ id: 'block1', name: 'Ember Kitchen', createdAt: null }];
  await renderApp('/account/blocked', {
    replies: {
      'GET /me/blocks': () => page([...blocks]),
      'DELETE /me/blocks/block1': () => blocks.pop(),
    },
  });
  await press('Unblock Ember Kitchen');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
});

test('a chat that staff closed says so, and still offers Block', async () => {
  await renderApp('/chat/c1', {
    replies: {
      'GET /conversations/c1': { ...CONVERSATION, hiddenByStaff: true },
      [HISTORY]: refuse(403, { code: 'conversation_closed', message: 'Closed by staff.' }),
    },
  });
  expect(await screen.findByText('Closed by staff.')).toBeVisible();
  await press('Chat options');
  expect(screen.getByText('Block')).toBeVisible();
});
