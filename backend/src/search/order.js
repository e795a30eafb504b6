import { BAND_M, bandOf } from '@askaround/common/distance';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const compareIds = (a, b) => (a > b) - (a < b);

/** The order of results. A seller's own row has `seq` 0. */
export const compareRows = (a, b) =>
  bandOf(a.metres) - bandOf(b.metres) ||
  b.boosted - a.boosted ||
  a.metres - b.metres ||
  compareIds(a.businessId, b.businessId) ||
  a.slot - b.slot ||
  a.seq - b.seq;

export const getBandStart = (metres) => bandOf(metres) * BAND_M;

/** The last whole metre of the band that holds `metres`. */
export const getBandEnd = (metres) => getBandStart(metres) + BAND_M - 1;

/** A position that sorts before every row at `metres`. */
export const getPositionBefore = (metres) => ({ metres, businessId: NIL_UUID, slot: -1, seq: 0 });

/** Where boosted and unboosted rows each resume after `lastRow`, or start if there is none. */
export function getStartPositions(lastRow) {
  if (!lastRow) return { boosted: getPositionBefore(0), unboosted: getPositionBefore(0) };
  return lastRow.boosted
    ? { boosted: lastRow, unboosted: getPositionBefore(getBandStart(lastRow.metres)) }
    : { boosted: getPositionBefore(getBandEnd(lastRow.metres) + 1), unboosted: lastRow };
}
