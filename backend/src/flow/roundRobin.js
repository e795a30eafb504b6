import { findRows } from '../search/index.js';

/** Up to `limit` rows of the rounds `first` to `last`. In round n, each seller gives its nth item. */
async function fetchRounds(db, search, { first, last = first, after, limit }) {
  const rounds = { ...search, skipPerSeller: first - 1, perSeller: last };
  const { rows } = await findRows(db, rounds, { after, limit });
  return rows.sort((a, b) => a.sellerRank - b.sellerRank);
}

/**
 * The next `rowCount` rows of a search in round-robin order: one item from each seller, nearest
 * first, then the next from each. `after` is the last row fetched so far.
 */
export async function fetchRoundRobin(db, search, rowCount, after) {
  const currentRound = after
    ? await fetchRounds(db, search, { first: after.sellerRank, after, limit: rowCount })
    : [];
  if (currentRound.length === rowCount) return currentRound;

  const first = (after?.sellerRank ?? 0) + 1;
  const nextRound = await fetchRounds(db, search, { first, limit: rowCount - currentRound.length });
  const missingCount = rowCount - currentRound.length - nextRound.length;
  if (missingCount === 0 || nextRound.length === 0) return [...currentRound, ...nextRound];

  // So few sellers are left that all the rounds still needed fit in one call.
  const laterRounds = await fetchRounds(db, search, {
    first: first + 1,
    last: first + missingCount,
    limit: missingCount * nextRound.length,
  });
  return [...currentRound, ...nextRound, ...laterRounds];
}
