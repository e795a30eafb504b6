import { finishPurchase } from './topUps.js';

export { routes } from './routes.js';

export const tasks = { finish_purchase: finishPurchase };
