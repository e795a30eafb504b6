import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const EMPTY = { queue: [], drafts: {} };

const boxOf = (state, senderId) => {
  state[senderId] ??= { queue: [], drafts: {} };
  return state[senderId];
};

const without = (queue, { clientId }) => queue.filter((other) => other.clientId !== clientId);

/** What each account has written and the server has not taken. It outlasts the account's session. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { senderId, conversationId, ...change } }) {
      const { drafts } = boxOf(state, senderId);
      const draft = { ...drafts[conversationId], ...change };
      if (draft.body || draft.photoUrl) drafts[conversationId] = draft;
      else delete drafts[conversationId];
    },
    /** A refused message that is queued again goes to the back. */
    messageQueued(state, { payload: message }) {
      const box = boxOf(state, message.senderId);
      box.queue = [...without(box.queue, message), message];
    },
    messageRefused(state, { payload: { senderId, clientId, refusal } }) {
      const message = boxOf(state, senderId).queue.find((each) => each.clientId === clientId);
      if (message) message.refusal = refusal;
    },
    messageDequeued(state, { payload: message }) {
      const box = boxOf(state, message.senderId);
      box.queue = without(box.queue, message);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      if (payload?.forGood) delete state[payload.userId];
    }),
});

export const { draftChanged, messageQueued, messageRefused, messageDequeued } = outboxSlice.actions;

/** The signed-in account's `{queue, drafts}`, and never another's. */
export const selectOutbox = ({ outbox, session }) => outbox[session.user?.id] ?? EMPTY;
