import { randomUUID } from 'node:crypto';
import { anyone, createRule, owner, signedIn, targetEntity } from './rules.js';

export default {
  'GET /credits': signedIn(),
  'GET /credits/packs': signedIn(),
  'POST /credits/topup': signedIn(() => ({
    packId: 'credits_50',
    store: 'dev',
    receipt: randomUUID(),
  })),
  'POST /credits/store-notifications': anyone(() => ({ refundedReceipt: randomUUID() })),
  'POST /credits/spend': owner(({ seller }) => ({
    kind: 'boost',
    productId: seller.product.id,
    days: 1,
  })),
  'POST /me/referral': createRule(
    'signed in',
    'reviewer',
  )(({ owner: { user } }) => ({ code: user.referralCode })),
  'GET /products/:id/boost-preview': owner(targetEntity('product')),
  'GET /products/:id/stats': owner(targetEntity('product')),
  'POST /product-events': signedIn(({ seller }) => ({
    events: [{ productId: seller.product.id, kind: 'impression' }],
  })),
};
