import { deleteExpiredCodes } from './emailCodes.js';
import { deleteExpiredNonces } from './identities.js';
import { deleteExpiredSessions } from './sessions.js';

export { routes } from './routes.js';

export const tasks = {
  cleanup_accounts: ({ db }) =>
    Promise.all([deleteExpiredCodes(db), deleteExpiredNonces(db), deleteExpiredSessions(db)]),
};

export const schedule = ['17 * * * * cleanup_accounts'];
