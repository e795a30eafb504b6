import { randomUUID } from 'node:crypto';
import { REFUSALS } from '@askaround/backend/src/core/refusals/index.js';
import { domains } from '@askaround/backend/src/domains.js';
import { ORIGIN } from './catalogue.js';
import { openMarket } from './market.js';

/** Every route and socket event that the server has, by name. */
export const ACTIONS = Object.fromEntries(
  domains.flatMap(({ routes = [], events = {} }) => [
    ...routes.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
    ...Object.entries(events),
  ]),
);

const idIn = (url) => url.split('/').at(-1);

// `sample(market)` gives the call's input, with the ids of its path under their names.
const rule =
  (access, actor) =>
  (sample = () => ({})) => ({ access, actor, sample });
const anyone = rule('anyone', 'buyer');
const signedIn = rule('signed in', 'buyer');
const [buyer, owner, courier, reviewer] = ['buyer', 'owner', 'courier', 'reviewer'].map((actor) =>
  rule('concerned', actor),
);

const the = (thing, input) => (market) => ({
  id: (market[thing] ?? market.seller[thing]).id,
  ...input,
});
const forBusiness = ({ seller }) => ({ businessId: seller.id });

/** Who may make each call, and a call that they could rightly make in a market (see market.js). */
export const CALLS = {
  'GET /health': anyone(),
  'POST /auth/email-code': anyone(() => ({ email: 'new@example.test' })),
  'POST /auth/verify': anyone(() => ({ email: 'nobody@example.test', code: '123456' })),
  'POST /auth/nonce': anyone(),
  'POST /auth/social': anyone(() => ({ provider: 'google', idToken: 'a.b.c' })),
  'POST /auth/sign-out': signedIn(),
  'GET /me': signedIn(),
  'PATCH /me': signedIn(() => ({ name: 'Ada' })),
  'DELETE /me': rule('signed in', 'reviewer')(),
  'POST /me/referral': rule(
    'signed in',
    'reviewer',
  )(({ owner: { user } }) => ({ code: user.referralCode })),
  'GET /me/memberships': signedIn(),

  'POST /media': signedIn(() => ({ purpose: 'chat' })),
  'GET /media/:id': reviewer(({ docUrls }) => ({ id: idIn(docUrls[0]) })),
  'GET /media/:id/link': owner(({ message }) => ({ id: idIn(message.photoUrl) })),

  'GET /credits': signedIn(),
  'GET /credits/packs': signedIn(),
  'POST /credits/topup': signedIn(() => ({
    packId: 'credits_50',
    store: 'dev',
    receipt: randomUUID(),
  })),
  'POST /credits/spend': owner(({ seller }) => ({
    kind: 'boost',
    productId: seller.product.id,
    days: 1,
  })),

  'GET /businesses': signedIn(),
  'POST /businesses': signedIn(() => ({ name: 'Stall', categories: ['food'] })),
  'GET /businesses/:id': signedIn(the('seller', ORIGIN)),
  'PATCH /businesses/:id': owner(the('seller', { name: 'Renamed' })),
  'GET /businesses/:id/branches': signedIn(the('seller', ORIGIN)),
  'GET /businesses/:id/branch-ids': owner(the('seller')),
  'POST /businesses/:id/branches': owner(the('seller', { name: 'Second', ...ORIGIN })),
  'GET /branches/:id': signedIn(the('branch')),
  'PATCH /branches/:id': owner(the('branch', { name: 'Moved', ...ORIGIN })),
  'GET /branches/:id/removal': owner(the('branch')),
  'DELETE /branches/:id': owner(the('branch')),
  'GET /businesses/:id/products': owner(the('seller')),
  'POST /businesses/:id/products': owner(
    the('seller', { title: 'Soup', category: 'food', price: 100 }),
  ),
  'GET /products/:id': signedIn(the('product', ORIGIN)),
  'PATCH /products/:id': owner(the('product', { price: 1 })),
  'DELETE /products/:id': owner(the('product')),
  'GET /products/:id/boost-preview': owner(the('product')),

  'POST /businesses/:id/verification': owner(({ seller, docUrls }) => ({ id: seller.id, docUrls })),
  'GET /verifications': reviewer(),
  'GET /verifications/:id': reviewer(the('application')),
  'POST /verifications/:id/decision': reviewer(the('application', { approve: true })),

  'GET /search': signedIn(() => ({ ...ORIGIN, q: 'jollof' })),
  'GET /flow': signedIn(() => ORIGIN),
  'GET /saved': signedIn(),
  'GET /saved/:id': signedIn(the('product')),
  'PUT /saved/:id': signedIn(the('product')),
  'DELETE /saved/:id': signedIn(the('product')),

  'POST /photo-description': buyer(({ photoUrl }) => ({ photoUrl })),
  'POST /requests': signedIn(() => ({ ...ORIGIN, category: 'swap', text: 'A bicycle for a desk' })),
  'GET /requests': signedIn(),
  'GET /requests/feed': owner(forBusiness),
  'GET /requests/feed/unread': owner(forBusiness),
  'POST /requests/feed/read': owner(forBusiness),
  'GET /requests/:id': buyer(the('request')),
  'POST /requests/:id/close': buyer(the('request')),
  'POST /requests/:id/cancel': buyer(the('request')),
  'POST /offers': owner(({ seller, request }) => ({
    businessId: seller.id,
    requestId: request.id,
    price: 1,
  })),
  'GET /offers/products': owner(({ seller }) => ({ businessId: seller.id, category: 'food' })),
  'GET /offers/:id': buyer(the('offer')),
  'POST /offers/:id/withdraw': owner(the('offer')),
  'POST /offers/:id/accept': buyer(the('offer')),
  'GET /offers/:id/order': buyer(the('acceptedOffer')),

  'POST /orders': signedIn(({ seller: { product, branch } }) => ({
    productId: product.id,
    branchId: branch.id,
    quantity: 1,
    unitPrice: product.price,
  })),
  'GET /orders': owner(forBusiness),
  'GET /orders/:id': buyer(the('order')),
  'POST /orders/:id/cancel': buyer(the('order')),
  'PUT /orders/:id/couriers': owner(the('order', { userIds: [] })),
  'POST /orders/:id/code': owner(the('order')),
  'POST /handoffs/scan': buyer(({ order, token }) => ({ orderId: order.id, token })),
  'POST /businesses/:id/members': owner(the('seller', { email: 'rider@example.test' })),
  'GET /businesses/:id/members': owner(the('seller')),
  'POST /businesses/:id/members/accept': courier(the('seller')),
  'DELETE /businesses/:id/members/:memberId': owner(({ seller, courier: { memberPath } }) => ({
    id: seller.id,
    memberId: idIn(memberPath),
  })),

  'POST /conversations': owner(({ order }) => ({ orderId: order.id })),
  'GET /conversations': signedIn(),
  'GET /conversations/unread': signedIn(),
  'GET /conversations/:id': buyer(the('conversation')),
  'GET /conversations/:id/messages': buyer(the('conversation')),
  'PUT /conversations/:id/block': buyer(the('conversation')),
  'DELETE /conversations/:id/block': buyer(the('conversation')),
  'message:send': buyer(({ conversation }) => ({
    conversationId: conversation.id,
    clientId: randomUUID(),
    body: 'Hello',
  })),
  'message:read': owner(({ message }) => ({
    conversationId: message.conversationId,
    messageId: message.id,
  })),
  'message:react': owner(({ message }) => ({ messageId: message.id, emoji: '👍' })),
};

/** Gives each write a market of its own to change. Reads share one. */
export function marketsOn(api) {
  let shared;
  return (name) => (name.startsWith('GET') ? (shared ??= openMarket(api)) : openMarket(api));
}

async function emit(client, name, payload) {
  let socket;
  try {
    socket = await client.connect();
  } catch ({ data: error }) {
    return { status: REFUSALS[error.code].status, text: JSON.stringify({ error }) };
  }
  const reply = await socket.timeout(30_000).emitWithAck(name, payload);
  socket.close();
  return { status: reply.error?.status ?? 200, text: JSON.stringify(reply) };
}

/** Makes a call of the table, over HTTP or a socket: `{status, text}`. */
export async function makeCall(client, name, { id, memberId, ...input }) {
  const { method, path } = ACTIONS[name];
  if (!method) return emit(client, name, input);

  const address = path.replace(':id', id).replace(':memberId', memberId);
  const asText = ([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)];
  const response = await (method === 'get'
    ? client.send(method, `${address}?${new URLSearchParams(Object.entries(input).map(asText))}`)
    : client.send(method, address, input));
  return { status: response.status, text: await response.text() };
}
