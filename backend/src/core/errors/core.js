export default {
  invalid_input: { status: 400, en: '{field}: {problem}', fr: '{field} : {problem}' },
  unreadable_call: {
    status: 400,
    en: 'The address or body of this call could not be read.',
    fr: 'L’adresse ou le contenu de cet appel est illisible.',
  },
  bad_cursor: {
    status: 400,
    en: 'This list is out of date. Load it again from the top.',
    fr: 'Cette liste n’est plus à jour. Rechargez-la depuis le début.',
  },
  signed_out: { status: 401, en: 'Sign in to continue.', fr: 'Connectez-vous pour continuer.' },
  account_suspended: {
    status: 403,
    en: 'Your account is suspended. Reason: {reason}',
    fr: 'Votre compte est suspendu. Motif : {reason}',
  },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    fr: 'Votre compte n’est pas autorisé à faire cela.',
  },
  not_found: {
    status: 404,
    en: 'This is not here any more, or never was.',
    fr: 'Cet élément n’existe pas ou n’existe plus.',
  },
  key_reused: {
    status: 409,
    en: 'This Idempotency-Key was already used for a different call.',
    fr: 'Cette Idempotency-Key a déjà servi pour un autre appel.',
  },
  body_too_large: {
    status: 413,
    en: 'A call can carry at most {limit} MB.',
    fr: 'Un appel ne peut pas dépasser {limit} Mo.',
  },
  too_many_writes: {
    status: 429,
    rateLimit: { limit: 600, per: 'minute' },
    en: 'You can make {limit} changes a minute. Wait a moment.',
    fr: 'Vous pouvez faire {limit} modifications par minute. Patientez un instant.',
  },
  write_queue_timeout: {
    status: 429,
    en: 'This change waited over {limit} seconds behind your others, and was not saved. Try again.',
    fr: 'Cette modification a attendu plus de {limit} secondes derrière vos autres modifications et n’a pas été enregistrée. Réessayez.',
  },
  too_many_searches: {
    status: 429,
    rateLimit: { limit: 300, per: 'minute' },
    en: 'You can search {limit} times a minute. Wait a moment.',
    fr: 'Vous pouvez lancer {limit} recherches par minute. Patientez un instant.',
  },
  too_many_codes: {
    status: 429,
    rateLimit: { limit: 5, per: 'hour' },
    en: 'An address can get {limit} codes an hour. Use the last email’s code or backup code, or try later.',
    fr: 'Une adresse peut recevoir {limit} codes par heure. Utilisez le code ou le code de secours du dernier e-mail, ou réessayez plus tard.',
  },
  too_many_sign_ins: {
    status: 429,
    rateLimit: { limit: 600, per: 'hour' },
    en: 'This network has used its {limit} sign-in attempts for the hour. Try later.',
    fr: 'Ce réseau a épuisé ses {limit} tentatives de connexion par heure. Réessayez plus tard.',
  },
  too_many_uploads: {
    status: 429,
    rateLimit: { limit: 500, per: 'day' },
    en: 'You can upload {limit} files a day.',
    fr: 'Vous pouvez envoyer {limit} fichiers par jour.',
  },
  too_many_requests: {
    status: 429,
    rateLimit: { limit: 50, per: 'day' },
    en: 'You can post {limit} requests a day.',
    fr: 'Vous pouvez publier {limit} demandes par jour.',
  },
  too_many_descriptions: {
    status: 429,
    rateLimit: { limit: 50, per: 'day' },
    en: 'You can have {limit} photos described a day. Type what you need instead.',
    fr: 'Vous pouvez faire décrire {limit} photos par jour. Écrivez plutôt ce qu’il vous faut.',
  },
  too_many_invitations: {
    status: 429,
    rateLimit: { limit: 200, per: 'day' },
    en: 'You can send {limit} invitations a day.',
    fr: 'Vous pouvez envoyer {limit} invitations par jour.',
  },
  too_many_messages: {
    status: 429,
    rateLimit: { limit: 120, per: 'minute' },
    en: 'You can send {limit} messages a minute. Wait a moment.',
    fr: 'Vous pouvez envoyer {limit} messages par minute. Patientez un instant.',
  },
  server_fault: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    fr: 'Un problème est survenu de notre côté. Réessayez.',
  },
  unavailable: {
    status: 503,
    en: 'Askaround is briefly unavailable. Try again in a moment.',
    fr: 'Askaround est momentanément indisponible. Réessayez dans un instant.',
  },
};
