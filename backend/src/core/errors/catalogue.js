export default {
  unknown_branch: {
    status: 400,
    en: 'One of these branches was removed, or belongs to another business. Choose them again.',
    fr: 'Un de ces points de vente a été supprimé ou appartient à un autre commerce. Choisissez-les à nouveau.',
  },
  own_application: {
    status: 403,
    en: 'Another reviewer must decide on your own business.',
    fr: 'Un autre vérificateur doit se prononcer sur votre propre commerce.',
  },
  too_many_businesses: {
    status: 409,
    en: 'An account can have at most {limit} businesses.',
    fr: 'Un compte ne peut pas avoir plus de {limit} commerces.',
  },
  too_many_branches: {
    status: 409,
    en: 'A business can have at most {limit} branches.',
    fr: 'Un commerce ne peut pas avoir plus de {limit} points de vente.',
  },
  too_many_products: {
    status: 409,
    en: 'A business can have at most {limit} products.',
    fr: 'Un commerce ne peut pas avoir plus de {limit} produits.',
  },
  already_verified: {
    status: 409,
    en: 'This business is already verified.',
    fr: 'Ce commerce est déjà vérifié.',
  },
  already_decided: {
    status: 409,
    en: 'This application has already been decided.',
    fr: 'Ce dossier a déjà été traité.',
  },
  application_replaced: {
    status: 409,
    en: 'The business has changed its name or documents. Review its new application.',
    fr: 'Le commerce a changé de nom ou de documents. Examinez son nouveau dossier.',
  },
};
