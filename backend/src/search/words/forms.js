// A singular's ending and its plural's, after a stem that fits the pattern.
const ENDINGS = [
  [/^(?:\p{sc=Latin}{2,}[^s\d]|tv|pc|cd|ac|dj)$/u, '', 's'],
  [/.(?:[sxz]|ch|sh|.o)$/, '', 'es'],
  [/.[^aeiou]$/, 'y', 'ies'],
  [/(?:[aeo]l|ar|ea|oa|oo)$/, 'f', 'ves'],
  [/(?:kn|w)i$/, 'fe', 'ves'],
  [/^$|^wo$|.{4}$/, 'man', 'men'],
  [/(?:au|eu|ou)$/, '', 'x'],
  [/.{3}$/, 'al', 'aux'],
  [/(?:trav|vitr|cor|em)$/, 'ail', 'aux'],
  ...'child:children foot:feet tooth:teeth mouse:mice goose:geese person:people cactus:cacti'
    .split(' ')
    .map((pair) => [/^$/, ...pair.split(':')]),
  ...':ы :и а:ы а:и ь:и я:и'.split(' ').map((pair) => [/\p{sc=Cyrillic}{3}$/u, ...pair.split(':')]),
  [/\p{sc=Arabic}{3}$/u, 'ه', 'ات'],
];

const ARABIC_WORD = /^(?:ال)?(\p{sc=Arabic}{3,})$/u;

function swapEnding(word, stemPattern, from, to) {
  if (!word.endsWith(from)) return [];
  const stem = word.slice(0, word.length - from.length);
  return stemPattern.test(stem) ? [stem + to] : [];
}

function inflect(word) {
  const singulars = ENDINGS.flatMap(([stem, one, many]) => swapEnding(word, stem, many, one));
  const plurals = ENDINGS.flatMap(([stem, one, many]) => swapEnding(word, stem, one, many));
  return [word, ...singulars, ...plurals];
}

/** A term in the singular and the plural. A guess that is no word just matches nothing. */
export function formsOf(term) {
  // Arabic joins its article to the word.
  const bare = ARABIC_WORD.exec(term)?.[1];
  return [...new Set(bare ? inflect(bare).flatMap((form) => [form, `ال${form}`]) : inflect(term))];
}
