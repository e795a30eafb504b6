/**
 * Every kind of notification: the type of its `subject`, and its title in each language.
 * `mailIntervalMinutes` overrides the default delay after the previous mail (see mail.js).
 */
export const NOTIFICATION_KINDS = {
  order_placed: { subject: 'order', en: 'New order', fr: 'Nouvelle commande' },
  order_updated: {
    subject: 'order',
    en: 'The buyer changed an order’s note',
    fr: 'L’acheteur a modifié la note d’une commande',
  },
  order_cancelled: {
    subject: 'order',
    en: 'An order was cancelled',
    fr: 'Une commande a été annulée',
  },
  order_assigned: {
    subject: 'order',
    en: 'You have an order to carry',
    fr: 'Vous avez une commande à livrer',
  },
  order_taken_back: {
    subject: 'order',
    en: 'The seller took an order back',
    fr: 'Le vendeur a repris une commande',
  },
  last_stock_taken: {
    subject: 'product',
    en: 'An order took the last of your stock',
    fr: 'Une commande a épuisé votre stock',
  },
  request_matched: {
    subject: 'request',
    mailIntervalMinutes: 60,
    en: 'A buyer nearby is asking for what you sell',
    fr: 'Un acheteur proche cherche ce que vous vendez',
  },
  request_directed: {
    subject: 'request',
    en: 'A buyer asked you for an offer',
    fr: 'Un acheteur vous demande une offre',
  },
  offer_received: {
    subject: 'request',
    en: 'New offer on your request',
    fr: 'Nouvelle offre sur votre demande',
  },
  offer_accepted: {
    subject: 'order',
    en: 'Your offer was accepted, and is now an order',
    fr: 'Votre offre a été acceptée et devient une commande',
  },
  offer_declined: {
    subject: 'request',
    en: 'Your offer was declined',
    fr: 'Votre offre a été refusée',
  },
  message_received: { subject: 'conversation', en: 'New message', fr: 'Nouveau message' },
  verification_approved: {
    subject: 'verification',
    en: 'Your business is verified',
    fr: 'Votre commerce est vérifié',
  },
  verification_rejected: {
    subject: 'verification',
    en: 'Your verification was rejected',
    fr: 'Votre vérification a été refusée',
  },
  product_hidden: {
    subject: 'moderation',
    en: 'Our staff hid your product',
    fr: 'Notre équipe a masqué votre produit',
  },
  product_restored: {
    subject: 'moderation',
    en: 'Our staff restored your product',
    fr: 'Notre équipe a rétabli votre produit',
  },
  business_hidden: {
    subject: 'moderation',
    en: 'Our staff hid your business',
    fr: 'Notre équipe a masqué votre commerce',
  },
  business_restored: {
    subject: 'moderation',
    en: 'Our staff restored your business',
    fr: 'Notre équipe a rétabli votre commerce',
  },
  request_hidden: {
    subject: 'moderation',
    en: 'Our staff hid your request',
    fr: 'Notre équipe a masqué votre demande',
  },
  conversation_hidden: {
    subject: 'moderation',
    en: 'Our staff closed one of your chats',
    fr: 'Notre équipe a fermé une de vos discussions',
  },
  conversation_restored: {
    subject: 'conversation',
    en: 'Our staff reopened one of your chats',
    fr: 'Notre équipe a rouvert une de vos discussions',
  },
  account_suspended: {
    subject: 'moderation',
    en: 'Your account is suspended',
    fr: 'Votre compte est suspendu',
  },
  account_restored: {
    subject: 'moderation',
    en: 'Your account is restored',
    fr: 'Votre compte est rétabli',
  },
};
