// Searches the name indexes of the town list. scripts/buildTowns.mjs describes their layout.
import { metresBetween } from '@askaround/common/distance';
import { placeWords } from '@askaround/common/placeWords';
import memoize from 'lodash/memoize';
import { readRegion, readTown, readTownLine } from './towns';

const MAX_RESULTS = 30;
const SURROUNDINGS_M = 100_000;
// Thousands of towns share a shorter prefix, too many to filter by region between two keystrokes.
const MIN_FILTERED_PREFIX_LENGTH = 4;
const TYPO_KEY_LENGTH = { min: 4, minForPrefix: 6, max: 24 };
// May follow a name without being part of its region's: "Ikeja, Lagos State".
const GENERIC_WORDS =
  'state province region county district city town area lga etat departement ville'.split(' ');

/**
 * Each way to split the typed words into a name's `key` and words for its region, longest first,
 * with the towns that have that whole name.
 */
function parseQuery(list, text) {
  const words = placeWords(text);
  return words.map((_, regionWordCount) => {
    const nameWordCount = words.length - regionWordCount;
    const regionWords = words.slice(nameWordCount);
    const isInRegion = memoize((regionIndex) => {
      const { terms } = readRegion(list, regionIndex);
      return regionWords.every(
        (word, index) => terms.includes(` ${word}`) || isGenericWord(word, index > 0),
      );
    });
    const query = { key: words.slice(0, nameWordCount).join(''), regionWordCount, isInRegion };
    return { ...query, wholeNameMatches: findByName(list, query) };
  });
}

// Straight after the name, a partial word is more likely the start of a region.
const isGenericWord = (word, mayBePartial) =>
  GENERIC_WORDS.some((generic) => (mayBePartial ? generic.startsWith(word) : generic === word));

function readEntry(list, entries, entryIndex) {
  const start = entries.indexOf('|', entryIndex) + 1;
  return readTownLine(list, parseInt(entries.slice(start, entries.indexOf(' ', start)), 36));
}

/** The towns in `indexes` whose entry starts with `prefix`, largest first within each index. */
function* scanIndexes(list, indexes, { prefix, countryCode = '', isInRegion }) {
  const needle = `${countryCode}:${prefix}`;
  for (const index of indexes) {
    const entries = index[prefix[0]] ?? '';
    for (let at = entries.indexOf(needle); at >= 0; at = entries.indexOf(needle, at + 1)) {
      const town = readEntry(list, entries, at);
      if (isInRegion(town.regionIndex)) yield town;
    }
  }
}

const findByName = (list, { key, isInRegion }) => [
  ...scanIndexes(list, [list.names, list.otherNames], { prefix: `${key}|`, isInRegion }),
];

function findByPrefix(list, { key, regionWordCount, isInRegion }, countryCode) {
  if (regionWordCount > 0 && key.length < MIN_FILTERED_PREFIX_LENGTH) return [];
  const indexes = [list.names, list.otherNames, list.laterWords];
  return scanIndexes(list, indexes, { prefix: key, countryCode, isInRegion });
}

/** The patterns one edit away from `key`, in which "." is any letter. */
function generateTypoPatterns(key) {
  const patterns = [`${key}.`];
  for (let index = 0; index < key.length; index += 1) {
    const [before, letter, after] = [key.slice(0, index), key[index], key.slice(index + 1)];
    patterns.push(before + after, `${before}.${after}`, `${before}.${letter}${after}`);
    if (after) patterns.push(before + after[0] + letter + after.slice(1));
  }
  return patterns;
}

/**
 * One country's entries of the `names` index. The app has only one list, so the code is the cache
 * key.
 */
const getCountryEntries = memoize((countryCode, list) => {
  const pattern = new RegExp(`${countryCode}:\\S+ `, 'g');
  return Object.values(list.names)
    .flatMap((entries) => entries.match(pattern) ?? [])
    .join('');
});

/**
 * The towns in `entryStrings` whose name, or for a long key its beginning, is one edit from `key`.
 */
function findByTypo(list, { key, isInRegion }, entryStrings) {
  if (key.length < TYPO_KEY_LENGTH.min || key.length > TYPO_KEY_LENGTH.max) return [];
  const alternatives = generateTypoPatterns(key).join('|').replaceAll('.', '[^|]');
  const suffix = key.length >= TYPO_KEY_LENGTH.minForPrefix ? '[^|]*' : '';
  const pattern = new RegExp(`:((?:${alternatives})${suffix})\\|`, 'g');

  const towns = entryStrings.flatMap((entries) =>
    [...entries.matchAll(pattern)].map((match) => ({
      ...readEntry(list, entries, match.index),
      isPrefixMatch: match[1].length > key.length + 1,
    })),
  );
  return towns
    .filter((town) => isInRegion(town.regionIndex))
    .sort((a, b) => a.isPrefixMatch - b.isPrefixMatch || b.size - a.size);
}

const isInSurroundings = (town, home) =>
  Boolean(home.point) && metresBetween(home.point, town) <= SURROUNDINGS_M;

// Lodash's `partition` or `sortBy` would evaluate its modules during the first keystroke.
function sortSurroundingsFirst(towns, home) {
  const [nearTowns, farTowns] = [[], []];
  for (const town of towns) (isInSurroundings(town, home) ? nearTowns : farTowns).push(town);
  return [...nearTowns, ...farTowns];
}

/** Adds the offsets of `towns` to the `results` set, reading no further than `MAX_RESULTS`. */
function addResults(results, towns) {
  for (const { offset } of towns) {
    if (results.size === MAX_RESULTS) return;
    results.add(offset);
  }
}

/** Correctly spelled matches in the home country, and namesakes just across its border. */
function addLocalMatches(results, list, query, home) {
  // Once a longer name has matched, a shorter one counts only as a whole name.
  const allowsPrefix = results.size === 0;
  const isLocal = (town) =>
    readRegion(list, town.regionIndex).countryCode === home.countryCode ||
    isInSurroundings(town, home);

  addResults(results, sortSurroundingsFirst(query.wholeNameMatches.filter(isLocal), home));
  if (home.countryCode && allowsPrefix) {
    addResults(results, sortSurroundingsFirst(findByPrefix(list, query, home.countryCode), home));
  }
}

/** Whole names abroad, then typos in `typoArea` if it has a country, then beginnings abroad. */
function addOtherMatches(results, list, query, typoArea) {
  const allowsPrefix = query.regionWordCount === 0 || results.size === 0;
  addResults(results, query.wholeNameMatches);
  if (!allowsPrefix) return;
  if (typoArea.countryCode) {
    const towns = findByTypo(list, query, [getCountryEntries(typoArea.countryCode, list)]);
    addResults(results, sortSurroundingsFirst(towns, typoArea));
  }
  addResults(results, findByPrefix(list, query));
}

/**
 * Scanning every name would slow each keystroke, so one must begin with either of the first two
 * letters.
 */
function addTyposAbroad(results, list, query) {
  const entryStrings = [...query.key.slice(0, 2)].map((letter) => list.names[letter] ?? '');
  addResults(results, findByTypo(list, query, entryStrings));
}

/**
 * The towns that `text` may mean. Those around `home.point` and in `home.countryCode` come first,
 * and have `isLocalMatch` unless they needed a typo forgiven. Then whole names precede beginnings,
 * real names precede other names, and larger towns precede smaller. Words after the name filter by
 * region or country.
 */
export function searchTowns(list, text, home = {}) {
  const queries = parseQuery(list, text);
  const results = new Set();

  for (const query of queries) addLocalMatches(results, list, query, home);
  const localCount = results.size;
  for (const query of queries) addOtherMatches(results, list, query, localCount > 0 ? {} : home);
  for (const query of queries) {
    if (results.size === 0) addTyposAbroad(results, list, query);
  }

  return [...results].map((offset, rank) => ({
    ...readTown(list, offset),
    isLocalMatch: rank < localCount,
  }));
}
