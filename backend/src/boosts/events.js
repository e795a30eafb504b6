import { prepared } from '../core/database.js';
import { keyedDigest } from '../core/secrets.js';
import { STATS_TIME_ZONE } from './stats.js';

// Both inserts are sorted, so that concurrent batches take their row locks in the same order.
const RECORD_EVENTS = prepared(`
  WITH events AS (
    SELECT event.*, local.date, (local.date + 1)::timestamp AT TIME ZONE zone.name AS expires_at,
           (SELECT id FROM boosts
            WHERE product_id = event.product_id AND starts_at <= now() AND ends_at > now()
            LIMIT 1) AS boost_id
    FROM unnest($2::uuid[], $3::text[], $4::text[]) AS event (product_id, kind, digest)
    JOIN products ON products.id = event.product_id
    JOIN businesses ON businesses.id = products.business_id
    CROSS JOIN LATERAL (SELECT ${STATS_TIME_ZONE} AS name) AS zone
    CROSS JOIN LATERAL (SELECT (now() AT TIME ZONE zone.name)::date AS date) AS local
    WHERE businesses.owner_id <> $1
  ), first_today AS (
    INSERT INTO counted_product_events SELECT expires_at, digest FROM events ORDER BY digest
    ON CONFLICT DO NOTHING RETURNING digest
  )
  INSERT INTO product_stats AS stored (product_id, date, boost_id, impressions, opens, orders)
  SELECT product_id, date, boost_id, bool_or(kind = 'impression')::integer,
         bool_or(kind = 'open')::integer, bool_or(kind = 'order')::integer
  FROM events JOIN first_today USING (digest)
  GROUP BY product_id, date, boost_id ORDER BY product_id
  ON CONFLICT (product_id, date, boost_id) DO UPDATE SET
    impressions = stored.impressions + excluded.impressions,
    opens = stored.opens + excluded.opens,
    orders = stored.orders + excluded.orders`);

/**
 * Counts the caller once a day for each `{productId, kind}`. Ignores the caller's own products,
 * and those that no longer exist.
 */
export async function recordEvents({ db, user, settings }, events) {
  await db.rows(RECORD_EVENTS, [
    user.id,
    events.map(({ productId }) => productId),
    events.map(({ kind }) => kind),
    events.map(({ productId, kind }) => keyedDigest(settings, kind, user.id, productId)),
  ]);
}

export const recordOrder = (ctx, productId) => recordEvents(ctx, [{ productId, kind: 'order' }]);
