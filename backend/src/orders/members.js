import { LIMITS } from '@askaround/common/limits';
import { blockedSql } from '../accounts/blocks.js';
import { requireOwner } from '../catalogue/owners.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { unassignCourier } from './couriers.js';
import { queueInvitationMail } from './invitationMail.js';

const STATUS = `CASE WHEN user_id IS NULL THEN 'invited' ELSE 'accepted' END`;

// Null unless user $1 has proven the address: an invitation belongs to the mailbox's owner.
const CALLER_EMAIL = '(SELECT email FROM users WHERE id = $1 AND email_is_proven)';

// A block hides a pending invitation from user $1. The owner's view is unchanged, since otherwise
// inviting addresses would reveal which one belongs to the blocked user.
const IS_VISIBLE_TO_CALLER = `(members.email = ${CALLER_EMAIL}
  AND (members.user_id IS NOT NULL OR NOT ${blockedSql('owner_id', '$1')}))`;

// `users` is joined by user_id, so a pending invitation does not reveal whether it has an account.
const SELECT_MEMBERS = `
  SELECT members.id, seq, business_id, businesses.name AS business_name, members.email,
         user_id, users.name, ${STATUS} AS status
  FROM members
  JOIN businesses ON businesses.id = business_id
  LEFT JOIN users ON users.id = user_id`;

const toMemberView = ({ seq, ...member }) => member;

const findMember = (db, { businessId, email }) =>
  db.row(`${SELECT_MEMBERS} WHERE business_id = $1 AND members.email = $2`, [businessId, email]);

async function invalidateMembers(ctx, { businessId, email }) {
  const users = await ctx.db.rows(
    `SELECT owner_id AS id FROM businesses WHERE id = $1
     UNION SELECT id FROM users WHERE email = $2`,
    [businessId, email],
  );
  const userIds = users.map(({ id }) => id);
  emitCacheInvalidation(ctx, userIds, 'Member', 'Order');
}

async function createInvitation({ db, user }, { businessId, email }) {
  const { isOwn, count } = await db.row(
    `SELECT email = $3 AS is_own, (SELECT count(*) FROM members WHERE business_id = $2)
     FROM users WHERE id = $1`,
    [user.id, businessId, email],
  );
  if (isOwn) throw new ApiError('own_invitation', {}, { field: 'email' });
  const limit = LIMITS.membersPerBusiness;
  if (count >= limit) throw new ApiError('too_many_members', { limit });

  await db.rows('INSERT INTO members (business_id, email) VALUES ($1, $2)', [businessId, email]);
  return findMember(db, { businessId, email });
}

/** Invites `email`, or mails its pending invitation again. An accepted member gets no mail. */
export async function inviteCourier(ctx, businessId, email) {
  await requireOwner(ctx, businessId, { lock: true });
  const key = { businessId, email };
  const member = (await findMember(ctx.db, key)) ?? (await createInvitation(ctx, key));
  if (member.status === 'invited') {
    await queueInvitationMail(ctx, member);
    await invalidateMembers(ctx, member);
  }
  return toMemberView(member);
}

export async function acceptInvitation(ctx, businessId) {
  const accepted = await ctx.db.row(
    `UPDATE members SET user_id = $1 FROM businesses
     WHERE business_id = $2 AND businesses.id = $2 AND ${IS_VISIBLE_TO_CALLER}
     RETURNING business_id, email`,
    [ctx.user.id, businessId],
  );
  if (!accepted) throw new ApiError('not_found');
  await invalidateMembers(ctx, accepted);
  return toMemberView(await findMember(ctx.db, accepted));
}

/** The owner removes a courier or an invitation; the person invited declines or leaves. */
export async function removeMember(ctx, businessId, memberId) {
  const member = await ctx.db.row(
    `DELETE FROM members USING businesses
     WHERE members.id = $3 AND business_id = $2 AND businesses.id = $2
       AND (owner_id = $1 OR email = ${CALLER_EMAIL})
     RETURNING business_id, email, user_id`,
    [ctx.user.id, businessId, memberId],
  );
  if (!member) throw new ApiError('not_found');
  if (member.userId) await unassignCourier(ctx, member);
  await invalidateMembers(ctx, member);
  return { id: memberId };
}

async function listMembersWhere(db, condition, value, { status, limit, cursor }) {
  const rows = await db.rows(
    `${SELECT_MEMBERS}
     WHERE ${condition} AND ($2::text IS NULL OR ${STATUS} = $2) AND ($3::bigint IS NULL OR seq < $3)
     ORDER BY seq DESC LIMIT $4`,
    [value, status, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit, toMemberView);
}

export async function listMembers(ctx, businessId, query) {
  await requireOwner(ctx, businessId);
  return listMembersWhere(ctx.db, 'business_id = $1', businessId, query);
}

export const listMemberships = ({ db, user }, query) =>
  listMembersWhere(db, IS_VISIBLE_TO_CALLER, user.id, query);
