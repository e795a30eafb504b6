import { startApp } from '@askaround/backend/app.js';
import { createDatabaseIfMissing } from './databases.js';
import { readDevSettings } from './settings.js';
import { aiStandIn } from './standIns/ai.js';
import { billingStandIn } from './standIns/billing.js';
import { createMailbox } from './standIns/mailbox.js';

export const NO_RATE_LIMITS = {
  assertWithinLimit() {},
  async consumeQuota() {},
  async refundQuota() {},
};

/** The production app with stand-ins handed in. Tests replace any of them through `services`. */
export async function startDevApi(env, services) {
  const settings = readDevSettings(env);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const mailbox = createMailbox();
  return startApp({
    settings,
    mail: mailbox,
    ai: aiStandIn,
    billing: billingStandIn,
    extraRoutes: [mailbox.route],
    ...(env.DEV_RATE_LIMITS === 'off' && { rateLimits: NO_RATE_LIMITS }),
    ...services,
  });
}
