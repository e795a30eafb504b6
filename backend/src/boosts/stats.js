import { PRODUCT_METRICS } from '@askaround/common/credits';
import { ApiError } from '../core/apiError.js';

const CHART_DAYS = 28;
const BOOST_HISTORY_DAYS = 90;
const MAX_BOOSTS = 10;
const BASELINE = { minDays: 3, maxDays: 7, lookbackDays: 28 };
const MIN_COMPARED_IMPRESSIONS = 20;

export const STATS_RETENTION_DAYS = BOOST_HISTORY_DAYS + BASELINE.lookbackDays + 2;

/** SQL for the time zone whose days a row of `products` is counted in. */
export const STATS_TIME_ZONE = `coalesce(
  (SELECT time_zone FROM branches WHERE business_id = products.business_id ORDER BY slot LIMIT 1),
  'UTC')`;

const sumCounts = (condition) => `
  SELECT coalesce(sum(impressions), 0) AS impressions, coalesce(sum(opens), 0) AS opens,
         coalesce(sum(orders), 0) AS orders
  FROM product_stats WHERE ${condition}`;

/** The `dayCount` days up to the one that holds `instant`, oldest first, including empty ones. */
const listDays = (db, product, instant, dayCount) =>
  db.rows(
    `SELECT to_char(day.date, 'YYYY-MM-DD') AS date, counts.*,
            EXISTS (
              SELECT FROM boosts WHERE product_id = $1
                AND ends_at > day.date::timestamp AT TIME ZONE $2
                AND starts_at < (day.date + 1)::timestamp AT TIME ZONE $2
            ) AS boosted
     FROM generate_series(0, $4::integer - 1) AS days_ago
     CROSS JOIN LATERAL (SELECT ($3::timestamptz AT TIME ZONE $2)::date - days_ago AS date) AS day
     CROSS JOIN LATERAL (${sumCounts('product_id = $1 AND date = day.date')}) AS counts
     ORDER BY day.date`,
    [product.id, product.timeZone, instant, dayCount],
  );

/** Recent boosts, newest first. `measuredDays` is how much of each has run while tracked. */
const listBoosts = (db, product) =>
  db.rows(
    `SELECT id, starts_at, ends_at, ends_at > now() AS running, counts.*,
            (credits_per_day * date_part('epoch', ends_at - starts_at) / 86400)::integer AS credits,
            date_part('epoch', least(ends_at, now()) - greatest(starts_at, $2)) / 86400
              AS measured_days
     FROM boosts CROSS JOIN LATERAL (${sumCounts('boost_id = boosts.id')}) AS counts
     WHERE product_id = $1 AND ends_at > $2
       AND starts_at BETWEEN now() - make_interval(days => $3) AND now()
     ORDER BY starts_at DESC LIMIT $4`,
    [product.id, product.trackedSince, BOOST_HISTORY_DAYS, MAX_BOOSTS],
  );

function getDailyAverages(rows, dayCount) {
  const getAverage = (metric) => rows.reduce((sum, row) => sum + row[metric], 0) / dayCount;
  return Object.fromEntries(PRODUCT_METRICS.map((metric) => [metric, getAverage(metric)]));
}

/** Daily averages `during` a boost and on whole unboosted days `before` it. Null on sparse data. */
async function compareWithBaseline(db, product, boost) {
  if (boost.measuredDays < 1) return null;
  const earlierDays = await listDays(db, product, boost.startsAt, BASELINE.lookbackDays + 1);
  const baseline = earlierDays
    .filter(({ date, boosted }) => !boosted && date > product.firstTrackedDate)
    .slice(-BASELINE.maxDays);
  const impressions = [boost, ...baseline].reduce((sum, row) => sum + row.impressions, 0);
  if (baseline.length < BASELINE.minDays || impressions < MIN_COMPARED_IMPRESSIONS) return null;
  return {
    baselineDays: baseline.length,
    before: getDailyAverages(baseline, baseline.length),
    during: getDailyAverages([boost], boost.measuredDays),
  };
}

/** The daily counts of the caller's product, and the totals of its recent boosts. */
export async function getProductStats({ db, user }, productId) {
  const product = await db.row(
    `SELECT products.id, owner_id, tracked_since, zone.name AS time_zone, now(),
            to_char(tracked_since AT TIME ZONE zone.name, 'YYYY-MM-DD') AS first_tracked_date
     FROM products JOIN businesses ON businesses.id = products.business_id
     CROSS JOIN LATERAL (SELECT ${STATS_TIME_ZONE} AS name) AS zone
     WHERE products.id = $1`,
    [productId],
  );
  if (!product) throw new ApiError('not_found');
  if (product.ownerId !== user.id) throw new ApiError('forbidden');

  const boosts = [];
  for (const row of await listBoosts(db, product)) {
    const { measuredDays, ...boost } = row;
    boosts.push({ ...boost, comparison: await compareWithBaseline(db, product, row) });
  }
  return { days: await listDays(db, product, product.now, CHART_DAYS), boosts };
}
