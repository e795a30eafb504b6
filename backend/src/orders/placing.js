import { DIRECT_ORDER_CATEGORIES } from '@askaround/common/categories';
import { LIMITS } from '@askaround/common/limits';
import { requireCanDeal } from '../accounts/blocks.js';
import { recordOrder } from '../boosts/events.js';
import { TAKES_ORDERS } from '../catalogue/visibility.js';
import { ApiError } from '../core/apiError.js';
import { acceptOffer } from '../demand/settle.js';
import { notifyUser } from '../notifications/index.js';
import { replaceLegs } from './legs.js';
import { invalidateOrders, notifyOrderParties } from './notify.js';
import { readOrder } from './reading.js';
import { lockProduct, takeStock } from './stock.js';

/**
 * The seller at `branchId`, if it can take an order from the caller. The locks make a concurrent
 * deletion of the business or of either account wait for the order.
 */
async function lockSeller({ db, user }, branchId) {
  const seller = await db.row(
    `SELECT business_id, owner_id, businesses.hidden_by_staff,
            ${TAKES_ORDERS} AS takes_orders,
            json_build_object(
              'id', branches.id, 'name', branches.name, 'address', address, 'hours', hours
            ) AS branch
     FROM users buyer, branches
     JOIN businesses ON businesses.id = business_id
     JOIN users seller ON seller.id = owner_id
     WHERE buyer.id = $1 AND branches.id = $2
     FOR KEY SHARE OF buyer, seller, businesses`,
    [user.id, branchId],
  );
  if (!seller || seller.hiddenByStaff) throw new ApiError('not_on_sale');
  await requireCanDeal(db, user.id, seller.ownerId);
  if (!seller.takesOrders) throw new ApiError('branch_closed');
  return seller;
}

async function assertBelowOpenOrderLimit({ db, user }) {
  // The lock serialises one buyer's orders, so that concurrent ones cannot exceed the limit.
  await db.rows('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [user.id]);
  const { count } = await db.row('SELECT count(*) FROM orders WHERE buyer_id = $1 AND is_open', [
    user.id,
  ]);
  const limit = LIMITS.openOrdersPerBuyer;
  if (count >= limit) throw new ApiError('too_many_open_orders', { limit });
}

const notifyLastStockTaken = (ctx, { ownerId, businessId }, product) =>
  notifyUser(ctx, {
    userId: ownerId,
    kind: 'last_stock_taken',
    role: 'owner',
    businessId,
    subjectId: product.id,
    values: { title: product.title },
  });

/** `product` is absent for an offer that links none. */
async function createOrder(ctx, seller, product, terms) {
  const { db, user } = ctx;
  const { ownerId } = seller;
  const remainingStock = product ? await takeStock(db, product, terms.quantity) : null;
  const tookStock = remainingStock !== null;
  const order = await db.row(
    `INSERT INTO orders (buyer_id, business_id, branch, product_id, photo, took_stock, category,
                         title, quantity, unit_price, currency, note, offer_id, offer_note, loan,
                         request_text, extras)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     RETURNING id, seq AS number, buyer_id, business_id, title, quantity`,
    [
      ...[user.id, seller.businessId, seller.branch, product?.id, product?.photo, tookStock],
      ...[terms.category, terms.title, terms.quantity, terms.unitPrice, terms.currency, terms.note],
      ...[terms.offerId, terms.offerNote ?? '', terms.loan, terms.requestText ?? '', terms.extras],
    ],
  );
  const holderIds = [ownerId, user.id];
  await replaceLegs(db, order.id, holderIds);
  if (product) await recordOrder(ctx, product.id);

  const kind = terms.offerId ? 'offer_accepted' : 'order_placed';
  await notifyOrderParties(ctx, kind, { ...order, ownerId }, [ownerId]);
  if (remainingStock === 0) await notifyLastStockTaken(ctx, seller, product);
  invalidateOrders(ctx, holderIds, 'Product');
  return readOrder(ctx, order.id);
}

export async function placeProductOrder(ctx, { productId, branchId, quantity, unitPrice, note }) {
  const seller = await lockSeller(ctx, branchId);
  await assertBelowOpenOrderLimit(ctx);
  const product = await lockProduct(ctx.db, productId, branchId);
  if (!product?.isOnSale || product.hiddenByStaff) throw new ApiError('not_on_sale');
  const { category, title, price, currency } = product;
  if (!DIRECT_ORDER_CATEGORIES.includes(category)) throw new ApiError('needs_request');
  if (price !== unitPrice) throw new ApiError('price_changed');
  const limit = Math.floor(LIMITS.amount / price);
  if (quantity > limit) throw new ApiError('total_too_large', { limit }, { field: 'quantity' });

  const terms = { category, title, quantity, unitPrice, currency, note };
  return createOrder(ctx, seller, product, terms);
}

export async function placeOfferOrder(ctx, offerId, { note }) {
  const { offer, request } = await acceptOffer(ctx, offerId);
  const seller = await lockSeller(ctx, offer.branchId);
  await assertBelowOpenOrderLimit(ctx);
  const product = offer.productId && (await lockProduct(ctx.db, offer.productId, offer.branchId));
  if (product?.hiddenByStaff) throw new ApiError('not_on_sale');
  const { price, termMonths, totalRepayable } = offer;
  return createOrder(ctx, seller, product, {
    category: request.category,
    title: offer.title,
    quantity: 1,
    unitPrice: price,
    currency: offer.currency,
    note,
    offerId,
    offerNote: offer.note,
    loan: termMonths && { amount: price, termMonths, totalRepayable },
    requestText: request.text,
    extras: request.extras,
  });
}
