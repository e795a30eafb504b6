export default {
  conversation_closed: {
    status: 403,
    en: 'Our staff closed this chat after a report.',
    fr: 'Notre équipe a fermé cette discussion à la suite d’un signalement.',
  },
  too_many_events: {
    status: 429,
    en: 'A connection can have {limit} events waiting. Wait for their answers.',
    fr: 'Une connexion peut avoir {limit} événements en attente. Attendez leurs réponses.',
  },
};
