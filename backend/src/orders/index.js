import { sendInvitationMail } from './invitationMail.js';

export { erase, eraseBusiness } from './erase.js';
export { routes } from './routes.js';

export const mailTasks = { mail_invitation: sendInvitationMail };
