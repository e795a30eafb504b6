export { events } from './events.js';
export { mayRead } from './parties.js';
export { erase, eraseBusiness, setConversationHidden } from './removal.js';
export { routes } from './routes.js';
