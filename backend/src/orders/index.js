import { mailInvitation } from './invitationMail.js';

export { erase, eraseBusiness } from './erase.js';
export { routes } from './routes.js';

export const tasks = { mail_invitation: mailInvitation };
