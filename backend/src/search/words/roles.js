import { getCompoundLexeme, hasKind } from './phrases.js';

export const ROLES = ['head', 'object', 'compound', 'detail', 'context', 'excluded'];

function findObject(words, head) {
  const isUnknown = !head.entry && head.counts.title === 0;
  if (!hasKind(head, 'action') && !isUnknown) return undefined;
  const nouns = words.filter(
    (word) => word !== head && word.kind === 'noun' && word.clauseIndex === head.clauseIndex,
  );
  return nouns.findLast((word) => word.entry) ?? nouns.at(-1);
}

function findCompound(words, head, vocabulary) {
  const previous = words[words.indexOf(head) - 1];
  const lexeme = previous?.clauseIndex === head.clauseIndex && getCompoundLexeme(previous, head);
  return lexeme && vocabulary.getFamily(lexeme).counts.title > 0 ? previous : undefined;
}

/**
 * Adds a `role` to each word:
 *
 * - 'head': names the thing
 * - 'object': what an action applies to, as "phone" in "phone repair". The noun beside a head
 *   that no title has is one too, since that head may be a brand: "generator elepaq".
 * - 'compound': forms one name with the head in titles, as "card" in "card table"
 * - 'detail': any other word that a match must have
 * - 'context': is in another sentence
 * - 'excluded': follows "without"
 */
export function assignRoles(words, head, vocabulary) {
  const object = head && findObject(words, head);
  const compound = head && findCompound(words, head, vocabulary);
  function getRole(word) {
    if (word === head) return 'head';
    if (word === object) return 'object';
    if (word === compound) return 'compound';
    if (word.isContext) return 'context';
    return word.isNegated ? 'excluded' : 'detail';
  }
  return words.map((word) => ({ ...word, role: getRole(word) }));
}

export const selectWords = (words, ...roles) => words.filter((word) => roles.includes(word.role));
