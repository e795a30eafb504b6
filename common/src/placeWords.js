import { foldText } from './words.js';

// Letters that carry no accent to strip, as people type them on a plain keyboard.
const PLAIN = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ə: 'a', ß: 'ss', æ: 'ae', œ: 'oe' };

/** The words of a place name, folded alike when the town list is built and when it is searched. */
export const placeWords = (text) =>
  foldText(text)
    .replace(/['‘’`ʻʼ]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];
