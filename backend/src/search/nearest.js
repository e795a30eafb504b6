import { runRound } from './sql/round.js';
import { tagQuery } from './tags.js';

// These choose between ways that give the same rows, so they change only the speed.
const LONGEST_WALK = 250;
const MARGIN = 1.3;

function sourceFor(search, isSifting) {
  if (search.businessId) return 'oneSeller';
  if (!isSifting) return 'walk';
  return search.wordQuery ? 'siftByWords' : 'siftByTags';
}

/**
 * The nearest `wanted` rows of each kind ('boosted', 'plain') between two distances.
 *
 * It walks outwards from the buyer, judging from what each round finds how much more to read. If
 * matches prove too scarce for that, it sifts the text index, and notes so in `search.sifting`.
 */
export async function nearestRows(db, search, { kinds, wanted, fromM, toM, after, batch }) {
  const rows = [];
  batch ??= Math.ceil(wanted * MARGIN) + 2;
  let [walked, guessM] = [0, toM];

  while (rows.length < wanted && fromM <= toM) {
    const isSifting = kinds.some((kind) => search.sifting.has(kind));
    const round = { kinds, wanted: wanted - rows.length, fromM, toM, after, batch };
    if (isSifting) Object.assign(round, { toM: guessM, tagQuery: tagQuery(search, guessM) });
    const found = await runRound(db, search, { ...round, source: sourceFor(search, isSifting) });
    search.clock ??= found.clock;
    rows.push(...found.rows);
    if (found.horizonM < fromM) {
      // The whole batch stands on one pin.
      batch *= 4;
      continue;
    }

    [fromM, after] = [found.horizonM + 1, undefined];
    walked += batch;
    const growth = (MARGIN * wanted) / Math.max(rows.length, 0.25);
    guessM = Math.min(toM, Math.ceil(fromM * MARGIN * Math.sqrt(growth)));
    if (isSifting) batch *= 4;
    else if (walked * (growth - 1) <= LONGEST_WALK) batch = Math.ceil(walked * (growth - 1));
    else kinds.forEach((kind) => search.sifting.add(kind));
  }
  return rows;
}
