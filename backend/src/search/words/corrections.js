import { isUnspaced } from '@askaround/common/words';
import { prepared } from '../../core/database.js';
import { listSplits } from './variants.js';

const MAX_CORRECTED_WORDS = 3;
const MIN_TYPO_CHARS = 4;

// Sellers make typos too: a term this rare may be one, if a similar term is much more frequent.
const MAX_RARE_COUNT = 2;
const MIN_FREQUENCY_RATIO = 20;

// Trigrams miss swapped letters in short words, so those and the splits are looked up as `$2`.
const FIND_SIMILAR_TERMS = prepared(`
  SELECT term, sum(row_count) AS row_count, levenshtein(term, $1) AS edit_count,
         dmetaphone(term) = nullif(dmetaphone($1), '') IS TRUE AS sounds_alike
  FROM (
    SELECT term, row_count FROM find_similar_terms($1)
    UNION ALL
    SELECT term, row_count FROM term_counts WHERE term = ANY ($2) AND term !~ '[ :]'
    UNION ALL
    SELECT term, 0 FROM unnest($3::text[]) AS term WHERE levenshtein_less_equal(term, $1, 2) <= 2
  ) AS candidates
  GROUP BY term ORDER BY 2 DESC, term`);

const FIND_USE_IN_RANGE = prepared(`
  SELECT FROM branches
  WHERE metres_between(point, point_at($2, $3)) <= $4 AND business_id = ANY (ARRAY(
    SELECT business_id FROM products WHERE description_terms @@ $1
    UNION ALL
    SELECT id FROM businesses WHERE terms @@ $1))
  LIMIT 1`);

const countUses = ({ counts }) => counts.product + counts.seller + counts.branch;

const mayBeTypo = (word) =>
  word.tokens.length === 1 &&
  !word.entry &&
  word.kind !== 'modifier' &&
  word.term.length >= MIN_TYPO_CHARS &&
  /^[\p{L}\p{M}]+$/u.test(word.term) &&
  !isUnspaced(word.term) &&
  word.counts.branch === 0 &&
  countUses(word) <= MAX_RARE_COUNT;

const listSwaps = (term) =>
  Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );

/** How unlikely a correction is, from 0, or undefined if it is too far from what was typed. */
function getCorrectionCost(typed, { term, editCount, soundsAlike }) {
  if (listSwaps(typed).some((swap) => [term, `${term}s`].includes(swap))) return 0;
  // Most short words are one letter away from another: "pimp" and "pump", "couch" and "touch".
  if (typed.length < 5 && term.length <= typed.length) return undefined;
  if (typed.length < 7 && term[0] !== typed[0] && !soundsAlike) return undefined;
  if (editCount === 1) return soundsAlike ? 0 : 1;
  const differsInNumber = typed.length >= 6 && typed.endsWith('s') !== term.endsWith('s');
  const allowsTwoEdits =
    typed.length >= 9 || (soundsAlike && (typed.length >= 7 || differsInNumber));
  return editCount === 2 && allowsTwoEdits ? 2 : undefined;
}

async function findCorrection(db, word, thesaurus) {
  const typed = word.term;
  const useCount = countUses(word);
  const splits = useCount === 0 ? listSplits(typed) : [];
  const knownTerms = useCount === 0 ? thesaurus.terms.filter((term) => term[0] === typed[0]) : [];
  const guesses = [...listSwaps(typed), ...listSwaps(typed.replace(/s$/, '')), ...splits.flat()];
  const candidates = await db.rows(FIND_SIMILAR_TERMS, [typed, guesses, knownTerms]);

  const [respelling] = candidates
    .filter(({ term, rowCount }) => term !== typed && rowCount >= useCount * MIN_FREQUENCY_RATIO)
    .map((candidate) => ({ ...candidate, cost: getCorrectionCost(typed, candidate) }))
    .filter(({ cost }) => cost !== undefined)
    .sort((a, b) => a.cost - b.cost);
  const completion = word.isPrefix ? knownTerms.find((term) => term.startsWith(typed)) : undefined;
  if (respelling || completion) return [respelling?.term ?? completion];
  const isInUse = (half) => candidates.some(({ term, rowCount }) => term === half && rowCount > 0);
  return splits.find((halves) => halves.every(isInUse));
}

async function isUsedInRange(db, word, { lat, lng, radiusM }) {
  if (countUses(word) === 0) return false;
  return Boolean(await db.row(FIND_USE_IN_RANGE, [`'${word.term}':*`, lat, lng, radiusM]));
}

/** The tokens with their typos corrected, or undefined if there is none. */
export async function correctTokens(db, { tokens, words }, { thesaurus, ...range }) {
  const corrections = new Map();
  const suspects = words.filter((word) => mayBeTypo(word) && !thesaurus.terms.includes(word.term));
  for (const word of suspects.slice(0, MAX_CORRECTED_WORDS)) {
    const terms = await findCorrection(db, word, thesaurus);
    if (terms && !(await isUsedInRange(db, word, range))) corrections.set(word.tokens[0], terms);
  }
  if (corrections.size === 0) return undefined;
  return tokens.flatMap(
    (token) => corrections.get(token)?.map((term) => ({ ...token, text: term, term })) ?? token,
  );
}
