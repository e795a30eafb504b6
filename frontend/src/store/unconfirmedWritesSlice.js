import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

// How long the server stores the response to an Idempotency-Key.
const KEY_LIFETIME_MS = 2 * 24 * 3600_000;

const isExpired = (write, now) => now - write.startedAt > KEY_LIFETIME_MS;

/** For each subject, the last write whose outcome is unknown: `{key, method, content, startedAt}`. */
export const unconfirmedWritesSlice = createSlice({
  name: 'unconfirmedWrites',
  initialState: {},
  reducers: {
    writeStarted(state, { payload: { subject, ...write } }) {
      for (const [otherSubject, otherWrite] of Object.entries(state)) {
        if (isExpired(otherWrite, write.startedAt)) delete state[otherSubject];
      }
      state[subject] = write;
    },
    writeSettled(state, { payload: subject }) {
      delete state[subject];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({})),
});

export const { writeStarted, writeSettled } = unconfirmedWritesSlice.actions;

export function selectUnconfirmedWrite({ unconfirmedWrites }, subject) {
  const write = unconfirmedWrites[subject];
  return write && !isExpired(write, Date.now()) ? write : undefined;
}
