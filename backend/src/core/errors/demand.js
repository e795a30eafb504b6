export default {
  loan_terms_missing: {
    status: 400,
    en: 'A loan offer also needs: {fields}.',
    fr: 'Une offre de prêt doit aussi préciser : {fields}.',
  },
  loan_amount_zero: {
    status: 400,
    en: 'A loan must lend more than zero.',
    fr: 'Le montant prêté doit être supérieur à zéro.',
  },
  date_passed: {
    status: 400,
    en: 'Choose a date that has not passed.',
    fr: 'Choisissez une date qui n’est pas passée.',
  },
  unverified_lender: {
    status: 403,
    en: 'Only a verified business can offer a loan.',
    fr: 'Seul un commerce vérifié peut proposer un prêt.',
  },
  request_not_open: {
    status: 409,
    en: 'This request is no longer open.',
    fr: 'Cette demande n’est plus ouverte.',
  },
  request_not_reopenable: {
    status: 409,
    en: 'A request can be reopened only after its order is cancelled.',
    fr: 'Une demande ne peut être rouverte qu’après l’annulation de sa commande.',
  },
  stay_dates_passed: {
    status: 409,
    en: 'The check-in date has passed. Post a new request with new dates.',
    fr: 'La date d’arrivée est passée. Publiez une nouvelle demande avec d’autres dates.',
  },
  seller_out_of_reach: {
    status: 409,
    en: 'This seller has no open branch for this category within the radius. Widen it, or ask without this seller.',
    fr: 'Ce vendeur n’a aucun point de vente ouvert pour cette catégorie dans ce rayon. Élargissez-le, ou publiez sans ce vendeur.',
  },
  branches_closed: {
    status: 409,
    en: 'Your branches near this buyer are closed. Reopen one to make an offer.',
    fr: 'Vos points de vente proches de cet acheteur sont fermés. Rouvrez-en un pour faire une offre.',
  },
  too_many_offers: {
    status: 409,
    en: 'A business can make at most {limit} offers on one request.',
    fr: 'Un commerce peut faire au plus {limit} offres sur une même demande.',
  },
  already_raised: {
    status: 409,
    en: 'This request is already raised.',
    fr: 'Cette demande est déjà mise en avant.',
  },
  already_offered: {
    status: 409,
    en: 'You already have an offer on this request. Withdraw it to make another.',
    fr: 'Vous avez déjà une offre sur cette demande. Retirez-la pour en faire une autre.',
  },
  offer_not_live: {
    status: 409,
    en: 'This offer is no longer available.',
    fr: 'Cette offre n’est plus disponible.',
  },
  product_not_offerable: {
    status: 409,
    en: 'Choose one of this business’s products that is on sale in the request’s category.',
    fr: 'Choisissez un produit de ce commerce, en vente dans la catégorie de la demande.',
  },
  branch_out_of_reach: {
    status: 409,
    en: 'The offer must come from a branch within the request’s radius that sells what you offer.',
    fr: 'L’offre doit venir d’une adresse située dans le rayon de la demande et qui vend ce que vous proposez.',
  },
  ai_unavailable: {
    status: 503,
    en: 'Photos cannot be described just now. Type what you need instead.',
    fr: 'Les photos ne peuvent pas être décrites pour le moment. Écrivez plutôt ce qu’il vous faut.',
  },
};
