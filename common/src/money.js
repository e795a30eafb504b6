import { z } from 'zod';
import { LIMITS } from './limits.js';

// From ISO 4217. Intl's figures change between versions, and phone and server must agree.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

// What people type when their keyboard lacks the symbol.
const EVERYDAY_SIGNS = {
  EUR: ['euro', 'euros'],
  INR: ['rs'],
  KES: ['sh', 'kshs'],
  KWD: ['kd'],
  NGN: ['n', '#', 'naira'],
  XAF: ['f', 'cfa'],
  XOF: ['f', 'cfa'],
};

// The zero of each script whose digits a phone's number pad may give.
const ZEROS = [...'0٠۰०০๐'].map((zero) => zero.codePointAt(0));

const SPACE = '\u00a0';
const MARKS = { en: { group: ',', decimal: '.' }, fr: { group: SPACE, decimal: ',' } };

// Plain digits, or groups under one mark: 1,500,000 and the Indian 15,00,000 alike.
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([ ,.'])(?:\d{2,3}\1)*\d{3})$/;

const plainSign = (sign) => sign.normalize('NFKC').replace(/[\s.]/g, '').toLowerCase();

function describeCurrency(currency) {
  // A phone may ignore narrowSymbol, but it knows the symbol in the currency's own country.
  const symbol = new Intl.NumberFormat(`en-${currency.slice(0, 2)}`, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .format(0)
    .replace(/\s*0(?:\D0+)?\s*/, '');
  return {
    symbol,
    prefix: /[a-z.]$/i.test(symbol) ? symbol + SPACE : symbol,
    decimals: NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2,
    signs: ['', symbol, currency, ...(EVERYDAY_SIGNS[currency] ?? [])].map(plainSign),
  };
}

// Making an Intl formatter is slow, and lists show a price in every row.
const described = {};
const about = (currency) => (described[currency] ??= describeCurrency(currency));

/** The digits before and after the decimal mark. A whole amount has none after it. */
function splitAmount(minor, currency) {
  const { decimals } = about(currency);
  const rest = minor % 10 ** decimals;
  const whole = String((minor - rest) / 10 ** decimals);
  return rest === 0 ? [whole] : [whole, String(rest).padStart(decimals, '0')];
}

/** Minor units as people read them: "₦18,500", "12,50 €". */
export function formatMoney(minor, currency, language) {
  const { symbol, prefix } = about(currency);
  const { group, decimal } = MARKS[language];
  const [whole, ...fraction] = splitAmount(minor, currency);
  const number = [whole.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(decimal);
  return language === 'fr' ? number + SPACE + symbol : prefix + number;
}

/** Minor units as text to edit, which `typedAmount` reads back unchanged. Null gives ''. */
export function amountToText(minor, currency, language) {
  if (minor == null) return '';
  // A comma before three decimals could also be read as thousands.
  const mark = about(currency).decimals === 3 ? '.' : MARKS[language].decimal;
  return splitAmount(minor, currency).join(mark);
}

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

const NOT_A_COUNT = {
  en: 'Enter a whole number, like 12.',
  fr: 'Saisissez un nombre entier, comme 12.',
};

function toAsciiDigit(digit) {
  const values = ZEROS.map((zero) => digit.codePointAt(0) - zero);
  return values.find((value) => value >= 0 && value <= 9) ?? digit;
}

const tidy = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .replace(/[’٬]/g, "'")
    .replace(/٫/g, '.');

/** The digits and marks in typed text, if all that surrounds them is this currency's sign. */
function findNumber(typed, currency) {
  // The full stop of "Rs.50" ends an abbreviation, and is no decimal mark.
  const clean = tidy(typed).replace(/^([a-z]+)\./i, '$1');
  const [, before, number, after] = /^(\D*?)([.,]?\d(?:[\d ,.']*\d)?),?(\D*)$/.exec(clean) ?? [];
  const isOwnSign = (sign) => about(currency).signs.includes(plainSign(sign));
  return number && isOwnSign(before) && isOwnSign(after) ? number : undefined;
}

/** `{whole, fraction}` when the last comma or full stop can be a decimal mark. */
function asDecimal(number) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  if (!mark || whole.includes(mark) || !WHOLE.test(whole)) return undefined;
  return { whole: whole.replace(/\D/g, ''), fraction: fraction.replace(/0+$/, '') };
}

const asWhole = (number) =>
  WHOLE.test(number) ? { whole: number.replace(/\D/g, ''), fraction: '' } : undefined;

/** Every amount that a number may mean. Only the likes of "1,500" and "1.500" parse both ways. */
function readingsOf(number, decimals) {
  const [whole, decimal] = [asWhole(number), asDecimal(number)];
  if (!whole || !decimal) return [whole, decimal].filter(Boolean);
  if (decimals === 0) return [whole];
  if (number.includes(',')) return decimals === 3 ? [whole, decimal] : [whole];
  // A slip such as "12.505" must never become a price a thousand times too high.
  return decimals === 3 || decimal.fraction.length > decimals ? [decimal] : [whole, decimal];
}

function readAmount(typed, currency) {
  const { decimals } = about(currency);
  const number = findNumber(typed, currency);
  const readings = number ? readingsOf(number, decimals) : [];
  if (readings.length === 0) return { problem: PROBLEMS.unreadable(currency) };
  if (readings.length > 1) {
    const meanings = readings.map(({ whole, fraction }) => Number(`${whole}.${fraction}`));
    return { problem: PROBLEMS.ambiguous(...meanings) };
  }
  const [{ whole, fraction }] = readings;
  if (fraction.length > decimals) return { problem: PROBLEMS.tooPrecise(currency, decimals) };
  const minor = Number(whole + fraction.padEnd(decimals, '0'));
  return minor > LIMITS.amount ? { problem: PROBLEMS.tooLarge(currency) } : { minor };
}

const typedText = z.string().trim().max(40);

const toMinorUnits = (currency) => (typed, context) => {
  if (typed === '') return null;
  const { minor, problem } = readAmount(typed, currency);
  if (problem) context.issues.push({ code: 'custom', input: typed, params: problem });
  return minor;
};

/** A schema from a typed price to minor units. */
export const typedAmount = (currency) => typedText.min(1).transform(toMinorUnits(currency));

/** The same, for a field that may be left blank, which gives null. */
export const optionalTypedAmount = (currency) =>
  typedText.default('').transform(toMinorUnits(currency));

/** A schema from a typed count, grouped like an amount, to a number. Blank gives null. */
export const optionalTypedCount = typedText
  .overwrite(tidy)
  .refine((number) => WHOLE.test(number), { params: NOT_A_COUNT })
  .transform((number) => (number === '' ? null : Number(asWhole(number).whole)));
