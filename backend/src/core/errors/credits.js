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
  purchase_refunded: {
    status: 409,
    en: 'The store has refunded this purchase, so it adds no credits.',
    fr: 'La boutique a remboursé cet achat : il ne donne pas de crédits.',
  },
  bad_store_notification: {
    status: 400,
    en: 'This notification was not signed by a store for this app.',
    fr: 'Cette notification n’a pas été signée par une boutique pour cette application.',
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
  too_many_referrals: {
    status: 429,
    rateLimit: { limit: 20, per: 'day' },
    en: 'A referral code can be entered {limit} times a day. Try this one tomorrow, before your first top-up or request.',
    fr: 'Un code de parrainage peut être saisi {limit} fois par jour. Réessayez demain, avant votre première recharge ou demande.',
  },
  too_many_event_batches: {
    status: 429,
    rateLimit: { limit: 120, per: 'minute' },
    en: 'An account can send {limit} batches of product events a minute.',
    fr: 'Un compte peut envoyer {limit} lots d’événements par minute.',
  },
  too_many_boost_previews: {
    status: 429,
    rateLimit: { limit: 60, per: 'minute' },
    en: 'You can preview {limit} boosts a minute. Wait a moment.',
    fr: 'Vous pouvez afficher {limit} aperçus de boost par minute. Patientez un instant.',
  },
  hidden_product_boost: {
    status: 409,
    en: 'Buyers cannot see this product, so it cannot be boosted.',
    fr: 'Les acheteurs ne voient pas ce produit : il ne peut pas être boosté.',
  },
};
