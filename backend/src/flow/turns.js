import { rankRows } from '../search/ranking.js';

/** `count` whole or partial rounds from `first` on. In round n, each seller shows its nth item. */
async function readRounds(db, search, { first, count = 1, after, limit }) {
  const fold = { skipPerSeller: first, perSeller: count };
  const rows = await rankRows(db, { ...search, ...fold, after, limit });
  const nextRound = new Map();
  for (const row of rows) {
    row.round = nextRound.get(row.businessId) ?? first;
    nextRound.set(row.businessId, row.round + 1);
  }
  return rows.sort((a, b) => a.round - b.round);
}

/**
 * The next `wanted` rows of a search when sellers take turns: one item from each, nearest first,
 * then round again. `after` is the last row taken so far.
 */
export async function takeTurns(db, search, wanted, after) {
  const rest = after
    ? await readRounds(db, search, { first: after.round, after, limit: wanted })
    : [];
  if (rest.length === wanted) return rest;

  const first = after ? after.round + 1 : 0;
  const round = await readRounds(db, search, { first, limit: wanted - rest.length });
  const count = wanted - rest.length - round.length;
  if (count === 0 || round.length === 0) return [...rest, ...round];

  // So few sellers are left that all the rounds still wanted fit in one call.
  const limit = count * round.length;
  return [...rest, ...round, ...(await readRounds(db, search, { first: first + 1, count, limit }))];
}
