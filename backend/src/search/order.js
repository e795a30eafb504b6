import { BAND_M, bandOf } from '@askaround/common/distance';

/**
 * The order of results: by band, boosted first, then by metres. Boosted and plain rows are each
 * found in a fixed order, which a stable sort keeps for ties.
 */
export const byRank = (a, b) =>
  bandOf(a.metres) - bandOf(b.metres) || b.boosted - a.boosted || a.metres - b.metres;

export const startOfBand = (metres) => bandOf(metres) * BAND_M;
export const endOfBand = (metres) => startOfBand(metres) + BAND_M - 1;

/** Where the boosted or the plain rows go on, after `last` in the order above. */
export function resumeAt(kind, last) {
  if (!last) return { fromM: 0 };
  if (last.boosted === (kind === 'boosted')) return { fromM: last.metres, after: last };
  return { fromM: last.boosted ? startOfBand(last.metres) : endOfBand(last.metres) + 1 };
}

export const closestOf = (rows) => rows.toSorted((a, b) => a.metres - b.metres)[0];
