import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createClient, newEmail } from './client.js';

/** A real SMTP server on loopback, which can stop and start again on the same port. */
export async function startMailServer() {
  const latest = new Map();
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      async onData(stream, { envelope }, done) {
        latest.set(envelope.rcptTo[0].address, await text(stream));
        done();
      },
    });
    // A killed API resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    ({ port } = server.server.address());
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop: () => new Promise((closed) => server.close(closed)),
    /** Signs in to a production API with the code that arrives here. */
    async signIn(apiUrl, email = newEmail()) {
      const stranger = createClient(apiUrl);
      await stranger.post('/auth/email-code', { email });
      const [, code] = latest.get(email).match(/code is (\d{6})/);
      const { token, user } = await stranger.post('/auth/verify', { email, code });
      return { ...createClient(apiUrl, token), user, code };
    },
  };
}
