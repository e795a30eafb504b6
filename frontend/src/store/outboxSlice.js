import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const EMPTY_OUTBOX = { queue: [], drafts: {} };

function getOutbox(state, senderId) {
  state[senderId] ??= { queue: [], drafts: {} };
  return state[senderId];
}

const omitMessage = (queue, { clientId }) => queue.filter((other) => other.clientId !== clientId);

/**
 * Each account's drafts and unsent messages, which outlast its session. In both, `photoId` is a
 * photo stored on the device (see services/outboxPhotos.js) and `photoUrl` is an uploaded one.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { senderId, conversationId, ...changes } }) {
      const { drafts } = getOutbox(state, senderId);
      const draft = { ...drafts[conversationId], ...changes };
      if (Object.values(draft).some(Boolean)) drafts[conversationId] = draft;
      else delete drafts[conversationId];
    },
    /** A rejected message that is queued again moves to the end. */
    messageQueued(state, { payload: message }) {
      const outbox = getOutbox(state, message.senderId);
      outbox.queue = [...omitMessage(outbox.queue, message), message];
    },
    /** `changes` is `{photoUrl}` after an upload, or `{refusal}`, the message of a final error. */
    queuedMessageUpdated(state, { payload: { message, changes } }) {
      const queue = state[message.senderId]?.queue ?? [];
      const queued = queue.find(({ clientId }) => clientId === message.clientId);
      if (queued) Object.assign(queued, changes);
    },
    messageDequeued(state, { payload: message }) {
      const outbox = getOutbox(state, message.senderId);
      outbox.queue = omitMessage(outbox.queue, message);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      if (payload?.forGood) delete state[payload.userId];
    }),
});

export const { draftChanged, messageQueued, queuedMessageUpdated, messageDequeued } =
  outboxSlice.actions;

/** The signed-in account's `{queue, drafts}`. */
export const selectOutbox = ({ outbox, session }) => outbox[session.user?.id] ?? EMPTY_OUTBOX;
