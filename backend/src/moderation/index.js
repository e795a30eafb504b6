export { erase } from './reports.js';
export { mayRead } from './review.js';
export { routes } from './routes.js';
