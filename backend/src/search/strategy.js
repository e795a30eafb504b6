// Chooses the index scans of a search (see sql/candidates.js) and their sizes. Every plan leads to
// the same rows, so these choices affect only speed.
import { BAND_M } from '@askaround/common/distance';
import { MAX_RADIUS_M } from './sql/order.js';
import { FEW_USES } from './sql/rarestWords.js';

const MAX_NEAREST_BATCH_SIZE = 180;
const UNLIMITED_BATCH_SIZE = 2 ** 31 - 1;
const TARGET_MATCH_COUNT = 300;
const TOWN_RADIUS_M = 25_000;
const COMMON_WORD_FREQUENCY = 5000;
const FREQUENCY_CACHE_SIZE = 2000;

// The last known number of listings with a search's words. Rare words have no entry.
const frequencyCache = new Map();

const getCacheKey = (words) => words.map((word) => word.text).join();

export function recordWordFrequency(words, frequency) {
  const key = getCacheKey(words);
  frequencyCache.delete(key);
  if (frequency > FEW_USES) frequencyCache.set(key, frequency);
  if (frequencyCache.size > FREQUENCY_CACHE_SIZE) {
    frequencyCache.delete(frequencyCache.keys().next().value);
  }
}

const estimateWordFrequency = (words) =>
  words.length > 0 ? (frequencyCache.get(getCacheKey(words)) ?? 0) : Infinity;

const estimateBatchSize = (rowLimit, rowsPerCandidate = 1) =>
  8 + Math.ceil((1.3 * rowLimit) / rowsPerCandidate);

// Density in one town says nothing about the next, so beyond a town the radius at most doubles.
const expandRadius = (metres, factor) =>
  Math.ceil(Math.min(metres * factor + BAND_M, Math.max(TOWN_RADIUS_M, 2 * metres)));

const hasListingFilter = ({ words, verified, minPrice, maxPrice }) =>
  words.length > 0 || verified || (minPrice ?? maxPrice) != null;

/** The cheapest plan that usually completes `range`. */
export function chooseInitialPlan(search, { rowLimit, unboostedStartM, maxMetres }) {
  const createPlan = (strategy, { rowsPerCandidate, scanRadiusM = MAX_RADIUS_M } = {}) => ({
    strategy,
    scanRadiusM,
    unboostedBatchSize: estimateBatchSize(rowLimit, rowsPerCandidate),
    boostedBatchSize: estimateBatchSize(rowLimit),
  });

  if (search.businessId) {
    return { ...createPlan('oneBusiness'), boostedBatchSize: UNLIMITED_BATCH_SIZE };
  }
  // What remains of a long sentence seldom fills a page, so this scans beyond the radius too.
  if (search.dropsWords && search.words.length > 2) {
    return createPlan('textIndex', { rowsPerCandidate: 0.4 });
  }
  const wordFrequency = estimateWordFrequency(search.words);
  if (wordFrequency <= FEW_USES) return createPlan('rareWords');
  if (search.isSparse) {
    // A filter whose matches ran out within the radius has few matches beyond it.
    const isExhausted = unboostedStartM > search.radiusM && hasListingFilter(search);
    const nextRadiusM = Math.min(expandRadius(unboostedStartM, 2), maxMetres);
    return createPlan('textIndex', { scanRadiusM: isExhausted ? maxMetres : nextRadiusM });
  }
  if (wordFrequency <= COMMON_WORD_FREQUENCY) {
    return createPlan('textIndex', { rowsPerCandidate: 0.4, scanRadiusM: maxMetres });
  }
  if (hasListingFilter(search)) return createPlan('nearestFiltered', { rowsPerCandidate: 0.4 });
  const hasSeveralRowsPerSeller = search.type === 'items' && search.perSeller !== 1;
  return createPlan('nearest', { rowsPerCandidate: hasSeveralRowsPerSeller ? 2 : 0.8 });
}

function enlargeBoostedScan(plan, { rowLimit }) {
  const isFirstRetry = plan.boostedBatchSize === estimateBatchSize(rowLimit);
  const strategy = isFirstRetry ? plan.strategy : 'nearestFiltered';
  return { ...plan, strategy, boostedBatchSize: 3 * plan.boostedBatchSize };
}

function enlargeUnboostedScan(search, plan, { rowLimit, maxMetres }, result) {
  const usesTextIndex = plan.strategy === 'textIndex';
  const rowCount = result.rows.filter((row) => !row.boosted).length;
  const unboostedBatchSize = estimateBatchSize(1.2 * rowLimit, rowCount / plan.unboostedBatchSize);
  if (!usesTextIndex && unboostedBatchSize <= MAX_NEAREST_BATCH_SIZE + rowLimit) {
    return { ...plan, unboostedBatchSize };
  }

  const rowsPerMatch = search.type === 'businesses' && !hasListingFilter(search) ? 0.12 : 0.5;
  const radiusFactor = Math.max(2, Math.sqrt(TARGET_MATCH_COUNT / (rowCount + 0.1)));
  return {
    ...plan,
    strategy: 'textIndex',
    scanRadiusM: Math.min(expandRadius(result.unboostedCoveredM + 1, radiusFactor), maxMetres),
    unboostedBatchSize: usesTextIndex
      ? 4 * plan.unboostedBatchSize
      : estimateBatchSize(rowLimit, rowsPerMatch),
  };
}

/** The plan to run after `plan` gave an incomplete `result`, sized by the density of its rows. */
export function chooseNextPlan(search, range, plan, result) {
  // The words are not rare, and `recordWordFrequency` has stored that.
  if (plan.strategy === 'rareWords') return chooseInitialPlan(search, range);
  if (plan.strategy === 'oneBusiness') {
    return { ...plan, unboostedBatchSize: UNLIMITED_BATCH_SIZE };
  }

  const { rowLimit, maxMetres } = range;
  const hasEnoughUnboosted =
    result.unboostedCoveredCount >= rowLimit || result.unboostedCoveredM >= maxMetres;
  const lacksBoosted = hasEnoughUnboosted && result.exactCount < rowLimit;
  // The text index strategy has one scan for both kinds.
  return lacksBoosted && plan.strategy !== 'textIndex'
    ? enlargeBoostedScan(plan, range)
    : enlargeUnboostedScan(search, plan, range, result);
}
