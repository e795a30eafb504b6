import { startMailServer } from './mailServer.js';
import { spawnApi } from './processes.js';
import { createSandbox } from './sandbox.js';

/**
 * Production's surroundings for one test: a database, a media folder and a mail server. `start`
 * runs the production entry there, from PRODUCTION_ROOT if that names a pruned copy of the project.
 */
export async function createDeployment(t) {
  const [sandbox, mail] = await Promise.all([createSandbox(), startMailServer()]);
  const env = {
    ...sandbox.env,
    APP_SECRET: 'a secret for this test alone',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Askaround <hello@example.test>',
    CURRENCY: 'NGN',
    HOST: '127.0.0.1',
    AI_PROVIDER: '',
    BILLING_PROVIDER: '',
  };
  const processes = [];
  t.after(async () => {
    await Promise.all([...processes.map((api) => api.stop('SIGKILL')), mail.stop()]);
    await sandbox.remove();
  });

  async function start(settings) {
    const api = await spawnApi(
      { ...env, ...settings },
      { entry: 'backend/server.js', cwd: process.env.PRODUCTION_ROOT },
    );
    processes.push(api);
    return api;
  }
  return { env, mail, start };
}
