import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { PREVIEW_RADIUS_M, PREVIEW_RANKS } from '@askaround/common/credits';
import { BAND_M, EARTH_RADIUS_M, pointAt } from '@askaround/common/distance';
import { ITEMS_PER_SELLER } from '@askaround/common/searchConstants';
import { compareRows } from '../search/index.js';

const UNRANKED = PREVIEW_RANKS + 1;
const BUYERS_PER_TICK = 36;

// The best rank is close to the branch, where the inner rings are densest. Rivals only gain as a
// buyer moves straight away from it, so the worst is near the outer ring, whose buyers are 9 m apart.
const RINGS = [
  ...Array.from({ length: 20 }, (_, index) => ({
    metres: PREVIEW_RADIUS_M * (index / 20) ** 2,
    buyerCount: 36,
  })),
  { metres: PREVIEW_RADIUS_M, buyerCount: 720 },
];
// An odd count, so that the median is a rank that some buyer really gets.
const MEDIAN_RING = { metres: PREVIEW_RADIUS_M, buyerCount: 5 };

function toCartesian({ lat, lng }) {
  const [latitude, longitude] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return {
    x: EARTH_RADIUS_M * Math.cos(latitude) * Math.cos(longitude),
    y: EARTH_RADIUS_M * Math.cos(latitude) * Math.sin(longitude),
    z: EARTH_RADIUS_M * Math.sin(latitude),
  };
}

// Within a band, the chord differs from the haversine distance by under 0.01 mm, and is far cheaper.
const getChordMetres = (a, b) =>
  Math.round(Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2));

const toRow = ({ businessId, slot }, metres, seq, boosted) => ({
  businessId,
  slot,
  metres,
  seq,
  boosted,
});

function countBoostedBefore(target, buyer, branches) {
  // A set, because an item is one row however many branches sell it.
  const seqs = new Set();
  for (const branch of branches) {
    const metres = getChordMetres(buyer, branch.point);
    if (metres >= BAND_M) continue;
    for (const seq of branch.boostedSeqs) {
      if (!seqs.has(seq) && compareRows(toRow(branch, metres, seq, true), target) < 0)
        seqs.add(seq);
    }
  }
  return seqs.size;
}

/** Counts at most `ITEMS_PER_SELLER` for each seller, and stops at `PREVIEW_RANKS`. */
function countUnboostedBefore(target, buyer, branches) {
  const seqsBySeller = new Map();
  let rowCount = 0;
  for (const branch of branches) {
    const metres = getChordMetres(buyer, branch.point);
    if (metres > target.metres) continue;
    const seqs = seqsBySeller.get(branch.businessId) ?? [];
    seqsBySeller.set(branch.businessId, seqs);
    for (const seq of branch.unboostedSeqs) {
      if (seqs.length === ITEMS_PER_SELLER || seqs.includes(seq)) continue;
      if (compareRows(toRow(branch, metres, seq, false), target) > 0) continue;
      seqs.push(seq);
      rowCount += 1;
    }
    if (rowCount >= PREVIEW_RANKS) break;
  }
  return rowCount;
}

/** Returns a function from a buyer's position to the product's rank, without a boost and with one. */
function createRanker(competingBranches, productSeq) {
  const branches = competingBranches.map((branch) => ({ point: toCartesian(branch), ...branch }));
  const selling = branches.filter(({ sellsProduct }) => sellsProduct);
  const own = branches.filter(({ businessId }) => businessId === selling[0].businessId);
  const boosting = branches.filter(({ boostedSeqs }) => boostedSeqs.length > 0);

  return (position) => {
    const buyer = toCartesian(position);
    const [target] = selling
      .map((branch) => toRow(branch, getChordMetres(buyer, branch.point), productSeq, false))
      .sort(compareRows);
    const folded = countUnboostedBefore(target, buyer, own) === ITEMS_PER_SELLER;
    const otherBoosts = countBoostedBefore(target, buyer, boosting);
    const rank = folded
      ? UNRANKED
      : 1 + otherBoosts + countUnboostedBefore(target, buyer, branches);
    const boostedRank = 1 + countBoostedBefore({ ...target, boosted: true }, buyer, boosting);
    return {
      rank: Math.min(rank, UNRANKED),
      boostedRank: Math.min(boostedRank, UNRANKED),
      folded,
      otherBoosts,
    };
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
 * Over a thousand buyers are ranked in memory, since that many searches would take seconds.
 */
export async function forecastRanks(centre, branches, productSeq) {
  const rankForBuyer = createRanker(branches, productSeq);

  async function rankRings(...rings) {
    const results = [];
    for (const { metres, buyerCount } of rings) {
      for (let index = 0; index < buyerCount; index++) {
        const buyer = pointAt(centre, metres, (360 * index) / buyerCount);
        results.push(rankForBuyer(buyer));
        if (index % BUYERS_PER_TICK === 0) await yieldToEventLoop();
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
