import {
  ACTIONS,
  GOODS,
  GRAMMAR,
  listSynonyms,
  parseWordGroup,
  readDataLines,
  readLines,
  readSections,
  SERVICES,
  STOP_WORDS,
} from '../../catalogue/terms/wordLists.js';

const tagGroups = (groups, tags) => groups.map((group) => ({ ...group, ...tags }));

const BUILT_IN_GROUPS = [
  ...tagGroups(GOODS, { kind: 'goods' }),
  ...tagGroups(SERVICES, { kind: 'service' }),
  ...tagGroups(ACTIONS, { kind: 'action' }),
  ...tagGroups(readDataLines('trades.txt').map(parseWordGroup), { kind: 'trade' }),
  ...Object.entries(readSections('categories.txt')).flatMap(([category, lines]) =>
    tagGroups(lines.map(parseWordGroup), { kind: 'category', category }),
  ),
];

// Groups are looked up before the database is asked for stems, so keys ignore plain plurals.
const removePluralEnding = (term) =>
  term.replace(/(?<=..)ies?$/, 'y').replace(/(?<=[sxo]|[cs]h)es?$|(?<=.[^s])s$|(?<=u)x$/, '');

const removeStopWords = (terms) =>
  terms.length > 1 ? terms.filter((term) => !STOP_WORDS.has(term)) : terms;

const isOptional = (term, index, terms) =>
  index > 0 &&
  index < terms.length - 1 &&
  (GRAMMAR.determiners.has(term) || GRAMMAR.partitives.has(term));

/** "Wash my clothes" has the key of "wash clothes", and "guest house" that of "guesthouse". */
const toKey = (terms) =>
  terms
    .map((term, index) => (isOptional(term, index, terms) ? '' : removePluralEnding(term)))
    .join('');

function createThesaurus(groups) {
  const groupsByKey = new Map();
  for (const group of groups) {
    for (const key of new Set(listSynonyms(group).map(toKey))) {
      groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), group]);
    }
  }
  const findGroups = (terms) => groupsByKey.get(toKey(terms)) ?? [];
  const findWordGroups = (terms) => findGroups(terms).filter((group) => !group.category);

  function listAlternatives(terms) {
    const ownGroups = findWordGroups(terms);
    const narrower = ownGroups.flatMap((group) => group.narrower);
    // A "shoe shop" is also any seller of shoes.
    const specificTerms = removeStopWords(terms).filter((term) => !GRAMMAR.vagueWords.has(term));
    const hasVagueTerm =
      specificTerms.length > 0 && terms.some((term) => GRAMMAR.vagueWords.has(term));
    return [
      ...ownGroups.flatMap(listSynonyms),
      ...(hasVagueTerm && findGroups(specificTerms).length > 0
        ? [specificTerms, ...listAlternatives(specificTerms)]
        : []),
      ...narrower,
      ...narrower.flatMap(findWordGroups).flatMap(listSynonyms),
    ].map(removeStopWords);
  }

  return {
    /** Every term of every group. */
    terms: [...new Set(groups.flatMap(listSynonyms).flat())],
    /**
     * `{kinds, category, alternatives}` for a phrase, or undefined if no group has it.
     * `alternatives` are its synonyms and narrower phrases, each as a list of terms.
     */
    findEntry(terms) {
      const found = findGroups(terms);
      if (found.length === 0) return undefined;
      return {
        kinds: found.map((group) => group.kind),
        category: found.find((group) => group.category)?.category,
        alternatives: listAlternatives(terms),
      };
    },
  };
}

const thesauri = new Map();

/** The built-in word groups, and the operator's if there is a file. It is read once. */
export function getThesaurus(localWordsFile) {
  if (!thesauri.has(localWordsFile)) {
    const localGroups = localWordsFile ? readLines(localWordsFile).map(parseWordGroup) : [];
    const groups = [...tagGroups(localGroups, { kind: 'local' }), ...BUILT_IN_GROUPS];
    thesauri.set(localWordsFile, createThesaurus(groups));
  }
  return thesauri.get(localWordsFile);
}
