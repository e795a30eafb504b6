import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

const STARTUP_TIMEOUT_MS = 120_000;

/** An API in a process of its own, for tests that kill one or need several. */
export async function spawnApi(env, { entry = 'dev/server/api.js', cwd = PROJECT_ROOT } = {}) {
  const child = spawn(process.execPath, [entry], {
    cwd,
    env: { ...process.env, LOG_LEVEL: 'info', ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const startupTimer = setTimeout(() => {
    output += `\n${entry} did not listen within ${STARTUP_TIMEOUT_MS} ms`;
    child.kill('SIGKILL');
  }, STARTUP_TIMEOUT_MS);
  const port = await new Promise((resolve, reject) => {
    let listening;
    const collect = (chunk) => {
      output += chunk;
      listening ??= /"port":(\d+),"msg":"listening"/.exec(output);
      if (listening) resolve(Number(listening[1]));
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    child.on('close', () => reject(new Error(output)));
  }).finally(() => clearTimeout(startupTimer));
  return {
    port,
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
