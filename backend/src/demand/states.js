import { ApiError } from '../core/apiError.js';

// Not now(), which stands still while a transaction waits for a lock.
const CLOCK = 'statement_timestamp()';

export const IS_OPEN = `(requests.status = 'open' AND requests.expires_at > ${CLOCK})`;
export const IS_RAISED = `(requests.raised_until IS NOT NULL AND requests.raised_until > ${CLOCK})`;
export const IS_LIVE = `(offers.status = 'sent' AND offers.valid_until > ${CLOCK}
  AND offers.branch_id IS NOT NULL)`;

/** What both the buyer and businesses see of a request. */
export const REQUEST_FIELDS = `requests.id, requests.category, requests.text, requests.photos,
  requests.budget, requests.currency, requests.extras, requests.created_at, requests.expires_at,
  requests.raised_until, ${IS_OPEN} AND ${IS_RAISED} AS raised,
  CASE WHEN requests.status = 'open' AND NOT ${IS_OPEN}
    THEN 'expired' ELSE requests.status END AS status`;

export const OFFER_STATUS = `CASE WHEN offers.status <> 'sent' OR ${IS_LIVE} THEN offers.status
  WHEN offers.branch_id IS NULL THEN 'withdrawn' ELSE 'expired' END`;

/** Whatever changes a request or its offers takes this lock first, so such changes take turns. */
export const lockRequest = (db, requestId) =>
  db.rows('SELECT FROM requests WHERE id = $1 FOR NO KEY UPDATE', [requestId]);

/** Locks and returns one of the caller's requests, or refuses if it is not open. */
export async function lockOwnOpenRequest({ db, user }, requestId) {
  await lockRequest(db, requestId);
  const request = await db.row(
    `SELECT id, buyer_id, category, text, extras, lat, lng, radius_km,
            ${IS_OPEN} AS is_open, ${IS_RAISED} AS raised
     FROM requests WHERE id = $1 AND buyer_id = $2`,
    [requestId, user.id],
  );
  if (!request) throw new ApiError('not_found');
  if (!request.isOpen) throw new ApiError('request_not_open');
  return request;
}
