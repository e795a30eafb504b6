import { API_ERRORS } from '@askaround/backend/src/core/errors/index.js';
import { domains } from '@askaround/backend/src/domains.js';
import accounts from './calls/accounts.js';
import catalogue from './calls/catalogue.js';
import chat from './calls/chat.js';
import credits from './calls/credits.js';
import demand from './calls/demand.js';
import media from './calls/media.js';
import moderation from './calls/moderation.js';
import notifications from './calls/notifications.js';
import orders from './calls/orders.js';
import search from './calls/search.js';
import verification from './calls/verification.js';
import { openMarket } from './market.js';

/** Every route and socket event that the server has, by name. */
export const ACTIONS = Object.fromEntries(
  domains.flatMap(({ routes = [], events = {} }) => [
    ...routes.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
    ...Object.entries(events),
  ]),
);

/** Who may make each call, and a call that they could rightly make in a market (see market.js). */
export const CALLS = {
  ...accounts,
  ...notifications,
  ...media,
  ...credits,
  ...catalogue,
  ...verification,
  ...search,
  ...demand,
  ...orders,
  ...chat,
  ...moderation,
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
    return { status: API_ERRORS[error.code].status, text: JSON.stringify({ error }) };
  }
  const reply = await socket.timeout(30_000).emitWithAck(name, payload);
  socket.close();
  return { status: reply.error?.status ?? 200, text: JSON.stringify(reply) };
}

/** Makes a call of the table, over HTTP or a socket: `{status, text}`. */
export async function makeCall(client, name, { id, memberId, ...input }, headers) {
  const { method, path } = ACTIONS[name];
  if (!method) return emit(client, name, input);

  const address = path.replace(':id', id).replace(':memberId', memberId);
  const asText = ([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)];
  const response = await (method === 'get'
    ? client.send(method, `${address}?${new URLSearchParams(Object.entries(input).map(asText))}`)
    : client.send(method, address, input, headers));
  return { status: response.status, text: await response.text() };
}
