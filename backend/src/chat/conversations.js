import { blockedSql, setBlocked } from '../accounts/blocks.js';
import { prepared } from '../core/database.js';
import { readCursor, toPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { endOffersBetween } from '../demand/blocking.js';
import { lockThread } from './parties.js';

/** SQL that describes some rows of `conversations` to the user in $1. */
const describe = (threads) => `
  SELECT c.id, c.buyer_id, c.business_id, c.last_message_at, c.revision, c.activity,
         CASE WHEN c.buyer_id = $1 THEN 'buyer' ELSE 'business' END AS side,
         CASE WHEN c.buyer_id = $1 THEN buyer_unread ELSE owner_unread END AS unread_count,
         ${blockedSql('c.buyer_id', 'c.owner_id')} AS blocked,
         EXISTS (SELECT FROM blocks WHERE blocker_id = $1
                 AND blocked_id IN (c.buyer_id, c.owner_id)) AS blocked_by_me,
         (SELECT json_build_object('id', id, 'name', name)
          FROM users WHERE id = c.buyer_id) AS buyer,
         (SELECT json_build_object('id', id, 'name', name, 'logoUrl', logo_url,
                                   'categories', categories, 'verified', verification = 'verified')
          FROM businesses WHERE id = c.business_id) AS business,
         (SELECT json_build_object('id', id, 'senderId', sender_id, 'body', body,
                                   'photoUrl', photo_url, 'read', read_at IS NOT NULL)
          FROM messages WHERE conversation_id = c.id AND number = c.last_number) AS last_message
  FROM (${threads}) c ORDER BY c.activity DESC`;

const newestAs = (side) => `(
  SELECT * FROM conversations WHERE ${side} = $1 AND activity < $2
  ORDER BY activity DESC LIMIT $3)`;

const LIST = prepared(
  describe(`${newestAs('buyer_id')} UNION ALL ${newestAs('owner_id')}
            ORDER BY activity DESC LIMIT $3`),
);

const ONE = prepared(
  describe('SELECT * FROM conversations WHERE id = $2 AND $1 IN (buyer_id, owner_id)'),
);

const UNREAD = prepared(`
  SELECT coalesce(sum(unread), 0) AS unread_count FROM (
    SELECT buyer_unread AS unread FROM conversations WHERE buyer_id = $1 AND buyer_unread > 0
    UNION ALL
    SELECT owner_unread FROM conversations WHERE owner_id = $1 AND owner_unread > 0) sides`);

const present = ({ activity, ...conversation }) => conversation;

export async function listConversations({ db, user, query }) {
  const before = readCursor(query.cursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await db.rows(LIST, [user.id, before, query.limit + 1]);
  return toPage(rows, query.limit, (row) => row.activity, present);
}

export async function readConversation({ db, user }, conversationId) {
  const row = await db.row(ONE, [user.id, conversationId]);
  if (!row) throw new ApiError('not_found');
  return present(row);
}

export const countUnread = ({ db, user }) => db.row(UNREAD, [user.id]);

export async function blockOther(ctx, conversationId, isBlocked) {
  const thread = await lockThread(ctx, conversationId);
  await setBlocked(ctx.db, ctx.user.id, thread.otherId, isBlocked);
  if (isBlocked) await endOffersBetween(ctx, ctx.user.id, thread.otherId);
  emitCacheInvalidation(ctx, thread.userIds, 'Conversation', 'Request', 'Demand');
  return readConversation(ctx, thread.id);
}
