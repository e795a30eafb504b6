import { id } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { readCursor, writeCursor } from '../core/paging.js';
import {
  createSearch,
  firstPageSchema,
  readResultRows,
  rowPositionSchema,
} from '../search/index.js';
import { fetchRoundRobin } from './roundRobin.js';

const BOOST_INTERVAL = 4;
const CARDS_BEFORE_REPEAT = 20;
const RECENT_SLOT_COUNT = CARDS_BEFORE_REPEAT / BOOST_INTERVAL;

const lastRowSchema = rowPositionSchema.extend({
  sellerRank: z.int().min(1).max(1e6),
  isRepeat: z.boolean().optional(),
});

// Page one fixes the origin and the clocks, so no item moves between the two queues.
const progressSchema = firstPageSchema.extend({
  cardCount: z.int().min(0).max(1e9).default(0),
  recentSlotIds: z.array(id).max(RECENT_SLOT_COUNT).default([]),
  lastUnboosted: lastRowSchema.optional(),
  lastBoosted: lastRowSchema.optional(),
});

/** The next `rowCount` boosted rows. After the last one they all repeat, marked `isRepeat`. */
async function fetchBoostedRows(db, search, rowCount, after) {
  const fetchAfter = (row) => fetchRoundRobin(db, { ...search, only: 'boosted' }, rowCount, row);
  const remaining = await fetchAfter(after);
  const rows = remaining.map((row) => ({ ...row, isRepeat: after?.isRepeat }));
  if (rows.length === rowCount) return rows;

  const fromStart = after ? await fetchAfter() : remaining;
  const repeats = fromStart.map((row) => ({ ...row, isRepeat: true }));
  while (repeats.length > 0 && rows.length < rowCount) rows.push(...repeats);
  return rows;
}

/** Takes up to `limit` rows from the two queues, and records each in `progress`. */
function interleaveRows(progress, unboosted, boosted, limit) {
  // Once the unboosted items run out, the feed ends with the boosts that it has not shown yet.
  const hasMore = () => unboosted.length > 0 || (boosted.length > 0 && !boosted[0].isRepeat);
  const rows = [];
  while (rows.length < limit && hasMore()) {
    const { recentSlotIds } = progress;
    const isBoostSlot = ++progress.cardCount % BOOST_INTERVAL === 0;
    const isBoostDue =
      isBoostSlot && boosted.length > 0 && !recentSlotIds.includes(boosted[0].productId);
    const row = isBoostDue || unboosted.length === 0 ? boosted.shift() : unboosted.shift();
    if (isBoostSlot) {
      progress.recentSlotIds = [...recentSlotIds, row.productId].slice(-RECENT_SLOT_COUNT);
    }
    progress[row.boosted ? 'lastBoosted' : 'lastUnboosted'] = row;
    rows.push(row);
  }
  return { rows, isLastPage: !hasMore() };
}

/** One page of Flow: sellers in round-robin order, with every fourth card for a boost. */
export async function getFlowPage(db, { cursor, limit, ...query }) {
  const savedProgress = readCursor(cursor, progressSchema);
  const search = await createSearch(db, { ...query, ...savedProgress });
  const progress = savedProgress ?? progressSchema.parse(search);

  const unboostedSearch = { ...search, only: 'unboosted' };
  const unboosted = await fetchRoundRobin(db, unboostedSearch, limit + 1, progress.lastUnboosted);
  const boostCount = unboosted.length > limit ? Math.ceil(limit / BOOST_INTERVAL) : limit + 1;
  const boosted = await fetchBoostedRows(db, search, boostCount, progress.lastBoosted);

  const { rows, isLastPage } = interleaveRows(progress, unboosted, boosted, limit);
  return {
    items: (await readResultRows(db, search, rows)).filter(Boolean),
    // Parsing drops the fields of the last rows that the cursor doesn't need.
    nextCursor: isLastPage ? null : writeCursor(progressSchema.parse(progress)),
  };
}
