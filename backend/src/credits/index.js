import { pollStoreRefunds } from './storeRefunds.js';
import { finishPurchase } from './topUps.js';

export { routes } from './routes.js';

export const tasks = { finish_purchase: finishPurchase, poll_store_refunds: pollStoreRefunds };

// One attempt each, since the next poll covers the same period.
export const schedule = ['17 * * * * poll_store_refunds ?max=1'];
