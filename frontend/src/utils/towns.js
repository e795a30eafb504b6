// Reads the town list in place. scripts/buildTowns.mjs writes it and describes its layout.
import { EARTH_RADIUS_M, metresBetween } from '@askaround/common/distance';
import { placeWords } from '@askaround/common/placeWords';

const MAX_MATCHES = 30;
// Thousands of towns begin with any shorter start, too many to narrow between two keystrokes.
const MIN_START_TO_NARROW = 4;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

function readLine({ lines }, offset) {
  const [lat, lng, name, region] = lines.slice(offset, lines.indexOf('\n', offset)).split('|');
  return { lat: Number(lat), lng: Number(lng), name, region };
}

function readTown(list, offset) {
  const line = readLine(list, offset);
  const [region, countryCode, terms] = list.regions[line.region].split('|');
  const country = list.countries[countryCode];
  return { ...line, region, country: country.names, areaTerms: terms + country.terms };
}

/** The offsets of the towns whose line in `index` starts with `start`, largest town first. */
function* lookUp(index, start) {
  const keys = index[start[0]] ?? '';
  const needle = `\n${start}`;
  for (let at = keys.indexOf(needle); at >= 0; at = keys.indexOf(needle, at + 1)) {
    const digits = keys.indexOf('|', at) + 1;
    yield parseInt(keys.slice(digits, digits + 6), 36);
  }
}

/**
 * The towns that `text` may mean: whole names before beginnings, real names before other names,
 * then the largest. Words after the name narrow it by region or country, with or without a comma.
 */
export function searchTowns(list, text) {
  const words = placeWords(text);
  const found = new Map();

  function collect(index, start, area) {
    for (const offset of lookUp(index, start)) {
      if (found.size === MAX_MATCHES) return;
      const town = readTown(list, offset);
      if (area.every((word) => town.areaTerms.includes(` ${word}`))) found.set(offset, town);
    }
  }

  for (let count = words.length; count > 0; count -= 1) {
    const name = words.slice(0, count).join('');
    const area = words.slice(count);
    const wholeNamesOnly = found.size > 0 || (area.length > 0 && name.length < MIN_START_TO_NARROW);
    for (const index of [list.names, list.otherNames]) collect(index, `${name}|`, area);
    if (wholeNamesOnly) continue;
    for (const index of [list.names, list.otherNames, list.laterWords]) collect(index, name, area);
  }
  return [...found.values()];
}

/** The town closest to a point, with its `distanceM`. */
export function nearestTown(list, point) {
  const { lines } = list;
  const lineAround = (offset) => lines.lastIndexOf('\n', offset - 1) + 1;
  const northOf = (offset) => lines.indexOf('\n', offset) + 1;
  const southOf = (offset) => (offset > 0 ? lineAround(offset - 1) : -1);

  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = lineAround((low + high) >> 1);
    if (readLine(list, middle).lat < point.lat) low = northOf(middle);
    else high = middle;
  }

  let best = { distanceM: Infinity };
  function walk(start, step) {
    for (let offset = start; offset >= 0 && offset < lines.length; offset = step(offset)) {
      const town = readLine(list, offset);
      if (Math.abs(town.lat - point.lat) * METRES_PER_DEGREE > best.distanceM) return;
      const distanceM = metresBetween(point, town);
      if (distanceM < best.distanceM) best = { offset, distanceM };
    }
  }
  walk(low, northOf);
  walk(southOf(low), southOf);
  return { ...readTown(list, best.offset), distanceM: best.distanceM };
}

/** "Virginia, United States" */
export const areaOf = (town, language) =>
  [town.region, town.country[language]].filter(Boolean).join(', ');
