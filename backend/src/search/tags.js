// Asks for the tags that migrations/012_search_refresh.sql gives each listing. They only narrow
// down the candidates: distance and price are then checked exactly.
import { LIMITS } from '@askaround/common/limits';
import { cellsAround } from './cells.js';

const GRIDS_KM = [2, 8, 64];
const TAGGED_DIGITS = 3;

function placeTags(position, metres) {
  const km = GRIDS_KM.find((size) => metres <= 2 * size * 1000) ?? GRIDS_KM.at(-1);
  // One metre more takes in the distances that round down.
  const cells = cellsAround(position, metres + 1, km * 1000);
  return [`@${km}`, ...cells.map((cell) => `@${km}:${cell.join(':')}`)];
}

/** The fewest tags that cover a range of prices. */
function priceTags(min = 0, max = LIMITS.amount) {
  function cover(length, start) {
    const lowest = Number((start || (length > 1 ? '1' : '0')).padEnd(length, '0'));
    const highest = Math.min(Number(start.padEnd(length, '9')), LIMITS.amount);
    if (highest < min || lowest > max || (start === '0' && length > 1)) return [];
    const isInside = min <= lowest && highest <= max;
    if (isInside || start.length === TAGGED_DIGITS) return [`$${length}:${start}`];
    return [...'0123456789'].flatMap((digit) => cover(length, start + digit));
  }
  return [...String(max)].flatMap((_, index) => cover(index + 1, ''));
}

const anyOf = (tags) => `'${tags.join(`'|'`)}'`;

/** For each of `radii`, a tsquery that matches every listing that may be within it of `position`. */
export function buildCellQueries(position, radii) {
  const cellRadii = [...new Set(radii)].sort((a, b) => a - b);
  return { cellRadii, cellQueries: cellRadii.map((metres) => anyOf(placeTags(position, metres))) };
}

/**
 * Tsqueries that are true of every listing that may pass a search's filters. They are kept apart
 * because the index then lets the narrowest lead, and skips along the others.
 */
export function filterQueriesFor({ type, wordQuery, category, verified, minPrice, maxPrice }) {
  const hasPrice = (minPrice ?? maxPrice) != null;
  // A seller may pass each test with a different listing, so its listings are put to only one.
  const asksPrice = hasPrice && !(type === 'businesses' && wordQuery);
  const asksCategory = !(type === 'businesses' && (wordQuery || hasPrice));
  return [
    asksPrice && anyOf(priceTags(minPrice, maxPrice)),
    [asksCategory && category, verified && 'verified'].filter(Boolean).join('&'),
  ].filter(Boolean);
}

/** The same, and one for being within `metres`. */
export const tagQueriesFor = (search, metres) => [
  ...filterQueriesFor(search),
  anyOf(placeTags(search, metres)),
];
