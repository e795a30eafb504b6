import { LIMITS } from '@askaround/common/limits';
import { toTerm } from '@askaround/common/words';
import { GRAMMAR } from '../../catalogue/terms/wordLists.js';
import { prepared } from '../../core/database.js';
import { namesThing } from './head.js';

const MAX_PLACE_WORDS = 4;
const MAX_CANDIDATES = 10;

// Branches are often named after their business, which does not make that name a place.
const FIND_FIRST_PLACE = prepared(`
  SELECT ordinal
  FROM unnest($1::tsquery[], $2::tsquery[]) WITH ORDINALITY AS candidate (query, name_query, ordinal)
  WHERE EXISTS (
    SELECT FROM branches
    WHERE terms @@ query AND metres_between(point, point_at($3, $4)) <= ${LIMITS.radiusKm * 1000}
      AND NOT (SELECT businesses.terms @@ name_query FROM businesses WHERE id = business_id)
    OFFSET 0
  )
  ORDER BY ordinal LIMIT 1`);

/** The preposition that introduces `tokens[index]` as a place: "in Yaba", "near the stadium". */
function findPreposition(tokens, index, language) {
  const isPreposition = (token) =>
    GRAMMAR.placePrepositions.has(token?.term) && (token.term !== 'a' || language === 'fr');
  const [previous, beforePrevious] = [tokens[index - 1], tokens[index - 2]];
  if (isPreposition(previous)) return previous;
  return GRAMMAR.determiners.has(previous?.term) && isPreposition(beforePrevious)
    ? beforePrevious
    : undefined;
}

/**
 * Addresses are full of everyday words ("School Close"). Without a preposition, a word counts as a
 * place only if titles and sellers don't use it or, at the end of the query, use it less.
 */
function isPlaceWord(word, { hasPreposition, endsQuery }) {
  const { entry, kind, counts } = word;
  if (kind === 'modifier' || (entry && (!hasPreposition || namesThing(word)))) return false;
  const otherUseCount = counts.mainClause + counts.sellerName;
  if (hasPreposition) return kind === 'noun' || counts.branch > otherUseCount;
  return endsQuery ? counts.branch > otherUseCount : counts.product + counts.seller === 0;
}

function createCandidate(run, { tokens, words, language }) {
  const firstIndex = tokens.indexOf(run[0].tokens[0]);
  const placeTokens = tokens.slice(firstIndex, tokens.indexOf(run.at(-1).tokens.at(-1)) + 1);
  const preposition = findPreposition(tokens, firstIndex, language);
  const position = { hasPreposition: Boolean(preposition), endsQuery: run.at(-1) === words.at(-1) };
  const placeWords = run.filter((word) => isPlaceWord(word, position));
  if (placeWords.length === 0) return [];

  // Several words must start a name or address, or "pharmacy yaba" would match "Ade Pharmacy Yaba".
  const [first, ...rest] = placeTokens.map((token) => `'${toTerm(token.text)}'`);
  return {
    words: run,
    query: rest.length > 0 ? [`${first}:A`, ...rest].join(' <-> ') : first,
    nameQuery: placeWords.map(({ term }) => `'${term}':A`).join(' & '),
    start: (preposition ?? placeTokens[0]).start,
    nameStart: placeTokens[0].start,
    end: placeTokens.at(-1).end,
  };
}

function listCandidates(analysis) {
  const { words } = analysis;
  const runs = [];
  for (let length = MAX_PLACE_WORDS; length > 0; length -= 1) {
    for (let start = words.length - length; start >= 0; start -= 1) {
      runs.push(words.slice(start, start + length));
    }
  }
  return runs
    .filter((run) => run.every((word) => word.counts.branch > 0))
    .flatMap((run) => createCandidate(run, analysis))
    .slice(0, MAX_CANDIDATES);
}

/**
 * The longest run of words that is in the name or address of a branch within the maximum radius:
 * `{words, query, start, nameStart, end}`, or undefined. No part of a seller's name is a place.
 */
export async function findPlace(db, analysis, { lat, lng }) {
  const candidates = listCandidates(analysis).filter(
    ({ words }) => !analysis.sellerName || words.length === analysis.words.length,
  );
  if (candidates.length === 0) return undefined;
  const found = await db.row(FIND_FIRST_PLACE, [
    candidates.map(({ query }) => query),
    candidates.map(({ nameQuery }) => nameQuery),
    lat,
    lng,
  ]);
  return found && candidates[found.ordinal - 1];
}
