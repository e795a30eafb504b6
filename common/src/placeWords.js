import { foldText } from './words.js';

/** The words of a place name, folded alike when the town list is built and when it is searched. */
export const placeWords = (text) =>
  foldText(text)
    .replace(/['ʻ]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
