import { ApiError } from '../core/apiError.js';
import { readConversation } from './conversations.js';
import { findProductReference } from './productReference.js';

function findParticipants({ db, user }, { businessId, offerId, orderId }) {
  if (businessId) {
    return db.row(
      `SELECT id AS business_id, $2::uuid AS buyer_id
       FROM businesses WHERE id = $1 AND NOT hidden_by_staff`,
      [businessId, user.id],
    );
  }
  if (orderId) return db.row('SELECT business_id, buyer_id FROM orders WHERE id = $1', [orderId]);
  return db.row(
    `SELECT offers.business_id, requests.buyer_id
     FROM offers JOIN requests ON requests.id = request_id WHERE offers.id = $1`,
    [offerId],
  );
}

/**
 * Finds or creates the one conversation of a buyer and a business. A business can open it only from
 * an offer or order. The result's `product` describes `subject.productId`, for the next message.
 */
export async function openConversation(ctx, subject) {
  const { db, user } = ctx;
  const { businessId, buyerId } = (await findParticipants(ctx, subject)) ?? {};
  // Locked, so that neither is deleted before the thread refers to it.
  const business = await db.row(
    `SELECT owner_id FROM businesses, users
     WHERE businesses.id = $1 AND users.id = $2 AND $3 IN (owner_id, users.id) FOR KEY SHARE`,
    [businessId, buyerId, user.id],
  );
  if (!business) throw new ApiError('not_found');
  if (business.ownerId === buyerId) throw new ApiError('own_business');

  await db.rows(
    `INSERT INTO conversations (business_id, buyer_id, owner_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [businessId, buyerId, business.ownerId],
  );
  const { id } = await db.row(
    'SELECT id FROM conversations WHERE business_id = $1 AND buyer_id = $2',
    [businessId, buyerId],
  );
  const product = await findProductReference(db, businessId, subject.productId);
  return { ...(await readConversation(ctx, id)), product };
}
