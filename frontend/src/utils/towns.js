// Reads the town list in place. scripts/buildTowns.mjs writes it and describes its layout.
import { EARTH_RADIUS_M, metresBetween } from '@askaround/common/distance';

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** The fields of the line at `offset`. `size` is the number of digits in the town's population. */
export function readTownLine({ lines }, offset) {
  const line = lines.slice(offset, lines.indexOf('\n', offset));
  const [lat, lng, name, regionIndex, size] = line.split('|');
  return { offset, lat: Number(lat), lng: Number(lng), name, regionIndex, size: Number(size) };
}

export function readRegion(list, regionIndex) {
  const [region, countryCode, terms] = list.regions[regionIndex].split('|');
  const country = list.countries[countryCode];
  return { region, countryCode, country: country.names, terms: terms + country.terms };
}

export function readTown(list, offset) {
  const { name, lat, lng, regionIndex } = readTownLine(list, offset);
  const { region, countryCode, country } = readRegion(list, regionIndex);
  return { name, lat, lng, region, countryCode, country };
}

const findLineStart = ({ lines }, offset) => lines.lastIndexOf('\n', offset - 1) + 1;

/** The offset of the first town at or north of `lat`. */
function findLatitude(list, lat) {
  let [low, high] = [0, list.lines.length];
  while (low < high) {
    const middle = findLineStart(list, (low + high) >> 1);
    if (readTownLine(list, middle).lat < lat) low = list.lines.indexOf('\n', middle) + 1;
    else high = middle;
  }
  return low;
}

function* iterateNorth(list, lat) {
  const { lines } = list;
  let offset = findLatitude(list, lat);
  while (offset < lines.length) {
    yield readTownLine(list, offset);
    offset = lines.indexOf('\n', offset) + 1;
  }
}

function* iterateSouth(list, lat) {
  let offset = findLatitude(list, lat);
  while (offset > 0) {
    offset = findLineStart(list, offset - 1);
    yield readTownLine(list, offset);
  }
}

/** The town closest to a point, with its `distanceM`. */
export function findNearestTown(list, point) {
  let nearest = { distanceM: Infinity };
  for (const towns of [iterateNorth(list, point.lat), iterateSouth(list, point.lat)]) {
    for (const town of towns) {
      if (Math.abs(town.lat - point.lat) * METRES_PER_DEGREE > nearest.distanceM) break;
      const distanceM = metresBetween(point, town);
      if (distanceM < nearest.distanceM) nearest = { offset: town.offset, distanceM };
    }
  }
  return { ...readTown(list, nearest.offset), distanceM: nearest.distanceM };
}

/** The lines of the towns within `radiusM` of `point`, largest first. */
export function findTownsWithin(list, point, radiusM) {
  const radiusDegrees = radiusM / METRES_PER_DEGREE;
  const towns = [];
  for (const town of iterateNorth(list, point.lat - radiusDegrees)) {
    if (town.lat > point.lat + radiusDegrees) break;
    if (metresBetween(point, town) <= radiusM) towns.push(town);
  }
  return towns.sort((a, b) => b.size - a.size);
}

/** The `count` largest towns within `radiusM` of `point`. */
export const findLargestTowns = (list, point, { radiusM, count }) =>
  findTownsWithin(list, point, radiusM)
    .slice(0, count)
    .map(({ offset }) => readTown(list, offset));

/** The largest town in an IANA time zone, or undefined for a zone without towns, such as UTC. */
export function findTimeZoneTown(list, timeZone) {
  const offset = list.timeZones[timeZone];
  return offset === undefined ? undefined : readTown(list, offset);
}

/** "Virginia, United States" */
export const formatRegion = (town, language) =>
  [town.region, town.country[language]].filter(Boolean).join(', ');
