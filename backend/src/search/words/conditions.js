import { parseAmount } from '@askaround/common/parseAmount';
import { foldText } from '@askaround/common/words';
import { GRAMMAR } from '../../catalogue/terms/wordLists.js';

const compilePhrase = (source) =>
  new RegExp(`(?<![\\p{L}\\p{N}])(?:${source.replaceAll(' ', '\\s+')})(?![\\p{L}\\p{N}])`, 'giu');

// A number with any sign or multiplier that touches it, as in "₦5,000" and "5k".
const AMOUNT = String.raw`((?:[^\s\d]{1,4}\s?)??\d(?:[.,]?\d|\s(?=\d{3}(?!\d)))*[^\s\d.,;!?()-]{0,5})`;
const AT_MOST = String.raw`(?:for )?(?:under|below|less than|cheaper than|up to|at most|not? more than|(?<!pro\s|air\s)max(?:imum)?|(?:my )?budget(?: of| is| de)?)|(?:[aà] |pour )?(?:moins de|pas plus de|jusqu['’][aà])`;
const AT_LEAST = 'over|above|more than|at least|minimum|plus de|au moins|[aà] partir de';

// Each capture group is an amount, for the condition kind at the same index.
const PRICE_PATTERNS = [
  [compilePhrase(`(?:between|entre) ${AMOUNT} (?:and|et) ${AMOUNT}`), ['minPrice', 'maxPrice']],
  [compilePhrase(`(?:${AT_MOST}) ${AMOUNT}`), ['maxPrice']],
  [compilePhrase(`(?:${AT_LEAST}) ${AMOUNT}`), ['minPrice']],
];

const HOURS_PATTERNS = {
  alwaysOpen: compilePhrase(
    String.raw`(?:open |ouverte?s? )?(?:24\s?h?\s?(?:/|sur)\s?(?:7|24)|24[\s-]?(?:hours?|hrs?|heures?|h))|open all (?:day and )?night`,
  ),
  openNow: compilePhrase(
    String.raw`open (?:right )?now|(?:now|still|currently|is|are) open|(?<=\S\s+)open(?=\s*$| near)|ouverte?s? (?:maintenant|actuellement|en ce moment)|(?<=\S\s+)ouverte?s?(?=\s*$)`,
  ),
};

const NEXT_WORD = /^\s+([^\s\d.,;!?()]+)/;

const isUnit = (term) => GRAMMAR.units.has(term) && !GRAMMAR.links.has(term);

/** The conditions of one match, or none if a number is a size, as in "under 50 kg". */
function parsePriceMatch(match, kinds, currency) {
  const amounts = match.slice(1);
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
  for (const [pattern, kinds] of PRICE_PATTERNS) {
    for (const match of remainingText.matchAll(pattern)) {
      parsePriceMatch(match, kinds, currency).forEach(addCondition);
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
