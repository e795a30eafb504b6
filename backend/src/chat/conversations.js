import { blockedSql } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { prepared } from '../core/database.js';
import { readCursor, toPage } from '../core/paging.js';

// A business can open a conversation from any offer, so that alone must not identify the buyer.
const IS_BUYER_NAME_VISIBLE = `(c.buyer_id = $1 OR c.buyer_has_written
  OR EXISTS (SELECT FROM orders WHERE buyer_id = c.buyer_id AND business_id = c.business_id))`;

/** SQL select list for `c`, a row of `conversations`, as user $1 sees it. */
const CONVERSATION_COLUMNS = `
  c.id, c.buyer_id, c.business_id, c.last_message_at, c.revision, c.activity, c.hidden_by_staff,
  CASE WHEN c.buyer_id = $1 THEN 'buyer' ELSE 'business' END AS side,
  CASE WHEN c.buyer_id = $1 THEN buyer_unread ELSE owner_unread END AS unread_count,
  ${blockedSql('c.buyer_id', 'c.owner_id')} AS blocked,
  EXISTS (SELECT FROM blocks WHERE blocker_id = $1
          AND blocked_id IN (c.buyer_id, c.owner_id)) AS blocked_by_me,
  (SELECT json_build_object('id', id,
                            'name', CASE WHEN ${IS_BUYER_NAME_VISIBLE} THEN name ELSE '' END)
   FROM users WHERE id = c.buyer_id) AS buyer,
  (SELECT json_build_object('id', id, 'name', name, 'logoUrl', logo_url,
                            'categories', categories, 'verified', verification = 'verified')
   FROM businesses WHERE id = c.business_id) AS business,
  (SELECT json_build_object('id', id, 'number', number, 'revision', revision,
                            'senderId', sender_id, 'clientId', client_id, 'body', body,
                            'photoUrl', photo_url, 'product', product, 'reactions', reactions,
                            'read', read_at IS NOT NULL)
   FROM messages
   WHERE conversation_id = c.id AND number = c.last_number AND NOT c.hidden_by_staff) AS last_message`;

// $2 is the `side` filter and $3 the `businessId` filter. Either can be null.
const AS_BUYER = `buyer_id = $1 AND $2::text IS DISTINCT FROM 'business' AND $3::uuid IS NULL
  AND NOT hidden_by_staff`;
const AS_OWNER = `owner_id = $1 AND $2::text IS DISTINCT FROM 'buyer'
  AND ($3::uuid IS NULL OR business_id = $3) AND NOT hidden_by_staff`;

const selectLatest = (condition) => `(
  SELECT * FROM conversations WHERE ${condition} AND activity < $4
  ORDER BY activity DESC LIMIT $5)`;

const SELECT_PAGE = prepared(`
  SELECT ${CONVERSATION_COLUMNS}
  FROM (${selectLatest(AS_BUYER)} UNION ALL ${selectLatest(AS_OWNER)}
        ORDER BY activity DESC LIMIT $5) c
  ORDER BY c.activity DESC`);

const SELECT_ONE = prepared(`
  SELECT ${CONVERSATION_COLUMNS},
         (SELECT count(*) FROM orders JOIN businesses ON businesses.id = business_id
          WHERE buyer_id = c.buyer_id AND owner_id = c.owner_id AND is_open AND status = 'placed'
         ) AS placed_order_count
  FROM conversations c WHERE id = $2 AND $1 IN (buyer_id, owner_id)`);

const COUNT_UNREAD = prepared(`
  SELECT coalesce(sum(unread), 0) AS unread_count FROM (
    SELECT buyer_unread AS unread FROM conversations WHERE ${AS_BUYER} AND buyer_unread > 0
    UNION ALL
    SELECT owner_unread FROM conversations WHERE ${AS_OWNER} AND owner_unread > 0) sides`);

const toConversationView = ({ activity, ...conversation }) => conversation;

export async function listConversations({ db, user }, { side, businessId, cursor, limit }) {
  const beforeActivity = readCursor(cursor) ?? Number.MAX_SAFE_INTEGER;
  const rows = await db.rows(SELECT_PAGE, [user.id, side, businessId, beforeActivity, limit + 1]);
  return toPage(rows, limit, (row) => row.activity, toConversationView);
}

export async function readConversation({ db, user }, conversationId) {
  const row = await db.row(SELECT_ONE, [user.id, conversationId]);
  if (!row) throw new ApiError('not_found');
  return toConversationView(row);
}

export const countUnreadMessages = ({ db, user }, { side, businessId }) =>
  db.row(COUNT_UNREAD, [user.id, side, businessId]);
