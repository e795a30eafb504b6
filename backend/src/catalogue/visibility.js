/** SQL for why buyers don't see a row of `products` joined to `businesses`; null if they do. */
export const HIDDEN_BECAUSE = `CASE
  WHEN NOT products.active THEN 'inactive'
  WHEN products.stock = 0 THEN 'out_of_stock'
  WHEN products.category = 'cash' AND businesses.verification <> 'verified' THEN 'unverified'
END`;

export const IS_VISIBLE = `(${HIDDEN_BECAUSE} IS NULL)`;
