import { isStopWordPhrase } from '../../catalogue/terms/clauses.js';
import { toPairLexeme } from '../../catalogue/terms/lexemes.js';
import { isFunctionWord } from '../../catalogue/terms/tokens.js';

const MAX_PHRASE_TOKENS = 4;
const JOINABLE_PAIR = /^\p{L}+ \p{L}{2,}$|^\p{L}{1,2} \d+$/u;

export const hasKind = (phrase, ...kinds) =>
  kinds.some((kind) => phrase?.entry?.kinds.includes(kind));

/** One word, or several that act as one. It takes its place in the sentence from the last. */
function createPhrase(tokens, properties) {
  const contentTokens = tokens.filter((token) => !isFunctionWord(token));
  const last = contentTokens.at(-1) ?? tokens.at(-1);
  const text = tokens.map((token) => token.text).join(' ');
  const kind = ['noun', 'weakNoun'].find((each) => tokens.some((token) => token.kind === each));
  return { ...last, text, tokens, kind: kind ?? last.kind, ...properties };
}

function findLongestPhrase(tokens, thesaurus) {
  for (let length = tokens.length; length > 0 && tokens[0].kind !== 'stop'; length -= 1) {
    const candidate = tokens.slice(0, length);
    const crossesPunctuation = candidate.slice(1).some((token) => token.boundary);
    if (crossesPunctuation || candidate.every(isFunctionWord)) continue;
    const entry = thesaurus.findEntry(candidate.map((token) => token.term));
    if (entry) return createPhrase(candidate, { entry });
  }
  return createPhrase(tokens.slice(0, 1));
}

/** Groups tokens into the longest phrases that have an `entry` in the thesaurus. */
export function groupPhrases(tokens, thesaurus) {
  const phrases = [];
  for (let index = 0; index < tokens.length; index += phrases.at(-1).tokens.length) {
    const phrase = findLongestPhrase(tokens.slice(index, index + MAX_PHRASE_TOKENS), thesaurus);
    // "Service" is vague in "laundry service", but names the thing in "generator service".
    const actsOnGoods = hasKind(phrase, 'action') && hasKind(phrases.at(-1), 'goods');
    phrases.push(actsOnGoods ? { ...phrase, kind: 'noun' } : phrase);
  }
  return phrases;
}

/** The lexeme for two adjacent words, if listings write them as one: "vitamin a", "nightstand". */
export function getJoinedLexeme(first, second) {
  if (!second || second.boundary || first.tokens.length + second.tokens.length > 2)
    return undefined;
  if (isStopWordPhrase(first, second)) return toPairLexeme(first.term, second.term);
  const isOneWord = JOINABLE_PAIR.test(`${first.term} ${second.term}`);
  return isOneWord && ![first, second].some(isFunctionWord) ? first.term + second.term : undefined;
}

/** Merges each pair of words whose joined lexeme is in use, and drops other function words. */
export function joinPhrases(phrases, isInUse) {
  const joined = [];
  for (let index = 0; index < phrases.length; index += 1) {
    const [first, second] = phrases.slice(index, index + 2);
    const joinedLexeme = getJoinedLexeme(first, second);
    if (joinedLexeme && isInUse(joinedLexeme)) {
      const phrase = createPhrase([...first.tokens, ...second.tokens], { joinedLexeme });
      joined.push(isFunctionWord(phrase) ? { ...phrase, kind: 'noun' } : phrase);
      index += 1;
    } else if (!isFunctionWord(first)) {
      joined.push(first);
    }
  }
  return joined;
}

/** The lexeme of titles that end with two adjacent nouns, as in "card table". */
export function getCompoundLexeme(first, second) {
  const isCompound = first?.kind === 'noun' && second?.kind === 'noun' && !second.boundary;
  return isCompound ? toPairLexeme(first.term, second.term) : undefined;
}
