import { OFFER_STATUSES, offerSchema, requestSchema } from '@askaround/common/schemas/demand';
import { category, choice, id, mediaUrl, paging, text } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { describePhoto } from './ai.js';
import { readAsBusiness } from './businessView.js';
import { listOwnRequests, readOwnRequest } from './buyerView.js';
import { readFeed } from './feed.js';
import { listOfferableProducts } from './offerable.js';
import { listBusinessOffers, readOffer } from './offerRows.js';
import { makeOffer, withdrawOffer } from './offers.js';
import { countBusinessesInReach } from './reach.js';
import { endOwnRequest, postRequest, reopenRequest } from './requests.js';
import { countUnreadRequests, markFeedRead } from './unread.js';

export const routes = [
  // Words and a category for one of the caller's request photos.
  {
    method: 'post',
    path: '/photo-description',
    body: z.object({ photoUrl: mediaUrl }),
    rate: 'too_many_descriptions',
    prepare: (ctx) => describePhoto(ctx, ctx.body.photoUrl),
    handle: (ctx) => ctx.prepared,
  },
  // Posts a request. It is in feeds at once, and is matched in the background.
  {
    method: 'post',
    path: '/requests',
    body: requestSchema,
    rate: 'too_many_requests',
    handle: (ctx) => postRequest(ctx, ctx.body),
  },
  // The caller's own requests.
  {
    method: 'get',
    path: '/requests',
    query: z.object(paging),
    handle: (ctx) => listOwnRequests(ctx, ctx.query),
  },
  // How many businesses a request would reach.
  {
    method: 'get',
    path: '/requests/reach',
    query: requestSchema.pick({ category: true, lat: true, lng: true, radiusKm: true }),
    rate: 'too_many_searches',
    handle: async (ctx) => ({ reachCount: await countBusinessesInReach(ctx, ctx.query) }),
  },
  // A business's demand, for its owner.
  {
    method: 'get',
    path: '/requests/feed',
    query: z.object({ businessId: id, ...paging }),
    handle: (ctx) => readFeed(ctx, ctx.query),
  },
  // How many matches have come since the owner last looked at the feed.
  {
    method: 'get',
    path: '/requests/feed/unread',
    query: z.object({ businessId: id }),
    handle: (ctx) => countUnreadRequests(ctx, ctx.query.businessId),
  },
  // Clears that count.
  {
    method: 'post',
    path: '/requests/feed/read',
    body: z.object({ businessId: id }),
    handle: (ctx) => markFeedRead(ctx, ctx.body.businessId),
  },
  // The buyer gets every offer. A business gets its own, and a distance in place of the position.
  {
    method: 'get',
    path: '/requests/:id',
    query: z.object({ businessId: id.optional() }),
    handle: async (ctx) =>
      (await readOwnRequest(ctx, ctx.params.id)) ??
      readAsBusiness(ctx, ctx.params.id, ctx.query.businessId),
  },
  // The buyer has what they needed.
  {
    method: 'post',
    path: '/requests/:id/close',
    handle: (ctx) => endOwnRequest(ctx, ctx.params.id, 'closed'),
  },
  // The buyer no longer needs it.
  {
    method: 'post',
    path: '/requests/:id/cancel',
    handle: (ctx) => endOwnRequest(ctx, ctx.params.id, 'cancelled'),
  },
  // Opens a matched request again after its order was cancelled.
  {
    method: 'post',
    path: '/requests/:id/reopen',
    rate: 'too_many_requests',
    handle: (ctx) => reopenRequest(ctx, ctx.params.id),
  },
  // A business's offers, for its owner.
  {
    method: 'get',
    path: '/offers',
    query: z.object({ businessId: id, status: choice(OFFER_STATUSES).optional(), ...paging }),
    handle: (ctx) => listBusinessOffers(ctx, ctx.query),
  },
  // Answers a request in the business's feed. Validity is cut to the request's own.
  { method: 'post', path: '/offers', body: offerSchema, handle: (ctx) => makeOffer(ctx, ctx.body) },
  // The products that an owner can link to an offer.
  {
    method: 'get',
    path: '/offers/products',
    query: z.object({ businessId: id, category, q: text(0, 80).default(''), ...paging }),
    handle: (ctx) => listOfferableProducts(ctx, ctx.query),
  },
  // One offer, for its buyer or its business.
  { method: 'get', path: '/offers/:id', handle: (ctx) => readOffer(ctx, ctx.params.id) },
  // Takes back an offer that has not been accepted.
  {
    method: 'post',
    path: '/offers/:id/withdraw',
    handle: (ctx) => withdrawOffer(ctx, ctx.params.id),
  },
];
