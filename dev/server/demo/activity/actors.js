import { randomUUID } from 'node:crypto';
import { startSession } from '@askaround/backend/src/accounts/sessions.js';
import { findOrCreateUser } from '@askaround/backend/src/accounts/users.js';
import { events } from '@askaround/backend/src/chat/index.js';
import { executeAction } from '@askaround/backend/src/core/actions.js';

/** Someone who uses the running API. No code is mailed, so their hourly allowance is untouched. */
export async function actAs({ url, ...services }, email) {
  const { token, user } = await startSession(services, await findOrCreateUser(services.db, email));

  async function send(method, path, body) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(url + path, { method, headers, body });
    if (response.ok) return response.json();
    throw new Error(`The demo's ${method} ${path} was refused: ${await response.text()}`);
  }
  const emit = (event, body) =>
    executeAction(events[event], services, { user, language: 'en', body });
  const json = (body = {}) => new Blob([JSON.stringify(body)], { type: 'application/json' });

  return {
    ...user,
    post: (path, body) => send('POST', path, json(body)),
    put: (path, body) => send('PUT', path, json(body)),
    patch: (path, body) => send('PATCH', path, json(body)),
    async upload(purpose, bytes) {
      const form = new FormData();
      form.set('purpose', purpose);
      form.set('file', new Blob([bytes]));
      return (await send('POST', '/media', form)).url;
    },
    say: (conversation, body) =>
      emit('message:send', { conversationId: conversation.id, clientId: randomUUID(), body }),
    read: ({ message }) =>
      emit('message:read', { conversationId: message.conversationId, messageId: message.id }),
  };
}

/** A demo business by name, with its `owner` to act as and a way to find an `item` by title. */
export async function sellerNamed(api, market, name) {
  const business = market.find((line) => line.name === name);
  return {
    ...business,
    owner: await actAs(api, business.ownerEmail),
    item: (title) => business.products.find((product) => product.title === title),
  };
}
