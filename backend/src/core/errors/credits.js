export default {
  not_enough_credits: { status: 402, en: 'Not enough credits', fr: 'Crédits insuffisants' },
  top_ups_unavailable: {
    status: 503,
    en: 'Top-ups are unavailable just now.',
    fr: 'Les recharges sont indisponibles pour le moment.',
  },
  unknown_store: {
    status: 400,
    en: 'Credits are not sold through this store.',
    fr: 'Les crédits ne sont pas vendus dans cette boutique.',
  },
  bad_receipt: {
    status: 400,
    en: 'The store did not confirm this purchase.',
    fr: 'La boutique n’a pas confirmé cet achat.',
  },
  payment_pending: {
    status: 409,
    en: 'The store is still waiting for your payment. Your credits arrive once it is made.',
    fr: 'La boutique attend encore votre paiement. Vos crédits arriveront ensuite.',
  },
  bought_by_other_account: {
    status: 403,
    en: 'Another account made this purchase. Sign in with it to get the credits.',
    fr: 'Un autre compte a fait cet achat. Connectez-vous avec lui pour recevoir les crédits.',
  },
  already_credited: {
    status: 409,
    en: 'This purchase was already credited to another account.',
    fr: 'Cet achat a déjà été crédité sur un autre compte.',
  },
  unknown_referral_code: {
    status: 400,
    en: 'Nobody has this referral code. Check it with the person who invited you.',
    fr: 'Ce code de parrainage n’existe pas. Vérifiez-le auprès de la personne qui vous invite.',
  },
  own_referral_code: {
    status: 400,
    en: 'You cannot use your own referral code.',
    fr: 'Vous ne pouvez pas utiliser votre propre code de parrainage.',
  },
  referral_loop: {
    status: 400,
    en: 'You cannot use the code of someone who joined through you.',
    fr: 'Vous ne pouvez pas utiliser le code d’une personne arrivée grâce à vous.',
  },
  already_referred: {
    status: 409,
    en: 'You have already entered a referral code.',
    fr: 'Vous avez déjà saisi un code de parrainage.',
  },
  referral_too_late: {
    status: 409,
    en: 'A referral code counts only before your first top-up or request.',
    fr: 'Un code de parrainage ne compte qu’avant votre première recharge ou demande.',
  },
  hidden_product_boost: {
    status: 409,
    en: 'Buyers cannot see this product, so it cannot be boosted.',
    fr: 'Les acheteurs ne voient pas ce produit : il ne peut pas être boosté.',
  },
};
