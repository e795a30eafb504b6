import { deleteAccount } from './deleteAccount.js';
import { deleteBusiness } from './deleteBusiness.js';

export const routes = [
  // Erases the caller's account. No reply is stored, since it would belong to nobody.
  {
    method: 'delete',
    path: '/me',
    skipIdempotency: true,
    allowSuspended: true,
    handle: deleteAccount,
  },
  // Deletes a business that has no open orders. The reply says how many credits came back.
  {
    method: 'delete',
    path: '/businesses/:id',
    handle: (ctx) => deleteBusiness(ctx, ctx.params.id),
  },
];
