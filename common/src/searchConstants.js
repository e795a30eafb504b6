// Apart from schemas/search.js, so that the app's first screen doesn't evaluate zod.

export const SEARCH_DEFAULTS = { type: 'items', radiusKm: 25 };

/** How many of a seller's unboosted items the app shows before "N more from…". */
export const ITEMS_PER_SELLER = 3;

/** Where the server stops counting a row's other branches and folded items. */
export const COUNT_CAP = 100;
