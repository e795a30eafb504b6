export const billingStandIn = undefined;
