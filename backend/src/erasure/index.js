import { deleteAccount } from './deleteAccount.js';

export const routes = [
  // Erases the caller's account. No reply is stored, since it would belong to nobody.
  {
    method: 'delete',
    path: '/me',
    skipIdempotency: true,
    allowSuspended: true,
    handle: deleteAccount,
  },
];
