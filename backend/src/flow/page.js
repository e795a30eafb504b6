import { id, latitude, longitude } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { readCursor, writeCursor } from '../core/paging.js';
import { rowPosition } from '../search/cursor.js';
import { FIRST_PAGE_CLOCK } from '../search/sql/statement.js';
import { takeTurns } from './turns.js';

const BOOST_EVERY = 4;
const CARDS_BEFORE_RETURN = 20;
const RECENT_SLOTS = CARDS_BEFORE_RETURN / BOOST_EVERY;

const lastRow = rowPosition.extend({
  round: z.int().min(0).max(1e6),
  isRepeat: z.boolean().optional(),
});

// Page one fixes the origin and the clock, so no item changes sides between plain and boosted.
const progressSchema = z.object({
  lat: latitude,
  lng: longitude,
  clock: z.int().min(0),
  cards: z.int().min(0).max(1e9),
  recent: z.array(id).max(RECENT_SLOTS),
  plain: lastRow.optional(),
  boosted: lastRow.optional(),
});

async function startFrom(db, { lat, lng }) {
  const { clock } = await db.row(
    `SELECT (extract(epoch FROM ${FIRST_PAGE_CLOCK}) * 1e6)::bigint AS clock`,
  );
  return { lat, lng, clock, cards: 0, recent: [] };
}

/** The next boosts in turn. After the last one they all come again, marked `isRepeat`. */
async function nextBoosts(db, search, wanted, after) {
  const turnsAfter = (row) => takeTurns(db, { ...search, only: 'boosted' }, wanted, row);
  const ahead = await turnsAfter(after);
  const boosts = ahead.map((row) => ({ ...row, isRepeat: after?.isRepeat }));
  if (boosts.length === wanted) return boosts;

  const again = (after ? await turnsAfter() : ahead).map((row) => ({ ...row, isRepeat: true }));
  while (again.length > 0 && boosts.length < wanted) boosts.push(...again);
  return boosts;
}

/** Takes up to `limit` cards off the two queues, and notes each in `progress`. */
function deal(progress, plain, boosts, limit) {
  // Once the plain items run out, the feed ends with the boosts that it has not shown yet.
  const hasMore = () => plain.length > 0 || (boosts.length > 0 && !boosts[0].isRepeat);
  const rows = [];
  while (rows.length < limit && hasMore()) {
    const isSlot = ++progress.cards % BOOST_EVERY === 0;
    const isDue = isSlot && boosts.length > 0 && !progress.recent.includes(boosts[0].id);
    const row = isDue || plain.length === 0 ? boosts.shift() : plain.shift();
    if (isSlot) progress.recent = [...progress.recent, row.id].slice(-RECENT_SLOTS);
    progress[row.boosted ? 'boosted' : 'plain'] = row;
    rows.push(row);
  }
  return { rows, isLast: !hasMore() };
}

/** One page of Flow: sellers take turns, nearest first, and every fourth card is for a boost. */
export async function flowPage(db, { cursor, limit, radiusKm, ...origin }) {
  const progress = readCursor(cursor, progressSchema) ?? (await startFrom(db, origin));
  const { lat, lng, clock } = progress;
  const search = { lat, lng, clock, radiusKm };

  const plain = await takeTurns(db, { ...search, only: 'unboosted' }, limit + 1, progress.plain);
  const wanted = plain.length > limit ? Math.ceil(limit / BOOST_EVERY) : limit + 1;
  const boosts = await nextBoosts(db, search, wanted, progress.boosted);

  const { rows, isLast } = deal(progress, plain, boosts, limit);
  return {
    items: rows.map((row) => row.result),
    // Parsing drops what the cursor doesn't need of the last rows.
    nextCursor: isLast ? null : writeCursor(progressSchema.parse(progress)),
  };
}
