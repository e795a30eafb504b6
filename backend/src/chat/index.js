export { events } from './events.js';
export { erase, mayRead } from './parties.js';
export { routes } from './routes.js';
