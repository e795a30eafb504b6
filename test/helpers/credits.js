import { randomUUID } from 'node:crypto';

/** Buys a pack from the dev store: 50 credits, unless `given` names another. */
export const topUp = (client, given, headers) =>
  client.post(
    '/credits/topup',
    { packId: 'credits_50', store: 'dev', receipt: randomUUID(), ...given },
    headers,
  );

export const boost = (client, productId, days = 1, headers) =>
  client.post('/credits/spend', { kind: 'boost', productId, days }, headers);

export const getBalance = async (client) => (await client.get('/credits')).balance;

export const sendEvents = (client, productId, ...kinds) =>
  client.post('/product-events', { events: kinds.map((kind) => ({ productId, kind })) });
