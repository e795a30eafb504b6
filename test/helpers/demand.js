import assert from 'node:assert/strict';
import { loadShops, shop } from './catalogue.js';
import { waitUntil } from './waitUntil.js';

let towns = 0;

/** A place out of reach of every other, with ways to open a shop and post a request there. */
export function newTown(api) {
  towns += 1;
  // Multiples of 2.7° on the prime meridian are cell centres, where distances are exact.
  const centre = { lat: (((towns % 40) - 20) * 27) / 10, lng: Math.floor(towns / 40) * 10 };
  return {
    centre,
    /** The owner's client, with its `business`, its `feed` and a way to `offer`. */
    async seller(name, given) {
      const [business] = await loadShops(api, shop(name, { from: centre, ...given }));
      const owner = await api.signIn(business.ownerEmail);
      const businessId = business.id;
      return {
        ...owner,
        business,
        feed: (query) => owner.get('/requests/feed', { businessId, ...query }),
        offer: (request, terms) =>
          owner.post('/offers', { requestId: request.id, businessId, price: 5000, ...terms }),
      };
    },
    ask: (buyer, given) =>
      buyer.post('/requests', { category: 'food', text: 'Party jollof rice', ...centre, ...given }),
  };
}

/** Waits until the matcher has stored its result for a request. */
export const untilScored = ({ db }, request, withinMs) =>
  waitUntil(async () => {
    const { scoredAt } = await db.row('SELECT scored_at FROM requests WHERE id = $1', [request.id]);
    assert.ok(scoredAt, 'the request has not been matched');
    return request;
  }, withinMs);

/** Moves a request's deadline, and with it its offers', into the past. */
export const expire = ({ db }, request) =>
  db.transaction(async ({ rows }) => {
    await rows('UPDATE requests SET expires_at = now() WHERE id = $1', [request.id]);
    await rows('UPDATE offers SET valid_until = now() WHERE request_id = $1', [request.id]);
  });
