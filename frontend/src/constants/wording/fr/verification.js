export default {
  title: 'Vérification',
  status: {
    none: 'Pas encore vérifié',
    pending: 'En attente d’examen',
    verified: 'Vérifié',
    rejected: 'Refusé : vous pouvez renvoyer un dossier',
  },
  explained: {
    pending: 'Un vérificateur comparera vos documents au nom {{name}}. La réponse s’affichera ici.',
    verified:
      'Les acheteurs voient le badge Vérifié à côté du nom {{name}}. Si vous changez de nom, il sera réexaminé.',
  },
  intro:
    'Une fois ces deux documents contrôlés, les acheteurs voient le badge Vérifié à côté du nom {{name}}.',
  rejectedFor: 'Votre dernier dossier a été refusé : {{reason}}',
  privacy: 'Seuls vous et les vérificateurs d’Askaround pouvez voir ces fichiers.',
  documents: {
    registration: { title: 'Acte d’immatriculation', hint: 'Le nom du commerce doit y figurer.' },
    identity: {
      title: 'Votre pièce d’identité',
      hint: 'Passeport, carte d’identité ou permis de conduire.',
    },
  },
  usePdf: 'Utiliser plutôt un PDF',
  removePdf: 'Retirer {{name}}',
  tooLarge: 'Ce PDF dépasse {{limit}} Mo. Choisissez-en un plus léger, ou des photos.',
  send: 'Envoyer le dossier',
  replace: 'Envoyer d’autres documents',
  queue: {
    title: 'À examiner',
    tabs: { applications: 'Dossiers', open: 'Signalements', closed: 'Traités' },
    empty: 'Rien à examiner',
    emptyText:
      'Les nouveaux dossiers s’affichent ici dès leur arrivée, les plus anciens en premier.',
  },
  review: {
    title: 'Dossier',
    renamed: 'Renommé',
    files_one: '{{count}} fichier',
    files_other: '{{count}} fichiers',
    previousName: 'Ancien nom',
    owner: 'Propriétaire',
    documents: 'Documents',
    noDocuments: 'Ce commerce n’a envoyé aucun document. Refusez le dossier pour les lui demander.',
    kinds: {
      registration: 'Acte d’immatriculation',
      identity: 'Pièce d’identité',
      unknown: 'Document',
    },
    page: '{{name}}, {{number}} sur {{total}}',
    previousReason: 'Le dossier précédent a été refusé\u00a0: {{reason}}',
    open: 'Ouvrir {{name}}',
    approve: 'Approuver',
    reject: 'Refuser',
    rejectTitle: 'Refuser {{name}}\u00a0?',
    reason: 'Motif',
    reasonHint: 'Le propriétaire le lira, et pourra renvoyer un dossier.',
    sendRejection: 'Envoyer le refus',
    outcome: {
      verified: 'Dossier approuvé pour {{name}}.',
      rejected: 'Dossier refusé pour {{name}}.',
      replaced:
        '{{name}} a changé de nom ou de documents : un dossier plus récent remplace celui-ci.',
    },
  },
};
