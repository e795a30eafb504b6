import { toNotificationView } from './views.js';

const MAX_LINES = 20;

const WORDING = {
  en: {
    batchSubject: (count) => `${count} updates on Askaround`,
    overflow: (count) => `And ${count} more.`,
    footer: 'Open Askaround to see more. You can turn these emails off in Settings.',
  },
  fr: {
    batchSubject: (count) => `${count} nouveautés sur Askaround`,
    overflow: (count) => `Et ${count} de plus.`,
    footer:
      'Ouvrez Askaround pour en savoir plus. Vous pouvez désactiver ces e-mails dans les réglages.',
  },
};

// Users' text is kept to one line, so that it can't pass for a paragraph of ours.
const formatLine = ({ title, body }) => (body ? `${title} (${body.replace(/\s+/g, ' ')})` : title);

/** Builds `{subject, text}` from rows of `NOTIFICATION_COLUMNS`. The subject has no users' text. */
export function composeNotificationMail(rows, language) {
  const { batchSubject, overflow, footer } = WORDING[language];
  const views = rows.slice(0, MAX_LINES).map((row) => toNotificationView(row, language));
  const lines = views.map(formatLine);
  if (rows.length > MAX_LINES) lines.push(overflow(rows.length - MAX_LINES));
  return {
    subject: rows.length === 1 ? views[0].title : batchSubject(rows.length),
    text: `${lines.join('\n')}\n\n${footer}`,
  };
}
