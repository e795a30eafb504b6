import { LIMITS } from '@askaround/common/limits';
import { requireOwner } from '../catalogue/owners.js';
import { enqueue } from '../core/jobs.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { releaseCourier } from './couriers.js';

const STATUS = `CASE WHEN user_id IS NULL THEN 'invited' ELSE 'accepted' END`;

// An invitation is for whoever reads that mailbox, not for someone who has only claimed it.
const CALLER_EMAIL = '(SELECT email FROM users WHERE id = $1 AND email_is_proven)';

// The name comes through user_id, so until someone accepts, nothing shows that they have an account.
const MEMBERS = `
  SELECT members.id, seq, business_id, businesses.name AS business_name, owner_id, members.email,
         user_id, users.name, ${STATUS} AS status
  FROM members
  JOIN businesses ON businesses.id = business_id
  LEFT JOIN users ON users.id = user_id`;

const present = ({ seq, ...member }) => member;

const findMember = (db, { businessId, email }) =>
  db.row(`${MEMBERS} WHERE business_id = $1 AND members.email = $2`, [businessId, email]);

async function announceMember(ctx, { businessId, email }) {
  const people = await ctx.db.rows(
    `SELECT owner_id AS id FROM businesses WHERE id = $1
     UNION SELECT id FROM users WHERE email = $2`,
    [businessId, email],
  );
  const userIds = people.map((person) => person.id);
  emitCacheInvalidation(ctx, userIds, 'Member');
}

export async function invite(ctx, businessId, email) {
  const { db, user, language } = ctx;
  await requireOwner(ctx, businessId, { lock: true });
  const earlier = await findMember(db, { businessId, email });
  if (earlier) return present(earlier);

  const { isOwn, count } = await db.row(
    `SELECT email = $3 AS is_own, (SELECT count(*) FROM members WHERE business_id = $2)
     FROM users WHERE id = $1`,
    [user.id, businessId, email],
  );
  if (isOwn) throw new ApiError('own_invitation', {}, { field: 'email' });
  const limit = LIMITS.membersPerBusiness;
  if (count >= limit) throw new ApiError('too_many_members', { limit });

  await db.rows('INSERT INTO members (business_id, email) VALUES ($1, $2)', [businessId, email]);
  const member = await findMember(db, { businessId, email });
  await enqueue(db, 'mail_invitation', { memberId: member.id, language });
  await announceMember(ctx, member);
  return present(member);
}

export async function acceptInvitation(ctx, businessId) {
  const accepted = await ctx.db.row(
    `UPDATE members SET user_id = $1 WHERE business_id = $2 AND email = ${CALLER_EMAIL}
     RETURNING business_id, email`,
    [ctx.user.id, businessId],
  );
  if (!accepted) throw new ApiError('not_found');
  await announceMember(ctx, accepted);
  return present(await findMember(ctx.db, accepted));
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
  if (member.userId) await releaseCourier(ctx, member);
  await announceMember(ctx, member);
  return { id: memberId };
}

async function listWhere(db, condition, value, { status, limit, cursor }) {
  const rows = await db.rows(
    `${MEMBERS}
     WHERE ${condition} AND ($2::text IS NULL OR ${STATUS} = $2) AND ($3::bigint IS NULL OR seq < $3)
     ORDER BY seq DESC LIMIT $4`,
    [value, status, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit, present);
}

export async function listMembers(ctx, businessId, query) {
  await requireOwner(ctx, businessId);
  return listWhere(ctx.db, 'business_id = $1', businessId, query);
}

export const listMemberships = ({ db, user }, query) =>
  listWhere(db, `members.email = ${CALLER_EMAIL}`, user.id, query);
