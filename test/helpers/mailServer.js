import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { createClient, newEmail } from './client.js';

/**
 * A real SMTP server on loopback, which can stop and start again on the same port. A test delays or
 * rejects a step by setting an async function in `hooks`: `beforeGreeting()`,
 * `beforeRecipient(address)` or `beforeAcknowledgement()`.
 */
export async function startMailServer() {
  const messages = [];
  const hooks = {};
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: callbackify(async () => void (await hooks.beforeGreeting?.())),
      onRcptTo: callbackify(async ({ address }) => void (await hooks.beforeRecipient?.(address))),
      onData: callbackify(async (stream, { envelope }) => {
        messages.push({ to: envelope.rcptTo[0].address, raw: await text(stream) });
        await hooks.beforeAcknowledgement?.();
      }),
    });
    // A killed API resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    ({ port } = server.server.address());
  }

  /** The raw messages that `address` has received, oldest first. */
  const sentTo = (address) => messages.filter(({ to }) => to === address).map(({ raw }) => raw);

  const getSignInCode = (address) =>
    sentTo(address)
      .map((raw) => /code is (\d{6})/.exec(raw)?.[1])
      .findLast(Boolean);

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    hooks,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
    sentTo,
    getSignInCode,
    /** Signs in to a production API with the code that arrives here. */
    async signIn(apiUrl, email = newEmail()) {
      const stranger = createClient(apiUrl);
      await stranger.post('/auth/email-code', { email });
      const code = getSignInCode(email);
      const { token, user } = await stranger.post('/auth/verify', { email, code });
      return { ...createClient(apiUrl, token), user, code };
    },
  };
}
