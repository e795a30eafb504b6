// Reads the town list in place. scripts/buildTowns.mjs writes it and describes its layout.
import { EARTH_RADIUS_M, metresBetween } from '@askaround/common/distance';
import { placeWords } from '@askaround/common/placeWords';
import memoize from 'lodash/memoize';

const MAX_MATCHES = 30;
// Thousands of towns begin with any shorter start, too many to narrow between two keystrokes.
const MIN_START_TO_NARROW = 4;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

function readLine({ lines }, offset) {
  const [lat, lng, name, area] = lines.slice(offset, lines.indexOf('\n', offset)).split('|');
  return { lat: Number(lat), lng: Number(lng), name, area };
}

function readArea(list, number) {
  const [region, countryCode, terms] = list.regions[number].split('|');
  const country = list.countries[countryCode];
  return { region, country: country.names, terms: terms + country.terms };
}

function readTown(list, offset) {
  const { name, lat, lng, area } = readLine(list, offset);
  const { region, country } = readArea(list, area);
  return { name, lat, lng, region, country };
}

/** Tests whether each word begins a word of an area's region or country. */
const areaTest = (list, words) =>
  memoize((number) => words.every((word) => readArea(list, number).terms.includes(` ${word}`)));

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
  const found = new Set();

  function collect(index, start, isWanted) {
    for (const offset of lookUp(index, start)) {
      if (found.size === MAX_MATCHES) return;
      if (isWanted(readLine(list, offset).area)) found.add(offset);
    }
  }

  for (let count = words.length; count > 0; count -= 1) {
    const name = words.slice(0, count).join('');
    const isWanted = areaTest(list, words.slice(count));
    const wholeNamesOnly =
      found.size > 0 || (count < words.length && name.length < MIN_START_TO_NARROW);
    for (const index of [list.names, list.otherNames]) collect(index, `${name}|`, isWanted);
    if (wholeNamesOnly) continue;
    for (const index of [list.names, list.otherNames, list.laterWords])
      collect(index, name, isWanted);
  }
  return [...found].map((offset) => readTown(list, offset));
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
