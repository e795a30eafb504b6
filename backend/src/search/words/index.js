// How text becomes queries:
//
// 1. conditions.js takes out prices and opening hours.
// 2. analysis.js finds the words that count, the one that names the thing, and any place.
// 3. interpretation.js reduces that to what a cursor carries.
// 4. levels.js builds the tsqueries for the matches and the related rows.
//
// catalogue/terms/ indexes listings with the same grammar, and data/words/ has the word lists.
export { interpretationSchema } from './interpretation.js';
export { buildLevels } from './levels.js';
export { interpretQuery } from './query.js';
export { findListingsForRequest } from './requests.js';
