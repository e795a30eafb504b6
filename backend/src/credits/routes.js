import { PACKS } from '@askaround/common/credits';
import { referralSchema } from '@askaround/common/schemas/accounts';
import { topUpSchema } from '@askaround/common/schemas/credits';
import { paging } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { readProfile } from '../accounts/users.js';
import { listLines } from './ledger.js';
import { enterReferral, getReferralStatus } from './referrals.js';
import { handleStoreNotification } from './storeRefunds.js';
import { creditPurchase, verifyPurchase } from './topUps.js';

export const routes = [
  // The caller's balance and ledger, newest first.
  {
    method: 'get',
    path: '/credits',
    query: z.object(paging),
    async handle(ctx) {
      const account = await readProfile(ctx, ctx.user.id);
      return {
        balance: account.creditBalance,
        referral: await getReferralStatus(ctx, account),
        ...(await listLines(ctx.db, ctx.user.id, ctx.query)),
      };
    },
  },
  // The packs, and the stores whose receipts this server can check.
  {
    method: 'get',
    path: '/credits/packs',
    handle: ({ billing }) => ({
      items: PACKS,
      nextCursor: null,
      stores: billing ? [...billing.keys()] : [],
    }),
  },
  // Trades a store's receipt for credits.
  {
    method: 'post',
    path: '/credits/topup',
    body: topUpSchema,
    prepare: (ctx) => verifyPurchase(ctx, ctx.body),
    handle: (ctx) => creditPurchase(ctx, ctx.body, ctx.prepared),
  },
  // The stores' webhook for refunds. The billing plug-in parses and authenticates the body.
  {
    method: 'post',
    path: '/credits/store-notifications',
    isPublic: true,
    rateLimitExemption: 'Only a body that a store has signed reaches the database.',
    transaction: false,
    body: z.looseObject({}),
    handle: (ctx) => handleStoreNotification(ctx, ctx.body),
  },
  // Says who invited the caller. Both are paid at the caller's first top-up or request.
  {
    method: 'post',
    path: '/me/referral',
    body: referralSchema,
    async handle(ctx) {
      await enterReferral(ctx, ctx.body.code);
      return readProfile(ctx, ctx.user.id);
    },
  },
];
