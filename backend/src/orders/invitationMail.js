import { blockedSql } from '../accounts/blocks.js';
import { enqueue } from '../core/jobs.js';
import { consumeRecipientQuota } from '../core/mailboxes.js';

const MAIL_TEMPLATES = {
  en: (business) => ({
    subject: 'An invitation to deliver on Askaround',
    text:
      'A business on Askaround invites you to carry its orders as a courier.\n\n' +
      `Its name: “${business}”\n\n` +
      'To accept or decline, sign in to the Askaround app with a code sent to this address, and ' +
      'open Orders. If you do not know this business, ignore this email.',
  }),
  fr: (business) => ({
    subject: 'Une invitation à livrer sur Askaround',
    text:
      'Un commerce sur Askaround vous invite à transporter ses commandes comme coursier.\n\n' +
      `Son nom : « ${business} »\n\n` +
      'Pour accepter ou refuser, connectez-vous à l’application Askaround avec un code envoyé ' +
      'à cette adresse et ouvrez Suivi. Si vous ne connaissez pas ce commerce, ignorez cet e-mail.',
  }),
};

/** Uses the recipient's language if they have an account, and otherwise the owner's `language`. */
export async function sendInvitationMail({ db, mail }, { memberId, language }) {
  const invitation = await db.row(
    `SELECT members.email, businesses.name, coalesce(users.language, $2) AS language
     FROM members
     JOIN businesses ON businesses.id = business_id
     LEFT JOIN users ON users.email = members.email
     WHERE members.id = $1 AND NOT ${blockedSql('owner_id', 'users.id')}`,
    [memberId, language],
  );
  // The invitation was deleted after the job was queued, or the recipient is blocked.
  if (!invitation) return;
  await mail.send({
    to: invitation.email,
    ...MAIL_TEMPLATES[invitation.language](invitation.name),
  });
}

/** Queues the mail for `member`'s invitation, or throws if its address is at a daily limit. */
export async function queueInvitationMail(ctx, member) {
  // A lower limit for each sender keeps one owner from using up the mailbox's whole quota.
  await consumeRecipientQuota(ctx, 'too_many_repeat_invitations', member.email, ctx.user.id);
  await consumeRecipientQuota(ctx, 'too_many_invitation_mails', member.email);
  await enqueue(ctx.db, 'mail_invitation', { memberId: member.id, language: ctx.language });
}
