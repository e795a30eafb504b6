import { toNameLexeme } from '../../catalogue/terms/lexemes.js';
import { isFunctionWord, tokenizeText } from '../../catalogue/terms/tokens.js';
import { analyzeText } from './analysis.js';
import { extractConditions, toConditionView } from './conditions.js';
import { toInterpretation } from './interpretation.js';

const NO_WORDS = { filters: {}, words: [], productTotal: 0, sellerTotal: 0, isAmended: false };

/**
 * Reads a buyer's search. Returns the `conditions` that its words set, as the API shows them, and
 * the `interpretation` for `buildLevels`.
 */
export async function interpretQuery(db, { q = '', currency, ...options }) {
  const { tokens } = tokenizeText(q);
  if (tokens.length === 0) return { conditions: [], interpretation: NO_WORDS };

  const { conditions, remainingText } = extractConditions(q, currency);
  const analysis = await analyzeText(db, remainingText, {
    ...options,
    isPartial: true,
    nameLexeme: tokens.length > 1 ? toNameLexeme(tokens) : undefined,
  });
  const { words, place, sellerName } = analysis;

  // A name with no noun would otherwise be read as filler: "Just For You", "The Place".
  const hasNoun = words.some((word) => word.kind !== 'modifier');
  if (sellerName && !hasNoun && !place && conditions.length === 0 && tokens.some(isFunctionWord)) {
    return { conditions: [], interpretation: { ...NO_WORDS, sellerName } };
  }

  const filters = Object.fromEntries(conditions.map(({ kind, value }) => [kind, value]));
  if (place) {
    filters.branchQuery = place.query;
    conditions.push({ ...place, kind: 'place', value: q.slice(place.nameStart, place.end) });
  }
  return {
    conditions: conditions.map((condition) => toConditionView(q, condition)),
    interpretation: { ...toInterpretation(analysis), filters, sellerName },
  };
}
