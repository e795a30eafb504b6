import { startDevApi } from '@askaround/dev-server/startDevApi.js';
import { createClient, signIn } from './client.js';
import { createSandbox } from './sandbox.js';

/** The dev API in this process, on a database of its own. Rate limits are off unless `env` says. */
export async function startTestApi({ env, sandbox, ...services } = {}) {
  sandbox ??= await createSandbox();
  const app = await startDevApi({ ...sandbox.env, LOG_LEVEL: 'error', ...env }, services);
  const url = `http://127.0.0.1:${app.port}`;
  return {
    ...app.services,
    url,
    env: sandbox.env,
    stranger: createClient(url),
    signIn: (email) => signIn(url, email),
    async close() {
      await app.close();
      await sandbox.remove();
    },
  };
}
