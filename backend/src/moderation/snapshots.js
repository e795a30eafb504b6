import { readBusiness } from '../catalogue/businesses.js';
import { readProduct } from '../catalogue/productViews.js';
import { requireThread } from '../chat/parties.js';
import { ApiError } from '../core/apiError.js';
import { readAsBusiness } from '../demand/businessView.js';

const MESSAGE_COUNT = 30;

async function requireRow(db, sql, id) {
  const row = await db.row(sql, [id]);
  if (!row) throw new ApiError('not_found');
  return row;
}

const getSeller = (db, businessId) =>
  requireRow(
    db,
    `SELECT id AS business_id, owner_id, 'owner' AS owner_role, name AS title
     FROM businesses WHERE id = $1`,
    businessId,
  );

async function snapshotProduct(ctx, id) {
  const { businessId, title, description, photos } = await readProduct(ctx, id);
  return { ...(await getSeller(ctx.db, businessId)), title, description, photoUrls: photos };
}

async function snapshotBusiness(ctx, id) {
  const { description, logoUrl } = await readBusiness(ctx, id);
  return { ...(await getSeller(ctx.db, id)), description, photoUrls: logoUrl ? [logoUrl] : [] };
}

async function snapshotRequest(ctx, id) {
  const { text, photos } = await readAsBusiness(ctx, id);
  const { buyerId } = await requireRow(ctx.db, 'SELECT buyer_id FROM requests WHERE id = $1', id);
  return { ownerId: buyerId, ownerRole: 'buyer', title: text, photoUrls: photos };
}

async function snapshotConversation(ctx, id) {
  const { businessId, otherId } = await requireThread(ctx, id);
  const seller = await getSeller(ctx.db, businessId);
  const messages = await ctx.db.rows(
    `SELECT id, sender_id = $2 AS from_reporter, body, photo_url, sent_at FROM messages
     WHERE conversation_id = $1 ORDER BY number DESC LIMIT $3`,
    [id, ctx.user.id, MESSAGE_COUNT],
  );
  return {
    ...seller,
    ownerId: otherId,
    ownerRole: otherId === seller.ownerId ? 'owner' : 'buyer',
    photoUrls: messages.flatMap(({ photoUrl }) => photoUrl ?? []),
    messages: messages.toReversed(),
  };
}

const SNAPSHOT_BY_SUBJECT = {
  product: snapshotProduct,
  business: snapshotBusiness,
  request: snapshotRequest,
  conversation: snapshotConversation,
};

/** Who is responsible for a subject, and its content. Throws unless the caller may read it. */
export const takeSnapshot = async (ctx, subject, subjectId) => ({
  description: '',
  messages: [],
  ...(await SNAPSHOT_BY_SUBJECT[subject](ctx, subjectId)),
});
