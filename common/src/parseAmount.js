import { LIMITS } from './limits.js';
import { formatMoney, getCurrencyInfo } from './money.js';

// What people type when their keyboard lacks the symbol.
const INFORMAL_SIGNS = {
  EUR: ['euro', 'euros'],
  GHS: ['ghc', 'gh¢', '₵', 'cedi', 'cedis'],
  INR: ['rs'],
  KES: ['sh', 'shs', 'kshs', 'bob'],
  KWD: ['kd'],
  NGN: ['n', '#', 'naira'],
  TZS: ['sh', 'shs', 'tshs'],
  UGX: ['sh', 'shs', 'ushs'],
  XAF: ['f', 'cfa'],
  XOF: ['f', 'cfa'],
  ZMW: ['k'],
};

// Suffixes that scale an amount, as in "5k" and "1.5 million". "mil" is left out: it is a million
// in English, and a common spelling of the French "mille".
const MAGNITUDES = [
  { exponent: 3, pattern: /^ ?(?:thousand|mille|k)(?![a-z])/i },
  { exponent: 6, pattern: /^ ?(?:millions?|mn?)(?![a-z])/i },
  { exponent: 9, pattern: /^ ?(?:billion|milliards?|bn)(?![a-z])/i },
];

// "500/=" and "500/-" mean 500 and no cents, in East Africa and South Asia.
const NO_CENTS_MARK = / ?\/ ?[=-]$/;

// The zero of each script whose digits a phone's number pad may give.
const ZEROS = [...'0٠۰०০๐'].map((zero) => zero.codePointAt(0));

// Plain digits, or groups under one mark: 1,500,000 and the Indian 15,00,000 alike.
const INTEGER = /^(?:\d*|[1-9]\d{0,2}([ ,.'])(?:\d{2,3}\1)*\d{3})$/;

const PROBLEMS = {
  unreadable: (currency) => ({
    en: `Enter an amount in ${currency} with digits, like 1500.`,
    fr: `Saisissez un montant en ${currency} avec des chiffres, comme 1500.`,
  }),
  ambiguous: (large, small) => ({
    en: `This could mean ${large} or ${small}. Type the one that you mean.`,
    fr: `Cela peut vouloir dire ${large} ou ${small}. Saisissez le montant voulu.`,
  }),
  tooPrecise: (currency, decimals) => ({
    en: `Amounts in ${currency} have ${decimals ? `at most ${decimals}` : 'no'} decimals.`,
    fr: `Un montant en ${currency} ${decimals ? `a au plus ${decimals}` : 'n’a pas de'} décimales.`,
  }),
  tooLarge: (currency) => ({
    en: `Enter ${formatMoney(LIMITS.amount, currency, 'en')} or less.`,
    fr: `Saisissez ${formatMoney(LIMITS.amount, currency, 'fr')} ou moins.`,
  }),
};

function toAsciiDigit(digit) {
  const values = ZEROS.map((zero) => digit.codePointAt(0) - zero);
  return values.find((value) => value >= 0 && value <= 9) ?? digit;
}

const normalizeText = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .replace(/[’٬]/g, "'")
    .replace(/٫/g, '.');

const normalizeSign = (sign) => sign.normalize('NFKC').replace(/[\s.]/g, '').toLowerCase();

function isCurrencySign(sign, currency) {
  const signs = [
    '',
    getCurrencyInfo(currency).symbol,
    currency,
    ...(INFORMAL_SIGNS[currency] ?? []),
  ];
  return signs.map(normalizeSign).includes(normalizeSign(sign));
}

/** `{number, exponent}`, if only a magnitude and this currency's sign surround the digits. */
function extractNumber(typed, currency) {
  // The full stop of "Rs.50" ends an abbreviation, and is no decimal mark.
  const text = normalizeText(typed)
    .trim()
    .replace(/^([a-z]+)\./i, '$1')
    .replace(NO_CENTS_MARK, '');
  const [, before, number, after] = /^(\D*?)([.,]?\d(?:[\d ,.']*\d)?),?(\D*)$/.exec(text) ?? [];
  if (!number || !isCurrencySign(before, currency)) return undefined;
  // Checked first, because "K" is itself the sign of the kwacha, the kina and the kyat.
  const isSignRepeated = before !== '' && normalizeSign(after) === 'k';
  if (isCurrencySign(after, currency) && !isSignRepeated) return { number, exponent: 0 };
  const magnitude = MAGNITUDES.find(({ pattern }) => pattern.test(after));
  if (!magnitude || !isCurrencySign(after.replace(magnitude.pattern, ''), currency))
    return undefined;
  return { number, exponent: magnitude.exponent };
}

/** `{whole, fraction}` when the last comma or full stop can be a decimal mark. */
function parseDecimal(number) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  if (!mark || whole.includes(mark) || !INTEGER.test(whole)) return undefined;
  return { whole: whole.replace(/\D/g, ''), fraction: fraction.replace(/0+$/, '') };
}

const parseInteger = (number) =>
  INTEGER.test(number) ? { whole: number.replace(/\D/g, ''), fraction: '' } : undefined;

/** Every amount that a number may mean. Only the likes of "1,500" and "1.500" parse both ways. */
function listInterpretations({ number, exponent }, decimals) {
  const [integer, decimal] = [parseInteger(number), parseDecimal(number)];
  if (!integer || !decimal || exponent > 0) return [integer, decimal].filter(Boolean);
  if (decimals === 0) return [integer];
  if (number.includes(',')) return decimals === 3 ? [integer, decimal] : [integer];
  // A typo such as "12.505" must never become a price a thousand times too high.
  return decimals === 3 || decimal.fraction.length > decimals ? [decimal] : [integer, decimal];
}

/** Multiplies by `10 ** exponent` on the digits, which avoids floating-point rounding. */
const shiftDecimalPoint = ({ whole, fraction }, exponent) => ({
  whole: whole + fraction.slice(0, exponent).padEnd(exponent, '0'),
  fraction: fraction.slice(exponent),
});

/** Parses a typed price into `{minor}` units, or `{problem: {en, fr}}`. */
export function parseAmount(typed, currency) {
  const { decimals } = getCurrencyInfo(currency);
  const extracted = extractNumber(typed, currency);
  const amounts = (extracted ? listInterpretations(extracted, decimals) : []).map((amount) =>
    shiftDecimalPoint(amount, extracted.exponent),
  );
  if (amounts.length === 0) return { problem: PROBLEMS.unreadable(currency) };
  if (amounts.length > 1) {
    const values = amounts.map(({ whole, fraction }) => Number(`${whole}.${fraction}`));
    return { problem: PROBLEMS.ambiguous(...values) };
  }
  const { whole, fraction } = shiftDecimalPoint(amounts[0], decimals);
  if (fraction) return { problem: PROBLEMS.tooPrecise(currency, decimals) };
  const minor = Number(whole);
  return minor > LIMITS.amount ? { problem: PROBLEMS.tooLarge(currency) } : { minor };
}

/** Parses a typed count, grouped like an amount. Null when blank, and undefined when invalid. */
export function parseCount(typed) {
  const text = normalizeText(typed);
  if (text === '') return null;
  const integer = parseInteger(text);
  return integer && Number(integer.whole);
}
