const MAX_TERM_CHARS = 40;

// Accents, Hebrew and Arabic vowel signs, and invisible marks. The marks of Thai, Hindi or
// Japanese spell different words, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u0640|\p{Cf}/gu;

// Letters that Unicode doesn't take apart, each with what people type in its place.
const PLAIN_LETTERS = Object.fromEntries(
  'ł:l ß:ss ø:o æ:ae œ:oe đ:d ð:d þ:th ħ:h ı:i ɛ:e ɔ:o ŋ:n ɓ:b ɗ:d ɖ:d ƙ:k ς:σ ة:ه ى:ي ی:ي ک:ك'
    .split(' ')
    .map((pair) => pair.split(':')),
);
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

// Thai, Lao, Burmese, Khmer, kana, Chinese and Korean, where no space marks the end of a word.
const UNSPACED =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]+)/u;
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['&.-][\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;
const PLAIN_TOKEN = new RegExp(`^[a-z]{1,${MAX_TERM_CHARS}}$`);
const THOUSANDS_COMMA = /(\d),(?=\d{3}(?!\d))/g;
const DECIMAL_COMMA = /((?:^|[^\d,])\d+),(?=\d{1,2}(?![\d,]))/g;

// These are written both with and without a space: "50kg" and "iphone13".
const SIZE = /^([\d.]+)(\p{L}+)$/u;
const MODEL = /^(\p{L}{3,})(\d+)$/u;

/** Lower case with no accents, for comparing what people type. */
export const foldText = (text) =>
  text
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[™℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[\u2010-\u2013]/g, '-')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(ARABIC_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .normalize('NFC');

export const isUnspaced = (token) => UNSPACED.test(token);

/** The folded words of a text, in order. "Wi-Fi", "men's", "H&M" and "12,5" are one each. */
export const splitTokens = (text) =>
  foldText(text)
    .replace(THOUSANDS_COMMA, '$1')
    .replace(DECIMAL_COMMA, '$1.')
    .split(UNSPACED)
    .join(' ')
    .match(TOKEN) ?? [];

/** A token as one term: "wi-fi" gives "wifi". */
export function toTerm(token) {
  if (PLAIN_TOKEN.test(token)) return token;
  return [...token.replace(/['&-]|\.(?!\d)/g, '')].slice(0, MAX_TERM_CHARS).join('');
}

/** The terms inside a token: "wi" and "fi", or each pair of characters in an unspaced script. */
export function splitCompound(token) {
  if (PLAIN_TOKEN.test(token)) return [];
  if (isUnspaced(token)) {
    const characters = [...token];
    return characters.slice(1).map((character, index) => characters[index] + character);
  }
  return token
    .replace(/^(\p{L}|qu)'|'\p{L}$/gu, '')
    .split(/['&-]|\.(?!\d)/)
    .flatMap((part) => (SIZE.exec(part) ?? MODEL.exec(part))?.slice(1) ?? part)
    .filter((part) => part !== token)
    .map(toTerm);
}

/** The terms under which a token is indexed. In an unspaced script, each character is one too. */
export const listTokenTerms = (token) => [
  ...(isUnspaced(token) ? token : [toTerm(token)]),
  ...splitCompound(token),
];

/** The distinct terms of a text. They are not stemmed, so prefixes and typos can be compared. */
export function extractTerms(text) {
  const terms = new Set();
  for (const token of splitTokens(text)) {
    if (PLAIN_TOKEN.test(token)) terms.add(token);
    else listTokenTerms(token).forEach((term) => terms.add(term));
  }
  return [...terms];
}
