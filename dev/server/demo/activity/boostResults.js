const BOOST_DAYS = 3;
const BOOST_AGE_DAYS = 9;
const HISTORY_DAYS = 27;

// [impressions, opens, orders]. The boost runs from noon to noon, so it touches four days.
const BOOSTED_COUNTS = [
  [24, 6, 1],
  [47, 11, 2],
  [52, 13, 3],
  [22, 5, 1],
];
const WEEKLY_COUNTS = [
  [9, 1, 0],
  [13, 2, 0],
  [11, 2, 1],
  [8, 1, 0],
  [12, 3, 0],
  [16, 3, 1],
  [14, 2, 0],
];

/** Buys a boost and moves it, with the owner's ledger, into the past. Returns the boost's id. */
async function addFinishedBoost(db, owner, productId) {
  await owner.post('/credits/spend', { kind: 'boost', productId, days: BOOST_DAYS });
  const { id, startsAt } = await db.row(
    `UPDATE boosts SET starts_at = noon, ends_at = noon + (ends_at - starts_at)
     FROM (SELECT (current_date - $2::integer + time '12:00') AT TIME ZONE 'Africa/Lagos') AS start (noon)
     WHERE product_id = $1 RETURNING id, starts_at`,
    [productId, BOOST_AGE_DAYS],
  );
  await db.rows('UPDATE credit_lines SET created_at = $2 WHERE user_id = $1', [owner.id, startsAt]);
  return id;
}

/** A finished boost among four weeks of invented counts. The API can't write to past days. */
export async function addBoostResults(db, owner, { id: productId }) {
  const boostId = await addFinishedBoost(db, owner, productId);
  await db.rows('UPDATE products SET tracked_since = current_date - $2::integer WHERE id = $1', [
    productId,
    HISTORY_DAYS,
  ]);
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const boostedCounts = BOOSTED_COUNTS[BOOST_AGE_DAYS - daysAgo];
    const counts = boostedCounts ?? WEEKLY_COUNTS[daysAgo % WEEKLY_COUNTS.length];
    await db.rows(
      `INSERT INTO product_stats (product_id, date, boost_id, impressions, opens, orders)
       VALUES ($1, current_date - $2::integer, $3, $4, $5, $6)`,
      [productId, daysAgo, boostedCounts ? boostId : null, ...counts],
    );
  }
}
