import { prepared } from '../core/database.js';
import { readCursor, toPage } from '../core/paging.js';
import { requireThread } from './parties.js';

export const MESSAGE_COLUMNS = `id, conversation_id, number, revision, sender_id, client_id,
  body, photo_url, product, sent_at, read_at, reactions`;

// Numbers have no gaps, so a page is a range of them, whatever plan PostgreSQL picks.
const SELECT_EARLIER = prepared(`
  SELECT ${MESSAGE_COLUMNS} FROM messages
  WHERE conversation_id = $1 AND number < $2::bigint AND number >= $2::bigint - $3
  ORDER BY number DESC`);

const SELECT_CHANGED = prepared(`
  SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = $1 AND revision > $2::bigint
  ORDER BY revision LIMIT $3`);

async function readHistoryPage(db, thread, { cursor, limit }) {
  const before = readCursor(cursor) ?? thread.lastNumber + 1;
  const rows = await db.rows(SELECT_EARLIER, [thread.id, before, limit + 1]);
  return toPage(rows, limit, (message) => message.number);
}

async function readChangesPage(db, thread, { cursor, limit, since }) {
  const rows = await db.rows(SELECT_CHANGED, [thread.id, readCursor(cursor) ?? since, limit + 1]);
  return toPage(rows, limit, (message) => message.revision);
}

export async function listMessages(ctx, conversationId) {
  // Read before the messages, so that the pages hold every change up to the returned `revision`.
  const thread = await requireThread(ctx, conversationId);
  const readPage = ctx.query.since === undefined ? readHistoryPage : readChangesPage;
  const { revision, readByOther } = thread;
  return { ...(await readPage(ctx.db, thread, ctx.query)), revision, readByOther };
}
