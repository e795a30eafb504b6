import { randomUUID } from 'node:crypto';

/** Emits an event and returns its acknowledgement. Throws an API error, as HTTP calls do. */
export async function emitWithAck(socket, event, payload) {
  const reply = await socket.timeout(30_000).emitWithAck(event, payload);
  if (reply.error) throw Object.assign(new Error(reply.error.message), reply.error);
  return reply;
}

/** Connects a signed-in client and adds what it can do in one thread, and what it has `heard`. */
export async function joinThread(client, conversationId) {
  const socket = await client.connect();
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const path = `/conversations/${conversationId}`;
  return {
    ...client,
    socket,
    heard: (event) => events.filter(({ name }) => name === event).map(({ payload }) => payload),
    async say(body, more) {
      const draft = { conversationId, body, clientId: randomUUID(), ...more };
      return (await emitWithAck(socket, 'message:send', draft)).message;
    },
    read: ({ id }) => emitWithAck(socket, 'message:read', { conversationId, messageId: id }),
    react: ({ id }, emoji) => emitWithAck(socket, 'message:react', { messageId: id, emoji }),
    thread: () => client.get(path),
    history: (query) => client.get(`${path}/messages`, query),
    block: () => client.put(`${path}/block`),
    unblock: () => client.delete(`${path}/block`),
  };
}

/** Gives `owner` a new business, and connects both people to the buyer's thread with it. */
export async function startThread(buyer, owner, name = 'Ember Kitchen') {
  const business = await owner.post('/businesses', { name, categories: ['food'], description: '' });
  const { id } = await buyer.post('/conversations', { businessId: business.id });
  return { id, business, buyer: await joinThread(buyer, id), owner: await joinThread(owner, id) };
}

/** Follows `nextCursor` to the end of a list. */
export async function readAll(readPage, query) {
  const { items, nextCursor: cursor } = await readPage(query);
  return cursor ? [...items, ...(await readAll(readPage, { ...query, cursor }))] : items;
}
