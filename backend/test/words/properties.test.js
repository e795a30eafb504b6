import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@askaround/common/limits';
import { demoMarket } from '@askaround/dev-server/demo/market/index.js';
import fc from 'fast-check';
import { GOODS, listSynonyms, SERVICES } from '../../src/catalogue/terms/wordLists.js';
import { listKeywords } from '../../src/search/words/sentences.js';
import { matchAllButOne } from '../../src/search/words/tsqueries.js';
import { createShop, startSearchApi } from './support.js';

const { api, listResults, replaceCatalogue } = await startSearchApi();

const WORDS = `sofa tables rice bag of with for and the a de red leather cheap 50kg 12,5 s23 wi-fi
  men's d'olive phone repair thé 自転車 велосипед دراجة plumber set , - .`.split(/\s+/);
const SYNTAX = [
  "'",
  '"',
  '\\',
  ':*',
  '&',
  '|',
  '!',
  '(',
  ')',
  '<->',
  '%',
  'without',
  'in Ikeja',
  'under 5k',
];

const joinWords = (word, maxLength) =>
  fc.array(word, { minLength: 1, maxLength, size: 'max' }).map((words) => words.join(' '));

test('a listing is a match for its own title', async () => {
  const title = joinWords(fc.constantFrom(...WORDS), 6);
  const titles = [...new Set(fc.sample(title, { seed: 1, numRuns: 120 }))].filter(
    (text) => listKeywords(text).length > 0,
  );
  for (let start = 0; start < titles.length; start += 15) {
    const batch = titles.slice(start, start + 15);
    await replaceCatalogue(createShop(100, batch));
    for (const text of batch) {
      assert.equal((await listResults(text)).matches.includes(text), true, text);
    }
  }
});

test('any text pages through every level with no row twice', async () => {
  await replaceCatalogue(demoMarket());
  const knownPhrases = [...GOODS, ...SERVICES]
    .flatMap(listSynonyms)
    .map((terms) => terms.join(' '));
  const word = fc.oneof(
    fc.constantFrom(...WORDS, ...SYNTAX),
    fc.constantFrom(...knownPhrases),
    fc.string({ unit: 'grapheme', maxLength: 50 }),
  );
  const property = fc.asyncProperty(joinWords(word, 60), async (text) => {
    const q = text.slice(0, LIMITS.searchChars).toWellFormed();
    const { matches, related } = await listResults(q, { type: 'all' });
    assert.equal(new Set([...matches, ...related]).size, matches.length + related.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('matchAllButOne accepts exactly the vectors that lack at most one word', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.boolean(), { minLength: 2, maxLength: 7 }),
    async (flags) => {
      const words = flags.map((_, index) => `w${index}`);
      const presentWords = words.filter((_, index) => flags[index]);
      const { isMatch } = await api.db.row('SELECT $1::tsvector @@ $2::tsquery AS is_match', [
        presentWords.join(' '),
        matchAllButOne(words),
      ]);
      assert.equal(isMatch, presentWords.length >= words.length - 1);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
