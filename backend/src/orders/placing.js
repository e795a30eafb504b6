import { DIRECT_ORDER_CATEGORIES } from '@askaround/common/categories';
import { LIMITS } from '@askaround/common/limits';
import { requireCanDeal } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { acceptOffer } from '../demand/settle.js';
import { announceOrder, planLegs } from './legs.js';
import { readOrder } from './reading.js';
import { lockProduct, takeStock } from './stock.js';

/** Who sells at a branch. Neither side's account can be deleted until the order is made. */
async function holdSeller({ db, user }, branchId) {
  const seller = await db.row(
    `SELECT business_id, owner_id, json_build_object(
              'id', branches.id, 'name', branches.name, 'address', address, 'hours', hours
            ) AS branch
     FROM users buyer, branches
     JOIN businesses ON businesses.id = business_id
     JOIN users seller ON seller.id = owner_id
     WHERE buyer.id = $1 AND branches.id = $2
     FOR KEY SHARE OF buyer, seller`,
    [user.id, branchId],
  );
  if (!seller) throw new ApiError('not_on_sale');
  await requireCanDeal(db, user.id, seller.ownerId);
  return seller;
}

async function createOrder(ctx, seller, product, terms) {
  const { db, user } = ctx;
  const tookStock = Boolean(product) && (await takeStock(db, product, terms.quantity));
  const { id } = await db.row(
    `INSERT INTO orders (buyer_id, business_id, branch, product_id, photo, took_stock, category,
                         title, quantity, unit_price, currency, note, offer_id, offer_note, loan,
                         request_text, extras)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     RETURNING id`,
    [
      ...[user.id, seller.businessId, seller.branch, product?.id, product?.photo, tookStock],
      ...[terms.category, terms.title, terms.quantity, terms.unitPrice, terms.currency, terms.note],
      ...[terms.offerId, terms.offerNote ?? '', terms.loan, terms.requestText ?? '', terms.extras],
    ],
  );
  const holderIds = [seller.ownerId, user.id];
  await planLegs(db, id, holderIds);
  announceOrder(ctx, holderIds, 'Product');
  return readOrder(ctx, id);
}

export async function orderProduct(ctx, { productId, branchId, quantity, unitPrice, note }) {
  const seller = await holdSeller(ctx, branchId);
  const product = await lockProduct(ctx.db, productId, branchId);
  if (!product?.isOnSale) throw new ApiError('not_on_sale');
  const { category, title, price, currency } = product;
  if (!DIRECT_ORDER_CATEGORIES.includes(category)) throw new ApiError('needs_request');
  if (price !== unitPrice) throw new ApiError('price_changed');
  const limit = Math.floor(LIMITS.amount / price);
  if (quantity > limit) throw new ApiError('total_too_large', { limit }, { field: 'quantity' });

  const terms = { category, title, quantity, unitPrice, currency, note };
  return createOrder(ctx, seller, product, terms);
}

export async function orderFromOffer(ctx, offerId, { note }) {
  const { offer, request } = await acceptOffer(ctx, offerId);
  const seller = await holdSeller(ctx, offer.branchId);
  const product = offer.productId && (await lockProduct(ctx.db, offer.productId, offer.branchId));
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
