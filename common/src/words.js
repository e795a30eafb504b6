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

/** The folded words of a text, in order. "Wi-Fi", "men's" and "H&M" are one each. */
export const tokensOf = (text) => foldText(text).split(UNSPACED).join(' ').match(TOKEN) ?? [];

/** A token as one term: "wi-fi" gives "wifi". */
export const wholeOf = (token) =>
  [...token.replace(/['&-]|\.(?!\d)/g, '')].slice(0, MAX_TERM_CHARS).join('');

/** The terms inside a token: "wi" and "fi", or each pair of characters in an unspaced script. */
export function piecesOf(token) {
  if (isUnspaced(token)) {
    const characters = [...token];
    return characters.slice(1).map((character, index) => characters[index] + character);
  }
  const pieces = token.replace(/^(\p{L}|qu)'|'\p{L}$/gu, '').split(/['&-]|\.(?!\d)/);
  // A size is written both as "50kg" and as "50 kg".
  return pieces
    .flatMap((piece) => /^([\d.]+)(\p{L}+)$/u.exec(piece)?.slice(1) ?? piece)
    .filter((piece) => piece !== token)
    .map(wholeOf);
}

/**
 * The distinct terms under which a text is found. They are not stemmed: a search asks for each
 * form of its words instead, so prefixes and corrections work on what the seller really wrote.
 */
export function termsOf(text) {
  const terms = tokensOf(text).flatMap((token) => [
    ...(isUnspaced(token) ? token : [wholeOf(token)]),
    ...piecesOf(token),
  ]);
  return [...new Set(terms)];
}
