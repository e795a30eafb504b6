import { IS_OPEN } from '../states.js';

// The buyer's words stay out of it: a mailbox would keep them after the account is deleted.
const MAIL = {
  en: (business) => ({
    subject: 'A buyer nearby is asking for what you sell',
    text:
      `A new request matches ${business}. Open Demand in Askaround to make an offer.\n\n` +
      'We send at most one of these an hour. You can turn them off in your settings.',
  }),
  fr: (business) => ({
    subject: 'Un acheteur proche cherche ce que vous vendez',
    text:
      `Une nouvelle demande correspond à ${business}. ` +
      'Ouvrez Besoins dans Askaround pour faire une offre.\n\n' +
      'Nous envoyons au plus un message de ce type par heure. Vous pouvez les désactiver dans vos réglages.',
  }),
};

async function emailOwner({ db, mail }, { id, email, language, business, notifiedAt }) {
  // Claimed before sending, so that a crash can lose an email but never repeat one.
  const claimed = await db.row(
    `INSERT INTO demand_emails (owner_id) VALUES ($1)
     ON CONFLICT (owner_id) DO UPDATE SET sent_at = now()
     WHERE demand_emails.sent_at <= $2::timestamptz - interval '1 hour'
     RETURNING true`,
    [id, notifiedAt],
  );
  if (!claimed) return;
  try {
    await mail.send({ to: email, ...MAIL[language](business) });
  } catch (error) {
    await db.rows('DELETE FROM demand_emails WHERE owner_id = $1', [id]);
    throw error;
  }
}

/** Emails a request's notified owners who are not connected. A failure makes the queue try again. */
export async function emailMatchedOwners(services, { requestId }) {
  const owners = await services.db.rows(
    `SELECT DISTINCT ON (users.id) users.id, email, language, businesses.name AS business, notified_at
     FROM request_matches
     JOIN requests ON requests.id = request_id
     JOIN businesses ON businesses.id = business_id
     JOIN users ON users.id = owner_id
     WHERE request_id = $1 AND notified_at IS NOT NULL AND ${IS_OPEN}
       AND notifications @> '{"email": true}'
     ORDER BY users.id, score DESC`,
    [requestId],
  );
  if (owners.length === 0) return;

  const sockets = await services.io.in(owners.map(({ id }) => id)).fetchSockets();
  const connected = new Set(sockets.map((socket) => socket.data.user.id));
  const outcomes = await Promise.allSettled(
    owners.filter(({ id }) => !connected.has(id)).map((owner) => emailOwner(services, owner)),
  );
  const failure = outcomes.find(({ status }) => status === 'rejected');
  // Only the code: the queue logs this, and a mail server's message names the address.
  if (failure) throw new Error(`Could not email an owner (${failure.reason.code})`);
}
