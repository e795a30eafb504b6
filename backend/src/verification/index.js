export { mayRead } from './reviews.js';
export { routes } from './routes.js';
