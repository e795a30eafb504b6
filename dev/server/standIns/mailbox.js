import { email } from '@askaround/common/schemas/fields';
import { z } from 'zod';

const KEPT = 5000;

/** Stands in for SMTP: keeps the latest mail in memory and shows it at `GET /dev/mail?to=`. */
export function createMailbox() {
  const messages = [];
  const sentTo = (to) => messages.filter((message) => !to || message.to === to);
  return {
    sentTo,
    async send({ to, subject, text }) {
      messages.unshift({ to, subject, text });
      messages.splice(KEPT);
    },
    route: {
      method: 'get',
      path: '/dev/mail',
      isPublic: true,
      query: z.object({ to: email.optional() }),
      handle: ({ query }) => ({ items: sentTo(query.to) }),
    },
  };
}
