import { getIdFromUrl, owner, reviewer, signedIn } from './rules.js';

export default {
  'POST /media': signedIn(() => ({ purpose: 'chat' })),
  'GET /media/:id': reviewer(({ docUrls }) => ({ id: getIdFromUrl(docUrls[0]) })),
  'GET /media/:id/link': owner(({ message }) => ({ id: getIdFromUrl(message.photoUrl) })),
};
