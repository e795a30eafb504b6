import { ApiError } from '../core/apiError.js';
import { disconnect } from '../core/sockets.js';
import { redactStoredReplies } from './storedReplies.js';

export async function deleteAccount(ctx) {
  const { db, user, domains } = ctx;
  // An owner at the limits has 200,000 products to remove.
  await db.setStatementTimeout(120_000);
  // FOR UPDATE blocks new rows that would refer to this user, such as an order.
  const account = await db.row(
    `SELECT email, ARRAY(SELECT id FROM businesses WHERE owner_id = $1) AS business_ids
     FROM users WHERE id = $1 FOR UPDATE`,
    [user.id],
  );
  if (!account) throw new ApiError('signed_out');

  for (const domain of domains.toReversed()) await domain.erase?.(ctx);
  await db.rows('DELETE FROM users WHERE id = $1', [user.id]);
  // Other users' stored replies may describe this user or their businesses.
  await redactStoredReplies(db, [user.id, account.email, ...account.businessIds]);
  disconnect(ctx, user.id);
}
