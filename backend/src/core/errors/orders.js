export default {
  not_on_sale: {
    status: 409,
    en: 'This item is not on sale at this branch any more.',
    fr: 'Cet article n’est plus en vente dans ce point de vente.',
  },
  needs_request: {
    status: 409,
    en: 'This kind of item cannot be ordered directly. Post a request for it.',
    fr: 'Ce type d’article ne se commande pas directement. Publiez une demande.',
  },
  price_changed: {
    status: 409,
    en: 'The price has changed. Check the new price, then order again.',
    fr: 'Le prix a changé. Vérifiez le nouveau prix, puis commandez à nouveau.',
  },
  sold_out: { status: 409, en: 'This item is sold out.', fr: 'Cet article est épuisé.' },
  sold_out_at_branch: {
    status: 409,
    en: 'This item is sold out at this branch.',
    fr: 'Cet article est épuisé dans ce point de vente.',
  },
  branch_closed: {
    status: 409,
    en: 'This branch is closed for now, and takes no orders until it reopens.',
    fr: 'Ce point de vente est fermé et ne prend pas de commandes avant sa réouverture.',
  },
  too_many_open_orders: {
    status: 409,
    en: 'You can have {limit} open orders. Wait for one to be delivered, or cancel one.',
    fr: 'Vous pouvez avoir {limit} commandes en cours. Attendez une livraison ou annulez-en une.',
  },
  too_many_orders: {
    status: 429,
    rateLimit: { limit: 200, per: 'day' },
    en: 'You can place {limit} orders a day.',
    fr: 'Vous pouvez passer {limit} commandes par jour.',
  },
  not_enough_stock: {
    status: 409,
    en: 'Only {stock} left in stock.',
    fr: 'Il n’en reste que {stock} en stock.',
  },
  total_too_large: {
    status: 400,
    en: 'This total is past the limit for one order. Order {limit} or fewer.',
    fr: 'Ce total dépasse la limite d’une commande. Commandez-en {limit} au plus.',
  },
  order_finished: {
    status: 409,
    en: 'This order has already been delivered or cancelled.',
    fr: 'Cette commande a déjà été livrée ou annulée.',
  },
  order_in_transit: {
    status: 403,
    en: 'This order is on its way. Only the seller can cancel it, until {hours} hours pass with no handoff.',
    fr: 'Cette commande est en route. Seul le vendeur peut l’annuler, sauf après {hours} heures sans remise.',
  },
  order_not_in_transit: {
    status: 409,
    en: 'No courier has this order: it is already with you.',
    fr: 'Aucun coursier ne détient cette commande. Elle est déjà chez vous.',
  },
  not_holder: {
    status: 403,
    en: 'Only the person who has the order now can show its code.',
    fr: 'Seule la personne qui détient la commande peut afficher son code.',
  },
  not_next_holder: {
    status: 403,
    en: 'Someone else is due to receive this order next.',
    fr: 'C’est à quelqu’un d’autre de recevoir cette commande.',
  },
  wrong_handoff_code: {
    status: 403,
    en: 'This code is not for this order',
    fr: 'Ce code ne correspond pas à cette commande',
  },
  handoff_code_expired: {
    status: 409,
    en: 'This code is more than {hours} hours old. Ask for a new one.',
    fr: 'Ce code a plus de {hours} heures. Demandez-en un nouveau.',
  },
  not_a_courier: {
    status: 409,
    en: 'Choose only couriers who have accepted your invitation.',
    fr: 'Choisissez seulement des coursiers qui ont accepté votre invitation.',
  },
  courier_is_buyer: {
    status: 409,
    en: 'The buyer cannot be a courier of their own order.',
    fr: 'L’acheteur ne peut pas être coursier de sa propre commande.',
  },
  courier_has_carried: {
    status: 409,
    en: 'Couriers who have already received this order must stay first, in the same order.',
    fr: 'Les coursiers qui ont déjà reçu cette commande doivent rester en tête, dans le même ordre.',
  },
  courier_holds_order: {
    status: 409,
    en: 'An order is still in this courier’s hands. It must be handed over, taken back or cancelled first.',
    fr: 'Ce coursier détient encore une commande. Elle doit d’abord être remise, reprise ou annulée.',
  },
  own_invitation: {
    status: 409,
    en: 'That is your own address. As the owner, you can already hand orders over.',
    fr: 'C’est votre propre adresse. En tant que propriétaire, vous pouvez déjà remettre les commandes.',
  },
  too_many_members: {
    status: 409,
    en: 'A business can have {limit} couriers, invitations included.',
    fr: 'Un commerce peut avoir {limit} coursiers, invitations comprises.',
  },
  too_many_repeat_invitations: {
    status: 429,
    rateLimit: { limit: 5, per: 'day' },
    en: 'You can invite one address {limit} times a day.',
    fr: 'Vous pouvez inviter une même adresse {limit} fois par jour.',
  },
  too_many_invitation_mails: {
    status: 429,
    rateLimit: { limit: 10, per: 'day' },
    en: 'An address can get {limit} invitation emails a day. Try again tomorrow.',
    fr: 'Une adresse peut recevoir {limit} e-mails d’invitation par jour. Réessayez demain.',
  },
  open_orders: {
    status: 409,
    en: 'You still have open orders. They must be delivered or cancelled first.',
    fr: 'Vous avez encore des commandes en cours. Elles doivent d’abord être livrées ou annulées.',
  },
};
