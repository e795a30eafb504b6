import * as accounts from './accounts/index.js';
import * as boosts from './boosts/index.js';
import * as catalogue from './catalogue/index.js';
import * as chat from './chat/index.js';
import * as core from './core/index.js';
import * as credits from './credits/index.js';
import * as demand from './demand/index.js';
import * as erasure from './erasure/index.js';
import * as flow from './flow/index.js';
import * as media from './media/index.js';
import * as moderation from './moderation/index.js';
import * as notifications from './notifications/index.js';
import * as orders from './orders/index.js';
import * as search from './search/index.js';
import * as spending from './spending/index.js';
import * as verification from './verification/index.js';

/**
 * Every domain, in the order in which they may import one another. Each exports any of:
 *
 * - `routes`: HTTP calls, and `events`: socket events by name (see core/actions.js)
 * - `tasks`: job handlers by name, `(services, payload) => …`, and `schedule`: crontab lines
 * - `mailTasks`: job handlers that send one mail each. A permanent rejection is not retried
 * - `mayRead(ctx, file)`: whether the caller may see a private upload
 * - `erase(ctx)`: what must happen before the caller's account is deleted
 * - `eraseBusiness(ctx, businessId)`: what must happen before one business is deleted
 */
export const domains = [
  core,
  accounts,
  notifications,
  media,
  credits,
  catalogue,
  verification,
  search,
  boosts,
  flow,
  demand,
  orders,
  chat,
  spending,
  moderation,
  erasure,
];
