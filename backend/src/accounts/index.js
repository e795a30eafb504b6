import { forgetOldCodes } from './emailCodes.js';
import { forgetOldNonces } from './identities.js';
import { forgetOldSessions } from './sessions.js';

export { routes } from './routes.js';

export const tasks = {
  tidy_accounts: ({ db }) =>
    Promise.all([forgetOldCodes(db), forgetOldNonces(db), forgetOldSessions(db)]),
};

export const schedule = ['17 * * * * tidy_accounts'];
