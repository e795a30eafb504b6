import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { askFor, offerOn, showCode } from '@askaround/test/helpers/orders.js';
import { createOrderInTransit, createParties } from './fixtures.js';

const api = await startTestApi();
after(api.close);
const parties = await createParties(api);
const { seller, owner, buyer, courier } = parties;

// Each returns `[client, path, body]` for a write that would be rejected if it ran twice.
const WRITES = {
  cancellation: ({ id }) => [owner, `/orders/${id}/cancel`],
  'take-back': ({ id }) => [owner, `/orders/${id}/take-back`],
  scan: async (order) => [
    buyer,
    '/handoffs/scan',
    { orderId: order.id, token: await showCode(order, courier) },
  ],
  async acceptance() {
    const offer = await offerOn(await askFor(buyer), seller);
    return [buyer, `/offers/${offer.id}/accept`];
  },
};

for (const [name, prepareWrite] of Object.entries(WRITES)) {
  test(`a retried ${name} gets the response that was lost`, async () => {
    const [client, path, body] = await prepareWrite(await createOrderInTransit(parties));
    const headers = { 'Idempotency-Key': randomUUID() };
    const lostResponse = await client.post(path, body, headers);
    assert.deepEqual(await client.post(path, body, headers), lostResponse);
  });
}
