import { anyone, createRule, signedIn } from './rules.js';

export default {
  'GET /health': anyone(),
  'POST /writes/settle': signedIn(() => ({ idempotencyKey: 'unused key' })),
  'POST /auth/email-code': anyone(() => ({ email: 'new@example.test' })),
  'POST /auth/verify': anyone(() => ({ email: 'nobody@example.test', code: '123456' })),
  'POST /auth/nonce': anyone(),
  'POST /auth/social': anyone(() => ({ provider: 'google', idToken: 'a.b.c' })),
  'POST /auth/sign-out': signedIn(),
  'GET /me': signedIn(),
  'PATCH /me': signedIn(() => ({ name: 'Ada' })),
  'DELETE /me': createRule('signed in', 'reviewer')(),
};
