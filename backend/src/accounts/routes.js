import {
  emailCodeSchema,
  profileSchema,
  verifyCodeSchema,
} from '@askaround/common/schemas/accounts';
import { redeemCode, sendCode } from './emailCodes.js';
import { endSession, startSession } from './sessions.js';
import { findOrCreateUser, readProfile, updateProfile } from './users.js';

// No transaction, because a wrong guess must stay counted when the call is refused.
const signInStep = {
  method: 'post',
  open: true,
  transaction: false,
  prepare: ({ rateLimits, ip }) => rateLimits.spend('too_many_sign_ins', ip),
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
      return startSession(ctx, await findOrCreateUser(ctx.db, email, ctx.language));
    },
  },
  // Ends this device's session and closes its sockets.
  { method: 'post', path: '/auth/sign-out', handle: endSession },
  // The caller's own account.
  { method: 'get', path: '/me', handle: (ctx) => readProfile(ctx, ctx.user.id) },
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
