import { BAND_M } from '@askaround/common/distance';
import { runRound } from './sql/round.js';

// These choose between ways that give the same rows, so they change only the speed.
const MARGIN = 1.5;
const LONGEST_WALK = 120;
const HITS_PER_SIFT = 300;
const TOWN_M = 25_000;

/** The 'boosted' or 'plain' `rows` found so far, nearest first, and where to look for the next. */
export const openStream = (kind, { fromM, after }) => ({ kind, fromM, after, rows: [] });

/** Adds one round's rows to some streams, the first of which says where the batch starts. */
export async function advance(db, search, streams, round) {
  const { rows, horizonM, clock } = await runRound(db, search, streams, round);
  search.clock ??= clock;
  for (const stream of streams) {
    const found = rows[stream.kind];
    stream.rows.push(...found);
    if (found.length === round.wanted) {
      Object.assign(stream, { fromM: found.at(-1).metres, after: found.at(-1) });
    } else if (horizonM >= stream.fromM) {
      Object.assign(stream, { fromM: horizonM + 1, after: undefined });
    }
  }
}

const isDone = (stream, { wanted, toM }) => stream.rows.length >= wanted || stream.fromM > toM;

function firstBatch({ type, isNarrowed, perSeller = 3 }, { kind }, wanted) {
  const bringsSeveral = type === 'items' && kind === 'plain' && !isNarrowed;
  return 4 + Math.ceil((MARGIN * wanted) / (bringsSeveral ? Math.min(perSeller, 3) : 1));
}

/** Reads branches outwards, for as long as what it finds says that the goal is near. */
async function walk(db, search, stream, goal) {
  let walked = 0;
  let batch = firstBatch(search, stream, goal.wanted);
  do {
    const wanted = goal.wanted - stream.rows.length;
    await advance(db, search, [stream], { source: 'walk', toM: goal.toM, wanted, batch });
    walked += batch;
    batch = 4 + Math.ceil(MARGIN * walked * (goal.wanted / stream.rows.length - 1));
  } while (!isDone(stream, goal) && walked + batch <= LONGEST_WALK + 2 * goal.wanted);
}

/** How far to sift so as to meet a few hundred matches, going by how thick they have been. */
function reachOf({ after }, { fromM, rows }) {
  const growth = after ? 2 : Math.max(2, Math.sqrt(HITS_PER_SIFT / (rows.length + 0.1)));
  // Past the edge of one town there may be another, of which this one tells nothing.
  return Math.ceil(Math.min(fromM * growth + BAND_M, Math.max(TOWN_M, 2 * fromM)));
}

/** Reads matches from the text index, in widening circles. */
async function sift(db, search, streams, goal) {
  const [stream] = streams;
  for (let batch = 2 * goal.wanted + 8; !isDone(stream, goal); batch *= 2) {
    const toM = stream.kind === 'plain' ? Math.min(goal.toM, reachOf(search, stream)) : goal.toM;
    await advance(db, search, streams, { source: 'sift', toM, wanted: goal.wanted, batch });
  }
}

/**
 * Reads on until the first stream has `goal.wanted` rows or has passed `goal.toM`. A second stream
 * gains what a sift finds for it on the way.
 */
export async function fill(db, search, streams, goal) {
  const [stream] = streams;
  if (isDone(stream, goal)) return;
  if (search.businessId) return advance(db, search, streams, { source: 'oneSeller', ...goal });

  // Boosts have a text index of their own, which is small enough to beat any walk.
  const isScarce = search.isScarce || (stream.kind === 'boosted' && search.isNarrowed);
  if (!isScarce) await walk(db, search, stream, goal);
  if (stream.kind === 'plain' && !isDone(stream, goal)) search.isScarce = true;
  await sift(db, search, streams, goal);
}
