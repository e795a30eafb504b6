/** What credits buy and earn. The app shows these numbers, and the server charges them. */
export const BOOST_CREDITS_PER_DAY = 10;
export const BOOST_DAYS = [1, 3, 7];
export const RAISE_CREDITS = 5;
export const RAISE_HOURS = 48;
export const REFERRAL_CREDITS = 20;

/** Each id is also the product's id in both app stores, which set its price in money. */
export const PACKS = [
  { id: 'credits_50', credits: 50 },
  { id: 'credits_150', credits: 150 },
  { id: 'credits_500', credits: 500 },
];

export const boostCost = (days) => days * BOOST_CREDITS_PER_DAY;

/** The boost preview looks this far down a search, and calls any lower rank "100+". */
export const PREVIEW_RANKS = 100;

/** The boost preview covers every buyer within this distance of a branch. */
export const PREVIEW_RADIUS_M = 1000;

/** What a product's results count: the people who saw, opened and ordered it. */
export const PRODUCT_METRICS = ['impressions', 'opens', 'orders'];

/** The most events that one `POST /product-events` may carry. */
export const EVENTS_PER_BATCH = 200;
