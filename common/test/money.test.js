import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LANGUAGES } from '../src/languages.js';
import { LIMITS } from '../src/limits.js';
import { amountToText, formatMoney, formatPrice } from '../src/money.js';
import { optionalTypedAmount, optionalTypedCount, typedAmount } from '../src/schemas/money.js';
import { inLanguage } from '../src/schemas/problems.js';

/** The minor units, or the message shown at the field. */
function read(typed, currency, language = 'en') {
  const { data, error } = typedAmount(currency).safeParse(typed, inLanguage(language));
  return error ? error.issues[0].message : data;
}

const SEEDED = { seed: 7, numRuns: 2000 };
const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: LIMITS.amount }));
const currencies = fc.constantFrom(...Intl.supportedValuesOf('currency'));
const languages = fc.constantFrom(...LANGUAGES);

test('a price is read however people write it', () => {
  const spellings = [
    ['EUR', 1250, ['12,50', '12.50', '12,5', ' 12.5 ', '12,50 €', '€12.50', '12.50 eur']],
    ['EUR', 150_000, ['1.500,00', '1 500,00', '1\u202f500', '1’500.00', '1500.000', '1500,']],
    ['EUR', 50, ['.5', ',50', '0.500', '0,500', '€.50']],
    ['NGN', 150_000, ['1,500', '1 500', '₦1,500.00', 'N1500', 'ngn 1,500', '1500 naira', '1500.']],
    ['NGN', 150_000, ['１，５００', '١٬٥٠٠', '\u200e1500\n']],
    ['NGN', 0, ['0', '0.00']],
    ['INR', 15_000_000, ['1,50,000', 'Rs.150000', '₹1,50,000.00']],
    ['JPY', 10_000, ['10000', '10,000', '¥10,000', '10000.00']],
    ['XOF', 1_500_000, ['1.500.000', '1 500 000 FCFA', '1500000F']],
    ['XOF', 10_000, ['10.000']],
    ['KWD', 18_600, ['18.60', '18,6', '18.600', 'KD 18.600']],
    ['KWD', 1_500_250, ['1,500.250', '1 500,250', '1500,250']],
  ];
  for (const [currency, minor, texts] of spellings) {
    for (const typed of texts) assert.equal(read(typed, currency), minor, `${typed} ${currency}`);
  }
});

test('a magnitude after the number scales it', () => {
  const spellings = [
    ['NGN', 500_000, ['5k', '5K', '5 k', '₦5k', 'N5k', '5k naira', '5 thousand']],
    ['NGN', 150_000_000, ['1.5m', '1,5M', '1.5 million', '1500k', '1.5mn']],
    ['NGN', 123_456, ['1.23456k']],
    ['NGN', 200_000_000_000, ['2bn', '2 milliards']],
    ['XOF', 2500, ['2,5k', '2,5 k FCFA', '2.5 mille']],
    ['EUR', 1_200_000, ['12k€']],
  ];
  for (const [currency, minor, texts] of spellings) {
    for (const typed of texts) assert.equal(read(typed, currency), minor, `${typed} ${currency}`);
  }
});

test('a scaled amount is exact, whatever its decimals', () => {
  const isExact = (hundredths) =>
    read(`${(hundredths / 100).toFixed(2)}k`, 'NGN') === hundredths * 1000;
  fc.assert(fc.property(fc.nat(10_000_000), isExact), SEEDED);
});

test('a scaled amount that could mean two things is refused', () => {
  assert.match(read('1,250k', 'NGN'), /could mean 1250000 or 1250\./);
});

test('a currency whose sign is K is not scaled by its sign', () => {
  assert.deepEqual([read('5 K', 'ZMW'), read('K5k', 'ZMW')], [500, 500_000]);
});

test('the no-cents mark after an amount is accepted', () => {
  for (const typed of ['500/=', '500/-', 'Ksh 500 /=', '500 bob']) {
    assert.equal(read(typed, 'KES'), 50_000, typed);
  }
});

test('a price of zero is put in words for its category', () => {
  const formatZero = (category) => formatPrice({ price: 0, currency: 'NGN', category }, 'en');
  assert.deepEqual(['swap', 'services', 'food'].map(formatZero), [
    'Straight swap',
    'Price to be agreed',
    'Free',
  ]);
});

test('a swap with a top-up shows its amount', () => {
  assert.equal(formatPrice({ price: 50_000, currency: 'NGN', category: 'swap' }, 'en'), '₦500');
});

test('a price that could mean two amounts gets a message that names both', () => {
  assert.match(read('1,500', 'KWD'), /could mean 1500 or 1\.5\./);
  assert.match(read('12.500', 'EUR'), /could mean 12500 or 12\.5\./);
  assert.match(read('18,605', 'TND', 'fr'), /peut vouloir dire 18605 ou 18\.605\./);
});

test('what is not a price in this currency is refused with its cause', () => {
  for (const typed of [
    'free',
    '-5',
    '5kg',
    '5 mil',
    '$20',
    '12 50',
    '1,5,0',
    '1e3',
    '10-20',
    '1,500,0',
  ]) {
    assert.match(read(typed, 'NGN'), /Enter an amount in NGN/, typed);
  }
  assert.equal(read('  ', 'NGN'), 'This is required.');
  assert.equal(read('12.505', 'EUR'), 'Amounts in EUR have at most 2 decimals.');
  assert.equal(read('10.5', 'JPY'), 'Amounts in JPY have no decimals.');
  assert.equal(read('10000000000.01', 'NGN'), 'Enter ₦10,000,000,000 or less.');
});

test('an optional amount is null when blank', () => {
  const schema = optionalTypedAmount('NGN');
  const typed = [' ', undefined, '0', '20'];
  assert.deepEqual(
    typed.map((text) => schema.parse(text)),
    [null, null, 0, 2000],
  );
});

test('a count may be grouped or blank, but not negative or fractional', () => {
  const count = (typed) => optionalTypedCount.safeParse(typed).data;
  assert.deepEqual(['1,200', ' 1 200', '1.200', '0', ''].map(count), [1200, 1200, 1200, 0, null]);
  for (const typed of ['-1', '1.5', '0.500', 'ten']) assert.equal(count(typed), undefined, typed);
});

test('amounts show the narrow symbol, and decimals only when there are some', () => {
  const shown = (...args) => formatMoney(...args).replaceAll('\u00a0', ' ');
  assert.equal(shown(1_850_000, 'NGN', 'en'), '₦18,500');
  assert.equal(shown(1_850_005, 'NGN', 'fr'), '18 500,05 ₦');
  assert.equal(shown(1250, 'EUR', 'en'), '€12.50');
  assert.equal(shown(0, 'USD', 'en'), '$0');
  assert.equal(shown(10_000, 'JPY', 'en'), '¥10,000');
  assert.equal(shown(18_600, 'KWD', 'en'), 'KWD 18.600');
});

test('a price that is reopened and saved again never changes', () => {
  const unchanged = (minor, currency, language) =>
    read(amountToText(minor, currency, language), currency) === minor;
  fc.assert(fc.property(amounts, currencies, languages, unchanged), SEEDED);
});

test('a shown price that is pasted back is never read as another amount', () => {
  const neverMisread = (minor, currency, language) => {
    const result = read(formatMoney(minor, currency, language), currency);
    return result === minor || /could mean/.test(result);
  };
  fc.assert(fc.property(amounts, currencies, languages, neverMisread), SEEDED);
});

test('any text gives a whole amount within the limit, or a message', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0159 .,'-₦Ne") });
  const safe = (typed) => {
    const result = read(typed, 'NGN');
    if (typeof result === 'string') return result.endsWith('.');
    return Number.isInteger(result) && result >= 0 && result <= LIMITS.amount;
  };
  fc.assert(fc.property(texts, safe), SEEDED);
});
