import { GRAMMAR } from '../../catalogue/terms/wordLists.js';
import { hasKind } from './phrases.js';

// A word names a thing if it is the head of this share of the main clauses that have it.
const MIN_HEAD_SHARE = 0.15;

const KIND_RANKS = ['noun', 'weakNoun', 'modifier', 'stop', 'link', 'conjunction'];

/** Whether titles use a word as the name of a thing, as with "sofa" but not "samsung". */
export const namesThing = (word) =>
  word.counts.head > 0 &&
  !GRAMMAR.brands.has(word.text) &&
  (hasKind(word, 'goods') || word.counts.head >= MIN_HEAD_SHARE * word.counts.mainClause);

/**
 * Orders phrases by how likely each is to name the thing, from word order alone: the last noun of
 * the longest main clause ("salt and pepper grinder"), or in French its first noun.
 */
export function rankPhrases(phrases, language) {
  const isNoun = (phrase) => KIND_RANKS.indexOf(phrase.kind) < KIND_RANKS.indexOf('modifier');
  const getMainClauseLength = (phrase) => (phrase.isSubordinate ? 0 : phrase.clauseNounCount);
  return (language === 'fr' ? phrases : phrases.toReversed()).toSorted(
    (a, b) =>
      a.isContext - b.isContext ||
      a.isNegated - b.isNegated ||
      isNoun(b) - isNoun(a) ||
      a.isSubordinate - b.isSubordinate ||
      KIND_RANKS.indexOf(a.kind) - KIND_RANKS.indexOf(b.kind) ||
      getMainClauseLength(b) - getMainClauseLength(a) ||
      a.clauseIndex - b.clauseIndex,
  );
}

/** Whether an action is used as a verb: "fix my phone". */
function isVerb(word, tokens) {
  const next = tokens[tokens.indexOf(word.tokens.at(-1)) + 1];
  return hasKind(word, 'action', 'service', 'category') && GRAMMAR.determiners.has(next?.term);
}

/**
 * The word that names the thing. Word order decides, unless the catalogue shows that its choice is
 * a brand or a seller and another word is a thing: "fridge samsung", "jollof ember".
 */
export function chooseHead({ words, tokens, language }) {
  const [first, ...others] = rankPhrases(words, language).filter((word) => !word.isNegated);
  if (!first) return undefined;
  const neighbours = others.filter((word) => word.clauseIndex === first.clauseIndex);
  const verb = neighbours.find((word) => isVerb(word, tokens));
  if (verb) return verb;

  const { title, sellerName } = first.counts;
  if (first.entry || namesThing(first) || title + sellerName === 0) return first;
  const nouns = neighbours.filter((word) => word.kind === 'noun');
  const titleNoun = title === 0 ? nouns.find((word) => word.counts.title > 0) : undefined;
  return nouns.find(namesThing) ?? titleNoun ?? first;
}
