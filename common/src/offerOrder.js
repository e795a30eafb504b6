import { DIRECT_ORDER_CATEGORIES } from './categories.js';

// Where a price of zero means that nothing is paid. Elsewhere it is a price still to be agreed.
const FREE_CATEGORIES = [...DIRECT_ORDER_CATEGORIES, 'swap'];

/** How much less than the requested amount a loan offer lends. Zero for any other offer. */
export const getLoanShortfall = ({ price, requestedAmount }) =>
  Math.max(0, (requestedAmount ?? 0) - price);

const getTotalCost = (offer) => offer.totalRepayable ?? offer.price;

// These cost little only because they give less, or because their price is not yet known.
const isIncomparable = (offer) =>
  getLoanShortfall(offer) > 0 || (offer.price === 0 && !FREE_CATEGORIES.includes(offer.category));

/** Cheapest first, then smaller loans than requested and offers that have no price yet. */
export const compareOffersByCost = (a, b) =>
  isIncomparable(a) - isIncomparable(b) ||
  getLoanShortfall(a) - getLoanShortfall(b) ||
  getTotalCost(a) - getTotalCost(b);

export const compareOffersByDistance = (a, b) =>
  a.distanceM - b.distanceM || compareOffersByCost(a, b);
