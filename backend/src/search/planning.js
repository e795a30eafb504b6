// Estimates that choose a search's path and first reach. They change its speed, never its rows.
import { CATEGORIES } from '@askaround/common/categories';
import sql from 'sql-template-tag';
import { buildFilterCandidates, buildWordCandidates } from './candidates.js';

/** The most listings that the text path reads, however large the catalogue. */
export const MAX_TEXT_PATH_LISTINGS = 2000;

const TYPICAL_PAGE_ROWS = 20;

const hasWords = ({ item, seller }) => Object.values({ ...item, ...seller }).some(Boolean);

/**
 * The SQL for the candidate businesses of the text path, or null for the location path.
 *
 * For words in `n` listings, the text path reads `n` listings, and the location path about
 * `totalBranchCount / n` branches for each row. `search.textPathLimit` overrides the break-even `n`.
 */
export function chooseCandidates(search) {
  const { businessId, level, filterFrequency, totalBranchCount } = search;
  const breakEven = Math.sqrt(TYPICAL_PAGE_ROWS * totalBranchCount);
  const { textPathLimit = Math.min(breakEven, MAX_TEXT_PATH_LISTINGS) } = search;

  if (businessId) return sql`SELECT ${businessId}::uuid`;
  if (hasWords(level) && level.frequency < textPathLimit) return buildWordCandidates(search);
  if ((filterFrequency ?? Infinity) < textPathLimit) return buildFilterCandidates(search);
  return null;
}

/** How many of the nearest branches usually hold `rowCount` rows. */
export function estimateBranchCount(search, rowCount) {
  const { type, category, level, totalBranchCount } = search;
  const branchesPerMatch = hasWords(level) ? totalBranchCount / Math.max(level.frequency, 1) : 0;
  const branchesPerSeller = type === 'businesses' || search.perSeller === 1 ? 1.3 : 0.6;
  const branchesPerRow = branchesPerSeller + 1.5 * branchesPerMatch;
  return Math.ceil((rowCount + 2) * branchesPerRow * (category ? CATEGORIES.length : 1));
}
