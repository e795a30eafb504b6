import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { extractTerms, foldText } from '../src/words.js';

test('folding removes case and accents, and spells out special letters', () => {
  assert.equal(
    foldText('Łódź CAFÉ Straße Øl İzmir Œuf Ɔdɔ ٤٢'),
    'lodz cafe strasse ol izmir oeuf odo 42',
  );
});

test('marks that spell a different word are kept', () => {
  for (const word of ['バス', 'パス', 'ข้าว', 'किताब']) assert.equal(foldText(word), word);
});

test('a compound is found whole and by its pieces', () => {
  for (const [text, terms] of [
    ['Wi-Fi', 'wifi wi fi'],
    ['Men’s', 'mens men'],
    ["L'Oréal™", 'loreal oreal'],
    ['2.5kVA', '2.5kva 2.5 kva'],
    ['H&M', 'hm h m'],
    ['rice.Beans, rice', 'ricebeans rice beans'],
    ['新iPad用品', '新 ipad 用 品 用品'],
  ]) {
    assert.equal(extractTerms(text).join(' '), terms);
  }
});

test('terms are short, free of syntax, and the same in every Unicode form', () => {
  const texts = fc.oneof(
    ...['binary', 'grapheme', 'grapheme-ascii'].map((unit) => fc.string({ unit, size: 'medium' })),
  );
  const property = fc.property(texts, (text) => {
    for (const term of extractTerms(text)) assert.match(term, /^[\p{L}\p{M}\p{N}.]{1,40}$/u);
    assert.deepEqual(extractTerms(text.normalize('NFD')), extractTerms(text.normalize('NFC')));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
