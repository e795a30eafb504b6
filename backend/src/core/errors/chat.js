export default {
  too_many_events: {
    status: 429,
    en: 'A connection can have {limit} events waiting. Wait for their answers.',
    fr: 'Une connexion peut avoir {limit} événements en attente. Attendez leurs réponses.',
  },
};
