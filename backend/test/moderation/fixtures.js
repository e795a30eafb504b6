import { after } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { joinThread } from '@askaround/test/helpers/chat.js';
import { setReviewer } from '../../src/accounts/users.js';

export const api = await startTestApi();
after(api.close);

export const reviewer = await api.signIn();
await setReviewer(api.db, reviewer.user.email, true);

export const createReport = (reporter, subject, { id: subjectId }, fields) =>
  reporter.post('/reports', { subject, subjectId, reason: 'scam', ...fields });

export const readReport = ({ id }) => reviewer.get(`/reports/${id}`);

export const decideReport = ({ id }, action, reason = 'Advance-fee scam') =>
  reviewer.post(`/reports/${id}/decision`, { action, reason });

export async function listReportsOf({ id }, status = 'open') {
  const { items } = await reviewer.get('/reports', { status, limit: 50 });
  return items.filter(({ subjectId }) => subjectId === id);
}

export async function sendMessage(sender, conversation, body, fields) {
  const thread = await joinThread(sender, conversation.id);
  await thread.say(body, fields);
  thread.socket.close();
}
