import { findListingsForRequest } from '../../search/words/index.js';

/** Each business's best few listings that share words with a request. */
export const findWordMatches = (db, request, businesses, settings) =>
  findListingsForRequest(db, request, {
    businessIds: businesses.map(({ id }) => id),
    localWordsFile: settings.LOCAL_WORDS_FILE,
  });

/** Naming the thing scores the threshold, and the other words take it from there up to 1. */
export const scoreByWords = (listings, threshold) =>
  new Map(
    listings
      .filter(({ rankInBusiness, isMatch }) => rankInBusiness === 1 && isMatch)
      .map(({ businessId, share }) => [businessId, threshold + (1 - threshold) * share]),
  );
