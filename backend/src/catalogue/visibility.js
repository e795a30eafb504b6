/** SQL for why buyers don't see a row of `products` joined to `businesses`; null if they do. */
export const HIDDEN_BECAUSE = 'hidden_because(products, businesses)';

export const IS_VISIBLE = `(${HIDDEN_BECAUSE} IS NULL)`;
