/** A word as a tsquery. Terms hold only letters, marks, digits and points, so quotes are enough. */
export function toTsquery({ forms, prefix, parts }) {
  const isCovered = (form) => prefix && form.startsWith(prefix);
  const ways = forms.filter((form) => !isCovered(form)).map((form) => `'${form}'`);
  if (prefix) ways.push(`'${prefix}':*`);
  if (parts.length > 0) ways.push(parts.map(toTsquery).join('&'));
  return `(${ways.join('|')})`;
}

const longestOf = (words) => words.toSorted((a, b) => b.text.length - a.text.length)[0];

/**
 * What a statement needs to look for all these words. The longest leads, being likely the rarest:
 * the text index is asked for it, and how many listings have it decides where to look first.
 */
export function askFor(words) {
  if (words.length === 0) return {};
  const lead = longestOf(words);
  const { forms, prefix } = longestOf(lead.parts) ?? lead;
  return {
    wordQuery: words.map(toTsquery).join('&'),
    indexQueries: [toTsquery(lead)],
    leadTerms: [...lead.forms, ...forms],
    leadPrefix: prefix,
  };
}
