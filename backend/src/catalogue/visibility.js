/** SQL for why buyers don't see a row of `products` joined to `businesses`; null if they do. */
export const HIDDEN_BECAUSE = 'hidden_because(products, businesses)';

export const IS_VISIBLE = `(${HIDDEN_BECAUSE} IS NULL)`;

/** SQL: a row of `branches` takes orders. Outside its weekly hours it still does. */
export const TAKES_ORDERS =
  '(NOT is_temporarily_closed(branches.closed_until, branches.time_zone, now()))';

/** SQL: a row of `branches` takes orders for a row of `products` of the same business. */
export const TAKES_ORDERS_FOR_PRODUCT = `(${TAKES_ORDERS}
  AND is_available_at(products.sold_at, products.sold_out_at, branches.slot))`;

/**
 * SQL: anyone may read a row of `products` joined to `businesses`. A product that is only sold out
 * stays readable, so that its page can say so.
 */
export const IS_PUBLIC_PRODUCT = `(
  coalesce(${HIDDEN_BECAUSE}, 'out_of_stock') = 'out_of_stock'
  AND coalesce(bit_count(products.sold_at) > 0,
               EXISTS (SELECT FROM branches WHERE branches.business_id = products.business_id)))`;
