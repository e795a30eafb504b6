// `sample(market)` returns the call's input, with its path parameters under their names.
export const createRule =
  (access, actor) =>
  (sample = () => ({})) => ({ access, actor, sample });

export const anyone = createRule('anyone', 'buyer');
export const signedIn = createRule('signed in', 'buyer');
export const buyer = createRule('concerned', 'buyer');
export const owner = createRule('concerned', 'owner');
export const courier = createRule('concerned', 'courier');
export const reviewer = createRule('concerned', 'reviewer');

/** A sample whose `id` is that of the market's `entity`. */
export const targetEntity = (entity, input) => (market) => ({
  id: (market[entity] ?? market.seller[entity]).id,
  ...input,
});

export const targetBusiness = ({ seller }) => ({ businessId: seller.id });

export const getIdFromUrl = (url) => url.split('/').at(-1);
