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
      'Les vérificateurs d’Askaround liront les derniers messages de cette discussion. L’autre personne n’en sera informée que s’ils interviennent.',
    send: 'Envoyer le signalement',
    sent: 'Merci. Un vérificateur examinera votre signalement.',
  },
  subjects: {
    product: 'Produit',
    business: 'Commerce',
    request: 'Demande',
    conversation: 'Discussion',
  },
  queue: {
    open: {
      empty: 'Aucun signalement en attente',
      emptyText: 'Les nouveaux signalements s’affichent ici, les plus anciens en premier.',
    },
    closed: {
      empty: 'Aucune décision pour l’instant',
      emptyText:
        'Les signalements traités restent ici\u00a0: vous pourrez réafficher un contenu ou rétablir un compte.',
    },
  },
  review: {
    title: 'Signalement',
    hidden: 'Contenu masqué',
    reporter: 'Auteur du signalement',
    deletedAccount: 'Compte supprimé',
    evidence: 'Contenu signalé',
    noEvidence: 'Il n’y a ni autre texte ni photo.',
    viewNow: 'Voir la page',
    account: 'Compte signalé',
    ownerName: 'Nom',
    ownerEmail: 'E-mail',
    businessName: 'Commerce',
    ownerReportCount: 'Signalements reçus',
    decisions: 'Décisions sur ce compte',
    decide: 'Décider',
    reason: 'Motif',
    ownerReason: 'La personne signalée le lira. Ne nommez pas l’auteur du signalement.',
    internalReason: 'Seuls les vérificateurs le liront.',
  },
  actions: {
    dismiss: {
      label: 'Classer sans suite',
      effect: 'Rien ne change, et personne n’est prévenu.',
      done: 'Signalement classé',
    },
    hide: {
      label: 'Masquer',
      effect: {
        product: 'Les acheteurs ne peuvent plus trouver, ouvrir ni commander ce produit.',
        business: 'Les acheteurs ne trouvent plus ce commerce ni ses produits.',
        request: 'La demande est annulée et ses offres sont refusées. C’est définitif.',
        conversation: 'La discussion est fermée pour les deux personnes.',
      },
      done: 'Contenu masqué par l’équipe',
    },
    unhide: {
      label: 'Réafficher',
      effect: 'Annule la décision de masquer ce contenu.',
      done: 'Contenu réaffiché',
    },
    suspend: {
      label: 'Suspendre le compte',
      effect:
        'La personne ne peut plus utiliser Askaround. Ses commerces sont masqués, ses demandes et offres prennent fin.',
      done: 'Compte suspendu',
    },
    restore: {
      label: 'Rétablir le compte',
      effect: 'La personne retrouve Askaround. Ce qui a été masqué séparément le reste.',
      done: 'Compte rétabli',
    },
  },
  notices: {
    title: 'Décisions de l’équipe',
    empty: 'Aucune décision vous concernant',
    emptyText: 'Si l’équipe d’Askaround masque un de vos contenus, le motif s’affichera ici.',
  },
};
