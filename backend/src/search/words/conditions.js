import { parseAmount } from '@askaround/common/parseAmount';
import { foldText } from '@askaround/common/words';
import { GRAMMAR, readSections } from '../../catalogue/terms/wordLists.js';

const SECTIONS = readSections('conditions.txt');

const getSource = (kind) => `(?:${SECTIONS[kind].join('|')})`;

/** Matches whole words, with any white space between them. */
const compilePhrase = (source) =>
  new RegExp(`(?<![\\p{L}\\p{N}])${source.replaceAll(' ', '\\s+')}(?![\\p{L}\\p{N}])`, 'giu');

// These only delimit an amount such as "₦5,000", "15 000" or "5k". `parseAmount` validates it.
const SIGN = String.raw`(?:[^\s\d]{1,4}\s?)??`;
const DIGITS = String.raw`\d(?:[.,]?\d|\s(?=\d{3}(?!\d)))*`;
const SUFFIX = String.raw`[^\s\d.,;!?()-]{0,5}`;
const captureAmount = (kind) => `(?<${kind}>${SIGN}${DIGITS}${SUFFIX})`;

const PRICE_PATTERNS = [
  `(?:between|entre) ${captureAmount('minPrice')} (?:and|et) ${captureAmount('maxPrice')}`,
  ...['maxPrice', 'minPrice'].map((kind) => `${getSource(kind)} ${captureAmount(kind)}`),
].map(compilePhrase);

const HOURS_PATTERNS = {
  alwaysOpen: compilePhrase(getSource('alwaysOpen')),
  openNow: compilePhrase(getSource('openNow')),
};

const NEXT_WORD = /^\s+([^\s\d.,;!?()]+)/;

const isUnit = (term) => GRAMMAR.units.has(term) && !GRAMMAR.links.has(term);

/** The conditions of one match, or none if a number is a size, as in "under 50 kg". */
function parsePriceMatch(match, currency) {
  const kinds = Object.keys(match.groups);
  const amounts = Object.values(match.groups);
  const values = amounts.map((amount) => parseAmount(amount, currency).minor);
  const matchEnd = match.index + match[0].length;
  const [suffix = '', nextWord = ''] = NEXT_WORD.exec(match.input.slice(matchEnd)) ?? [];
  if (values.includes(undefined) || isUnit(foldText(nextWord))) return [];

  // The next word may be the currency or a multiplier: "under 5000 naira".
  const valueWithSuffix = parseAmount(amounts.at(-1) + suffix, currency).minor;
  const end = valueWithSuffix === undefined ? matchEnd : matchEnd + suffix.length;
  return values
    .with(-1, valueWithSuffix ?? values.at(-1))
    .sort((a, b) => a - b)
    .map((value, index) => ({ kind: kinds[index], value, start: match.index, end }));
}

/**
 * Finds the price and opening-hours conditions in a query: `{kind, value, start, end}`.
 * `remainingText` is the query with those replaced by spaces, so that offsets stay valid.
 */
export function extractConditions(query, currency) {
  const conditions = [];
  let remainingText = query;
  function addCondition(condition) {
    const { kind, start, end } = condition;
    if (conditions.some((other) => other.kind === kind)) return;
    conditions.push(condition);
    remainingText = remainingText.slice(0, start).padEnd(end) + remainingText.slice(end);
  }

  for (const [kind, pattern] of Object.entries(HOURS_PATTERNS)) {
    for (const { 0: text, index } of remainingText.matchAll(pattern)) {
      addCondition({ kind, value: true, start: index, end: index + text.length });
    }
  }
  for (const pattern of PRICE_PATTERNS) {
    for (const match of remainingText.matchAll(pattern)) {
      parsePriceMatch(match, currency).forEach(addCondition);
    }
  }
  return { conditions, remainingText };
}

/** A condition as the API shows it, with the query that would search without it. */
export function toConditionView(query, { kind, value, start, end }) {
  const queryWithout = `${query.slice(0, start)} ${query.slice(end)}`
    .replace(/\s+/g, ' ')
    .replace(/^[\s,]+|[\s,]+$/g, '');
  return { kind, value, queryWithout };
}
