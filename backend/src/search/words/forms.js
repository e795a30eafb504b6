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

const ENDING_RULES = [
  ...ENDINGS.map(([stemPattern, singular, plural]) => ({
    stemPattern,
    from: plural,
    to: singular,
  })),
  ...ENDINGS.map(([stemPattern, singular, plural]) => ({
    stemPattern,
    from: singular,
    to: plural,
  })),
];

function inflectWord(word) {
  const forms = [word];
  for (const { stemPattern, from, to } of ENDING_RULES) {
    if (!word.endsWith(from)) continue;
    const stem = word.slice(0, word.length - from.length);
    if (stemPattern.test(stem)) forms.push(stem + to);
  }
  return forms;
}

/** A term in the singular and the plural. A guess that is no word just matches nothing. */
export function formsOf(term) {
  // Arabic joins its article to the word.
  const bare = ARABIC_WORD.exec(term)?.[1];
  return [
    ...new Set(bare ? inflectWord(bare).flatMap((form) => [form, `ال${form}`]) : inflectWord(term)),
  ];
}
