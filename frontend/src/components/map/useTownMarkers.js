import { useMemo } from 'react';
import { useTowns } from '../../hooks/useTowns';
import { getOffset, getPointAtOffset } from '../../utils/mapGeometry';
import { findTownsWithin } from '../../utils/towns';
import { TownLabel } from './Markers';

const LABEL_PX = { width: 84, height: 28 };
const LOOKUP_RADIUS_PX = 600;
const LOOKUP_GRID_PX = 200;
const MAX_CANDIDATES = 200;

/** Drops each town whose label would overlap an earlier one's. */
function removeOverlaps(towns, origin, scale) {
  const kept = [];
  for (const town of towns) {
    const { east, north } = getOffset(origin, town);
    const overlaps = (other) =>
      Math.abs(other.east - east) < LABEL_PX.width * scale &&
      Math.abs(other.north - north) < LABEL_PX.height * scale;
    if (!kept.some(overlaps)) kept.push({ town, east, north });
  }
  return kept.map(({ town }) => town);
}

/** Markers for the towns and districts in view, which orient the user on a map with no streets. */
export function useTownMarkers({ origin, panOffset, scale }) {
  const { towns } = useTowns();
  // The view is rounded, so that a drag or pinch does not search the list on every frame.
  const roundedScale = 2 ** (Math.ceil(Math.log2(scale) * 2) / 2);
  const gridM = LOOKUP_GRID_PX * roundedScale;
  const east = Math.round(panOffset.east / gridM) * gridM;
  const north = Math.round(panOffset.north / gridM) * gridM;

  return useMemo(() => {
    if (!towns) return [];
    const center = getPointAtOffset(origin, { east, north });
    const nearby = findTownsWithin(towns, center, LOOKUP_RADIUS_PX * roundedScale);
    return removeOverlaps(nearby.slice(0, MAX_CANDIDATES), origin, roundedScale).map((town) => ({
      key: `town ${town.offset}`,
      point: town,
      anchor: 'top',
      element: <TownLabel name={town.name} />,
    }));
  }, [towns, origin, east, north, roundedScale]);
}
