export default {
  wrong_code: {
    status: 400,
    en: 'That code is not right. Check the latest email.',
    fr: 'Ce code est incorrect. Vérifiez le dernier e-mail.',
  },
  code_expired: {
    status: 400,
    en: 'That code no longer works. Enter the backup code from the same email, or ask for a new one.',
    fr: 'Ce code n’est plus valable. Saisissez le code de secours du même e-mail, ou demandez-en un nouveau.',
  },
  mail_rejected: {
    status: 400,
    en: 'Mail to this address was rejected. Check it for typos.',
    fr: 'L’e-mail envoyé à cette adresse a été refusé. Vérifiez-la.',
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the email just now. Try again in a moment.',
    fr: 'Nous n’avons pas pu envoyer l’e-mail. Réessayez dans un instant.',
  },
  bad_id_token: {
    status: 400,
    en: 'Google’s answer could not be confirmed. Try signing in again.',
    fr: 'La réponse de Google n’a pas pu être confirmée. Reconnectez-vous.',
  },
  use_email_code: {
    status: 409,
    en: 'This email already has an account. Sign in to it with an emailed code.',
    fr: 'Cet e-mail a déjà un compte. Connectez-vous avec un code reçu par e-mail.',
  },
  social_unavailable: {
    status: 503,
    en: 'Signing in with Google is unavailable. Use your email instead.',
    fr: 'La connexion avec Google est indisponible. Utilisez votre e-mail.',
  },
  blocked: {
    status: 403,
    en: 'This is not possible while one of you has blocked the other.',
    fr: 'C’est impossible tant que l’un de vous a bloqué l’autre.',
  },
  own_business: {
    status: 403,
    en: 'You cannot do this with your own business.',
    fr: 'Vous ne pouvez pas faire cela avec votre propre commerce.',
  },
};
