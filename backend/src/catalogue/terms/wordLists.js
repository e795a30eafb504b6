import { readFileSync } from 'node:fs';
import { splitTokens, toTerm } from '@askaround/common/words';

const DATA_DIRECTORY = new URL('../../../data/words/', import.meta.url);

/** The lines of a word file, without comments and blank lines. */
export const readLines = (path) =>
  readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.replace(/#.*/, '').trim())
    .filter(Boolean);

export const readDataLines = (fileName) => readLines(new URL(fileName, DATA_DIRECTORY));

/** The lines of a data file, by the `[heading]` above them. */
export function readSections(fileName) {
  const sections = {};
  let lines;
  for (const line of readDataLines(fileName)) {
    const heading = /^\[(\w+)\]$/.exec(line)?.[1];
    if (heading) lines = sections[heading] = [];
    else lines.push(line);
  }
  return sections;
}

/** A set of terms for each section of grammar.txt. */
export const GRAMMAR = Object.fromEntries(
  Object.entries(readSections('grammar.txt')).map(([heading, lines]) => [
    heading,
    new Set(lines.join(' ').split(' ')),
  ]),
);

export const STOP_WORDS = new Set(
  ['links', 'conjunctions', 'partitives', 'determiners', 'stopWords'].flatMap((heading) => [
    ...GRAMMAR[heading],
  ]),
);

/** "d'olive" gives "olive". */
export const removeElision = (token) => token.replace(/^[dl]'(?=[aeiouhy])/, '');

const parsePhrases = (text = '') =>
  text
    .split(',')
    .map((phrase) => splitTokens(phrase).map(removeElision).map(toTerm))
    .filter((terms) => terms.length > 0);

/** Parses `english, … | french, … > narrower, …`. Each phrase becomes a list of terms. */
export function parseWordGroup(line) {
  const [synonyms, narrower] = line.split('>');
  const [english, french] = synonyms.split('|');
  return {
    english: parsePhrases(english),
    french: parsePhrases(french),
    narrower: parsePhrases(narrower),
  };
}

export const GOODS = readDataLines('goods.txt').map(parseWordGroup);
export const SERVICES = readDataLines('services.txt').map(parseWordGroup);
export const ACTIONS = readDataLines('actions.txt').map(parseWordGroup);

export const listSynonyms = (group) => [...group.english, ...group.french];

export const ACTION_TERMS = new Set(ACTIONS.flatMap(listSynonyms).flat());
