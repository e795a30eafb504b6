import { EXTRAS } from '@askaround/common/schemas/demand';
import { z } from 'zod';
import { readCursor, toPage } from '../core/paging.js';
import { validate } from '../core/actions.js';
import { ApiError } from '../core/apiError.js';
import { payReferral } from '../credits/referrals.js';
import { requireOwnUploads } from '../media/uploads.js';
import { queueMatching } from './matching/jobs.js';
import { listOffers } from './offerRows.js';
import { announceChange } from './reach.js';
import { endRequest } from './settle.js';
import { IS_LIVE, IS_OPEN, lockOwnOpenRequest, REQUEST_FIELDS } from './states.js';

const OWN_FIELDS = `${REQUEST_FIELDS}, buyer_id, lat, lng, radius_km,
  (SELECT count(*) FROM offers WHERE request_id = requests.id AND ${IS_LIVE}) AS offer_count`;

const toThreeDecimals = (degrees) => Math.round(degrees * 1000) / 1000;

async function checkExtras({ db, language }, { category, extras }) {
  if (!EXTRAS[category] || Object.keys(extras ?? {}).length === 0) return {};
  const checked = validate(z.object({ extras: EXTRAS[category] }), { extras }, language).extras;
  if (checked.checkIn) {
    // The buyer's today may still be the database's yesterday.
    const { earliest } = await db.row(`SELECT to_char(current_date - 1, 'YYYY-MM-DD') AS earliest`);
    if (checked.checkIn < earliest)
      throw new ApiError('date_passed', {}, { field: 'extras.checkIn' });
  }
  return checked;
}

export async function postRequest(ctx, given) {
  const { db, user, settings } = ctx;
  const extras = await checkExtras(ctx, given);
  await requireOwnUploads(ctx, given.photos, 'request', 'photos');
  await payReferral(ctx);
  const request = await db.row(
    `INSERT INTO requests (buyer_id, category, text, lat, lng, radius_km, expires_at, budget,
                           currency, photos, extras)
     VALUES ($1, $2, $3, $4, $5, $6, now() + $7 * interval '24 hours', $8, $9, $10, $11)
     RETURNING ${OWN_FIELDS}`,
    [
      user.id,
      given.category,
      given.text,
      toThreeDecimals(given.lat),
      toThreeDecimals(given.lng),
      given.radiusKm,
      given.expiryDays,
      given.budget,
      settings.CURRENCY,
      [...new Set(given.photos)],
      extras,
    ],
  );
  await queueMatching(db, request);
  await announceChange(ctx, request);
  return { ...request, offers: [] };
}

/** One of the caller's requests with its offers, or nothing. */
export async function readOwnRequest(ctx, requestId) {
  const request = await ctx.db.row(
    `SELECT ${OWN_FIELDS} FROM requests WHERE id = $1 AND buyer_id = $2`,
    [requestId, ctx.user.id],
  );
  return request && { ...request, offers: await listOffers(ctx, requestId) };
}

/** Open requests first, and the newest first within each part. */
export async function listOwnRequests({ db, user }, { limit, cursor }) {
  const [wasOpen, lastSeq] = readCursor(cursor, z.tuple([z.boolean(), z.int()])) ?? [];
  const rows = await db.rows(
    `SELECT ${OWN_FIELDS}, seq, ${IS_OPEN} AS is_open FROM requests
     WHERE buyer_id = $1 AND ($2::boolean IS NULL OR (${IS_OPEN}, seq) < ($2, $3))
     ORDER BY is_open DESC, seq DESC LIMIT $4`,
    [user.id, wasOpen, lastSeq, limit + 1],
  );
  return toPage(
    rows,
    limit,
    ({ isOpen, seq }) => [isOpen, seq],
    ({ isOpen, seq, ...request }) => request,
  );
}

export async function endOwnRequest(ctx, requestId, status) {
  await endRequest(ctx, await lockOwnOpenRequest(ctx, requestId), status);
  return readOwnRequest(ctx, requestId);
}
