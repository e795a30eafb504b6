export default {
  tagline: 'Trouvez-le tout près, ou demandez-le.',
  title: 'Connexion',
  intro: 'Nous vous envoyons un code à six chiffres. Première visite ? Votre compte sera créé.',
  email: 'E-mail',
  sendCode: 'Recevoir un code',
  codeTitle: 'Consultez vos e-mails',
  codeIntro: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
  code: 'Code à six chiffres',
  verify: 'Se connecter',
  resend: 'Renvoyer un code',
  resent: 'Un nouveau code est en route.',
  changeEmail: 'Changer d’e-mail',
  google: 'Continuer avec Google',
  googleFailed: 'Google n’a pas pu vous connecter. Réessayez ou utilisez votre e-mail.',
  haveCode: 'J’ai déjà un code',
  sessionExpired: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
  suspended: {
    title: 'Votre compte est suspendu',
    intro:
      'Vous ne pouvez ni acheter, ni vendre, ni discuter tant que notre équipe ne l’a pas rétabli.',
    reason: 'Motif : {{reason}}',
    delete: 'Supprimer le compte',
  },
  welcome: {
    title: 'Bienvenue sur Askaround',
    intro: 'Les vendeurs voient votre nom quand vous discutez ou commandez.',
    name: 'Votre nom',
    referral: 'Code de parrainage',
    referralHint:
      'Vous et votre parrain recevez chacun {{credits}} crédits à votre première demande ou recharge.',
    start: 'Commencer',
  },
};
