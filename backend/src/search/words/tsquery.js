/** A word as a tsquery. Terms hold only letters, marks, digits and points, so quotes are enough. */
export function toTsquery({ forms, prefix, parts }) {
  const isCovered = (form) => prefix && form.startsWith(prefix);
  const ways = forms.filter((form) => !isCovered(form)).map((form) => `'${form}'`);
  if (prefix) ways.push(`'${prefix}':*`);
  if (parts.length > 0) ways.push(parts.map(toTsquery).join('&'));
  return `(${ways.join('|')})`;
}

/** Groups of words such that every text with this word has one from each group. */
const groupsOf = (word) =>
  word.parts.length > 0 ? word.parts.map((part) => [word, part]) : [[word]];

/** What a statement needs to look for these words: the tsquery, and `clues` for RAREST_WORDS. */
export function askFor(words) {
  if (words.length === 0) return {};
  const clues = words.flatMap(groupsOf).map((group) => ({
    terms: group.flatMap((word) => word.forms),
    prefixes: group.flatMap((word) => word.prefix ?? []),
    query: group.map((word) => toTsquery({ ...word, parts: [] })).join('|'),
  }));
  return { wordQuery: words.map(toTsquery).join('&'), clues: JSON.stringify(clues) };
}
