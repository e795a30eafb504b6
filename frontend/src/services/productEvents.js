import { EVENTS_PER_BATCH } from '@askaround/common/credits';
import { api } from './api';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    sendProductEvents: build.mutation({
      query: (events) => ({
        method: 'post',
        url: '/product-events',
        body: { events },
        isRepeatable: true,
      }),
    }),
  }),
});

// Outside the store, so that scrolling dispatches nothing. Never written to disk.
const pendingEvents = new Map();

export function queueProductEvent(productEvent) {
  pendingEvents.set(`${productEvent.kind}:${productEvent.productId}`, productEvent);
}

export const clearProductEvents = () => pendingEvents.clear();

/** Sends one batch. The server counts a person once a day, so a resent batch counts nothing twice. */
export async function flushProductEvents(dispatch) {
  const batch = [...pendingEvents].slice(0, EVENTS_PER_BATCH);
  if (batch.length === 0) return;
  const events = batch.map(([, productEvent]) => productEvent);
  const { error } = await dispatch(endpoints.sendProductEvents.initiate(events, { track: false }));
  if (error?.canRetry) return;
  for (const [key] of batch) pendingEvents.delete(key);
}
