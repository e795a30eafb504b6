import { ApiError } from '../core/apiError.js';

// now() does not advance while a transaction waits for a lock.
const CLOCK = 'statement_timestamp()';

export const IS_OPEN = `(requests.status = 'open' AND requests.expires_at > ${CLOCK})`;
export const IS_RAISED = `(requests.raised_until IS NOT NULL AND requests.raised_until > ${CLOCK})`;
export const IS_LIVE = `(offers.status = 'sent' AND offers.valid_until > ${CLOCK}
  AND offers.branch_id IS NOT NULL)`;

/** The columns of a request that both the buyer and businesses see. */
export const REQUEST_COLUMNS = `requests.id, requests.category, requests.text, requests.photos,
  requests.budget, requests.currency, requests.extras, requests.created_at, requests.expires_at,
  requests.raised_until, ${IS_OPEN} AND ${IS_RAISED} AS raised,
  CASE WHEN requests.status = 'open' AND NOT ${IS_OPEN}
    THEN 'expired' ELSE requests.status END AS status`;

export const OFFER_STATUS = `CASE WHEN offers.status <> 'sent' OR ${IS_LIVE} THEN offers.status
  WHEN offers.branch_id IS NULL THEN 'withdrawn' ELSE 'expired' END`;

/** Serializes changes to a request and its offers. Every such change takes this lock first. */
export const lockRequest = (db, requestId) =>
  db.rows('SELECT FROM requests WHERE id = $1 FOR NO KEY UPDATE', [requestId]);

/** Locks a request and returns its current state. `lat` and `lng` are the centre of its cell. */
export async function readLockedRequest(db, requestId) {
  await lockRequest(db, requestId);
  return db.row(
    `SELECT id, buyer_id, category, text, extras, lat, lng, radius_km, order_cancelled_by,
            removed_by_staff, ${IS_OPEN} AS is_open, ${IS_RAISED} AS raised
     FROM requests WHERE id = $1`,
    [requestId],
  );
}

export async function lockOwnRequest({ db, user }, requestId) {
  const request = await readLockedRequest(db, requestId);
  if (request?.buyerId !== user.id) throw new ApiError('not_found');
  return request;
}

export async function lockOwnOpenRequest(ctx, requestId) {
  const request = await lockOwnRequest(ctx, requestId);
  if (!request.isOpen) throw new ApiError('request_not_open');
  return request;
}
