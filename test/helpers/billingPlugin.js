import { billingStandIn } from '@askaround/dev-server/standIns/billing.js';

/** The dev store as a plug-in, for tests of the production entry that need credits. */
export default () => billingStandIn;
