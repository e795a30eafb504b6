import { startApp } from './app.js';
import { createSmtpMail } from './src/core/mail.js';
import { loadPlugin } from './src/core/plugins.js';
import { closeOnSignal, runProgram } from './src/core/program.js';
import { readSettings } from './src/core/settings.js';

await runProgram(async (env) => {
  const settings = readSettings(env);
  const app = await startApp({
    settings,
    mail: createSmtpMail(settings),
    ai: await loadPlugin('AI_PROVIDER', env),
    billing: await loadPlugin('BILLING_PROVIDER', env),
  });
  closeOnSignal(app);
});
