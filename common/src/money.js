import { DIRECT_ORDER_CATEGORIES } from './categories.js';

// From ISO 4217. Intl's figures change between versions, and phone and server must agree.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const SPACE = '\u00a0';
const MARKS = { en: { group: ',', decimal: '.' }, fr: { group: SPACE, decimal: ',' } };

const ZERO_PRICE_LABELS = {
  en: { swap: 'Straight swap', free: 'Free', toBeAgreed: 'Price to be agreed' },
  fr: { swap: 'Troc simple', free: 'Gratuit', toBeAgreed: 'Prix à convenir' },
};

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
  };
}

// Making an Intl formatter is slow, and lists show a price in every row.
const currencyCache = {};

/** `{symbol, prefix, decimals}` for an ISO 4217 code. */
export const getCurrencyInfo = (currency) =>
  (currencyCache[currency] ??= describeCurrency(currency));

/** The digits before and after the decimal mark. A whole amount has none after it. */
function splitAmount(minor, currency) {
  const { decimals } = getCurrencyInfo(currency);
  const rest = minor % 10 ** decimals;
  const whole = String((minor - rest) / 10 ** decimals);
  return rest === 0 ? [whole] : [whole, String(rest).padStart(decimals, '0')];
}

/** Minor units as people read them: "₦18,500", "12,50 €". */
export function formatMoney(minor, currency, language) {
  const { symbol, prefix } = getCurrencyInfo(currency);
  const { group, decimal } = MARKS[language];
  const [whole, ...fraction] = splitAmount(minor, currency);
  const number = [whole.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(decimal);
  return language === 'fr' ? number + SPACE + symbol : prefix + number;
}

/** The price of a product, offer or order. Zero is put in words, which depend on the category. */
export function formatPrice({ price, currency, category }, language) {
  if (price !== 0) return formatMoney(price, currency, language);
  const labels = ZERO_PRICE_LABELS[language];
  if (category === 'swap') return labels.swap;
  return DIRECT_ORDER_CATEGORIES.includes(category) ? labels.free : labels.toBeAgreed;
}

/** Minor units as text to edit, which `typedAmount` reads back unchanged. Null gives ''. */
export function amountToText(minor, currency, language) {
  if (minor == null) return '';
  // A comma before three decimals could also be read as thousands.
  const mark = getCurrencyInfo(currency).decimals === 3 ? '.' : MARKS[language].decimal;
  return splitAmount(minor, currency).join(mark);
}
