export default {
  own_report_subject: {
    status: 409,
    en: 'You cannot report something of your own.',
    fr: 'Vous ne pouvez pas signaler ce qui vous appartient.',
  },
  decision_unavailable: {
    status: 409,
    en: 'This decision no longer applies. Another reviewer may have acted first.',
    fr: 'Cette décision ne s’applique plus. Un autre vérificateur a peut-être déjà agi.',
  },
  too_many_reports: {
    status: 429,
    rateLimit: { limit: 50, per: 'day' },
    en: 'You can send {limit} reports a day.',
    fr: 'Vous pouvez envoyer {limit} signalements par jour.',
  },
};
