import { BAND_M, bandOf } from '@askaround/common/distance';

/**
 * The order of results: by band, boosted first, then by metres. Boosted and plain rows are each
 * found in a fixed order, which a stable sort keeps for ties.
 */
export const byRank = (a, b) =>
  bandOf(a.metres) - bandOf(b.metres) || b.boosted - a.boosted || a.metres - b.metres;

/** The last metre in range of the band that holds `metres`. */
export const endOfBand = (metres, radiusM) => Math.min((bandOf(metres) + 1) * BAND_M - 1, radiusM);

/** Where the boosted or the plain rows go on, once all up to the row `after` have been shown. */
export function resumeAt(kind, { after, radiusM }) {
  if (!after) return { fromM: 0 };
  if (after.boosted === (kind === 'boosted')) return { fromM: after.metres, after };
  if (after.boosted) return { fromM: bandOf(after.metres) * BAND_M };
  return { fromM: endOfBand(after.metres, radiusM) + 1 };
}

export const closestOf = (rows) => rows.toSorted((a, b) => a.metres - b.metres)[0];
