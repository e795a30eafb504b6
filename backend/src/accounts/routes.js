import {
  emailCodeSchema,
  profileSchema,
  socialSchema,
  verifyCodeSchema,
} from '@askaround/common/schemas/accounts';
import { redeemCode, sendCode } from './emailCodes.js';
import { readGoogleToken } from './google.js';
import { resolveUserByEmail, resolveUserByIdentity, issueNonce } from './identities.js';
import { endSession, startSession } from './sessions.js';
import { readProfile, updateProfile } from './users.js';

// No transaction, because a wrong guess must stay counted when the call is refused.
const signInStep = {
  method: 'post',
  isPublic: true,
  transaction: false,
  rateLimitExemption: 'There is no user yet, so `prepare` limits each network address.',
  prepare: ({ rateLimits, ip }) => rateLimits.consumeQuota('too_many_sign_ins', ip),
};

export const routes = [
  // Mails a code. The reply is the same whether or not the address has an account.
  {
    ...signInStep,
    path: '/auth/email-code',
    body: emailCodeSchema,
    async handle(ctx) {
      await sendCode(ctx, ctx.body.email);
      return { email: ctx.body.email };
    },
  },
  // Trades the code for a session. The first sign-in creates the account.
  {
    ...signInStep,
    path: '/auth/verify',
    body: verifyCodeSchema,
    async handle(ctx) {
      const { email, code } = ctx.body;
      await redeemCode(ctx, email, code);
      return startSession(ctx, await resolveUserByEmail(ctx, email));
    },
  },
  // Starts a social sign-in.
  {
    ...signInStep,
    path: '/auth/nonce',
    handle: async ({ db }) => ({ nonce: await issueNonce(db) }),
  },
  // Trades a provider's id token for a session.
  {
    ...signInStep,
    path: '/auth/social',
    body: socialSchema,
    async handle(ctx) {
      const identity = await readGoogleToken(ctx, ctx.body.idToken);
      const userId = await ctx.db.transaction((db) =>
        resolveUserByIdentity({ ...ctx, db }, identity),
      );
      return startSession(ctx, userId);
    },
  },
  // Ends this device's session and closes its sockets.
  {
    method: 'post',
    path: '/auth/sign-out',
    allowSuspended: true,
    skipIdempotency: true,
    handle: endSession,
  },
  // The caller's own account.
  {
    method: 'get',
    path: '/me',
    allowSuspended: true,
    handle: (ctx) => readProfile(ctx, ctx.user.id),
  },
  // Changes only the fields that are sent.
  {
    method: 'patch',
    path: '/me',
    body: profileSchema,
    async handle(ctx) {
      await updateProfile(ctx.db, ctx.user.id, ctx.body);
      return readProfile(ctx, ctx.user.id);
    },
  },
];
