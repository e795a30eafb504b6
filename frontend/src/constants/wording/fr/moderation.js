export default {
  reasons: {
    scam: 'Arnaque ou fraude',
    illegal: 'Illégal ou dangereux',
    abuse: 'Injurieux ou choquant',
    spam: 'Spam',
    other: 'Autre chose',
  },
  report: {
    title: {
      product: 'Signaler ce produit',
      business: 'Signaler ce commerce',
      request: 'Signaler cette demande',
      conversation: 'Signaler cette discussion',
    },
    reason: 'Quel est le problème\u00a0?',
    note: 'Précisions',
    privacy: 'Seuls les vérificateurs d’Askaround savent qui envoie un signalement.',
    chatPrivacy:
      'Les vérificateurs d’Askaround liront les derniers messages de cette discussion. L’autre personne ne saura pas qui l’a signalée.',
    send: 'Envoyer le signalement',
    sent: 'Merci. Un vérificateur examinera votre signalement.',
  },
};
