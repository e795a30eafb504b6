import { ApiError } from '../core/apiError.js';
import { disconnect } from '../core/sockets.js';

export async function deleteAccount(ctx) {
  const { db, user, domains } = ctx;
  // An owner at the limits has 200,000 products to remove.
  await db.setStatementTimeout(120_000);
  // Holds back every new row that would refer to this person, such as an order.
  const account = await db.row(
    `SELECT email, ARRAY(SELECT id FROM businesses WHERE owner_id = $1) AS business_ids
     FROM users WHERE id = $1 FOR UPDATE`,
    [user.id],
  );
  if (!account) throw new ApiError('signed_out');

  for (const domain of domains.toReversed()) await domain.erase?.(ctx);
  await db.rows('DELETE FROM users WHERE id = $1', [user.id]);
  await forgetMentions(db, [user.id, account.email, ...account.businessIds]);
  disconnect(ctx, user.id);
}

// Other people's stored replies may describe the person or their business. The keys stay, so that
// a retry still counts once.
const forgetMentions = (db, values) =>
  db.rows(
    `UPDATE stored_replies SET reply = json_strip_nulls(json_build_object('id', reply -> 'id'))
     WHERE EXISTS (SELECT FROM unnest($1::text[]) AS value WHERE strpos(reply::text, value) > 0)`,
    [values.map((value) => JSON.stringify(value))],
  );
