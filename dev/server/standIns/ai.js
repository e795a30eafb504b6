export const aiStandIn = undefined;
