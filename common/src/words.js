/** Lower case with no accents, for comparing what people type. */
export const foldText = (text) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The distinct terms under which a text is found. */
export const termsOf = (text) => [...new Set(foldText(text).match(/[\p{L}\p{N}]+/gu))];
