import { setSuspension } from '../accounts/users.js';
import { setConversationHidden } from '../chat/index.js';
import { cancelOpenRequestsOf, cancelRequestByStaff } from '../demand/removal.js';
import { selectHiddenReason } from './review.js';

/** A business is hidden by a decision of its own, or else for as long as its owner is suspended. */
const refreshBusinessVisibility = (db, ownerId) =>
  db.rows(
    `UPDATE businesses SET (hidden_by_staff, hidden_reason) = (
       SELECT reason IS NOT NULL, reason
       FROM coalesce(${selectHiddenReason('businesses.id')}, users.suspension_reason) AS reason
     )
     FROM users WHERE users.id = $1 AND owner_id = $1`,
    [ownerId],
  );

const SET_HIDDEN_BY_SUBJECT = {
  product: ({ db }, { subjectId }, reason) =>
    db.rows('UPDATE products SET hidden_by_staff = $2, hidden_reason = $3 WHERE id = $1', [
      subjectId,
      reason !== null,
      reason,
    ]),
  business: ({ db }, { ownerId }) => refreshBusinessVisibility(db, ownerId),
  request: (ctx, { subjectId }) => cancelRequestByStaff(ctx, subjectId),
  conversation: (ctx, { subjectId }, reason) =>
    setConversationHidden(ctx, subjectId, reason !== null),
};

/** Hides a report's subject for `reason`, or shows it if that is null. Store the decision first. */
export const setSubjectHidden = (ctx, report, reason) =>
  SET_HIDDEN_BY_SUBJECT[report.subject](ctx, report, reason);

/** Suspends an account for `reason`, or restores it if that is null. */
export async function setAccountSuspended(ctx, userId, reason) {
  await setSuspension(ctx, userId, reason);
  await refreshBusinessVisibility(ctx.db, userId);
  if (reason !== null) await cancelOpenRequestsOf(ctx, userId);
}
