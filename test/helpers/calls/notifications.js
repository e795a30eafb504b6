import { signedIn } from './rules.js';

export default {
  'GET /notifications': signedIn(),
  'GET /notifications/unread': signedIn(),
  'POST /notifications/read': signedIn(),
};
