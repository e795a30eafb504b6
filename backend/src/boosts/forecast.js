import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { PREVIEW_RADIUS_M, PREVIEW_RANKS } from '@askaround/common/credits';
import { BAND_M, metresBetween, pointAt } from '@askaround/common/distance';
import { ITEMS_PER_SELLER } from '@askaround/common/searchConstants';
import { compareRows } from '../search/index.js';

const UNRANKED = PREVIEW_RANKS + 1;

// Rivals only gain on a branch as a buyer moves straight away from it, so the worst rank is nearly
// always on the outer ring, whose buyers are 9 m apart.
const RINGS = [
  { metres: 0, buyerCount: 1 },
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((step) => ({
    metres: (PREVIEW_RADIUS_M * step) / 10,
    buyerCount: 24,
  })),
  { metres: PREVIEW_RADIUS_M, buyerCount: 720 },
];
// An odd count, so that the median is a rank that some buyer really gets.
const MEDIAN_RING = { metres: PREVIEW_RADIUS_M, buyerCount: 5 };

const toRow = ({ businessId, slot }, metres, seq, boosted) => ({
  businessId,
  slot,
  metres,
  seq,
  boosted,
});

/** Counts the rows that precede `target`, given the `{branch, metres}` in a buyer's first band. */
function countRowsBefore(target, nearby) {
  // Sets of `seq`, because an item is one row however many branches sell it.
  const boosted = new Set();
  const unboostedBySeller = new Map();
  for (const { branch, metres } of nearby) {
    const precedes = (seq, isBoosted) =>
      compareRows(toRow(branch, metres, seq, isBoosted), target) < 0;
    for (const seq of branch.boostedSeqs) if (precedes(seq, true)) boosted.add(seq);
    for (const seq of branch.unboostedSeqs) {
      if (!precedes(seq, false)) break;
      const seqs = unboostedBySeller.get(branch.businessId) ?? new Set();
      unboostedBySeller.set(branch.businessId, seqs.add(seq));
    }
  }
  let total = boosted.size;
  for (const seqs of unboostedBySeller.values()) total += Math.min(seqs.size, ITEMS_PER_SELLER);
  return { total, boosted: boosted.size, own: unboostedBySeller.get(target.businessId)?.size ?? 0 };
}

/** The product's rank in one buyer's search of its category, without a boost and with one. */
function rankForBuyer(buyer, branches, productSeq) {
  const nearby = branches
    .map((branch) => ({ branch, metres: metresBetween(buyer, branch) }))
    .filter(({ metres }) => metres < BAND_M);
  const [target] = nearby
    .filter(({ branch }) => branch.sellsProduct)
    .map(({ branch, metres }) => toRow(branch, metres, productSeq, false))
    .sort(compareRows);

  const withoutBoost = countRowsBefore(target, nearby);
  const withBoost = countRowsBefore({ ...target, boosted: true }, nearby);
  const folded = withoutBoost.own >= ITEMS_PER_SELLER;
  return {
    rank: folded ? UNRANKED : Math.min(withoutBoost.total + 1, UNRANKED),
    boostedRank: Math.min(withBoost.total + 1, UNRANKED),
    folded,
    otherBoosts: withoutBoost.boosted,
  };
}

const toPublicRank = (rank) => (rank === UNRANKED ? null : rank);
const sortField = (results, field) => results.map((result) => result[field]).sort((a, b) => a - b);
const getMedian = (results, field) => sortField(results, field)[Math.floor(results.length / 2)];

function getRange(results, field) {
  const ranks = sortField(results, field);
  return { best: toPublicRank(ranks[0]), worst: toPublicRank(ranks.at(-1)) };
}

/**
 * The ranks that buyers around `centre` get for a product, among `branches` (see listings.js).
 * About a thousand buyers are ranked in memory, since that many searches would take seconds.
 */
export async function forecastRanks(centre, branches, productSeq) {
  async function rankRings(...rings) {
    const results = [];
    for (const { metres, buyerCount } of rings) {
      for (let index = 0; index < buyerCount; index++) {
        const buyer = pointAt(centre, metres, (360 * index) / buyerCount);
        results.push(rankForBuyer(buyer, branches, productSeq));
        await yieldToEventLoop();
      }
    }
    return results;
  }

  const everyBuyer = await rankRings(...RINGS);
  const medianBuyers = await rankRings(MEDIAN_RING);
  return {
    rankRange: getRange(everyBuyer, 'rank'),
    boostedRankRange: getRange(everyBuyer, 'boostedRank'),
    gains: everyBuyer.some(({ rank, boostedRank }) => boostedRank < rank),
    folded: everyBuyer.some(({ folded }) => folded),
    rank: toPublicRank(getMedian(medianBuyers, 'rank')),
    boostedRank: toPublicRank(getMedian(medianBuyers, 'boostedRank')),
    otherBoosts: getMedian(medianBuyers, 'otherBoosts'),
  };
}
