import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@askaround/backend/src/core/program.js';

export const APP_PORT = 8081;

const APP_FOLDER = new URL('../app/', import.meta.url);

// Otherwise the Expo CLI asks its servers about versions, and downloads a debugger.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function isAppPortOpen() {
  const socket = connect(APP_PORT, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function requireAppPort() {
  if (!(await isAppPortOpen())) return;
  throw new SetupError(`Port ${APP_PORT} is in use. Stop the program that has it, and try again.`);
}

/** Runs the Expo dev server on the app's dev entry. `exited` gives its exit code. */
export function startExpo({ apiUrl, host, isLan }) {
  const cli = createRequire(APP_FOLDER).resolve('expo/bin/cli');
  const flags = ['--port', APP_PORT, isLan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [cli, 'start', ...flags], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: {
      ...OFFLINE,
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  const stop = () => child.kill();
  process.on('exit', stop);
  return {
    exited: once(child, 'exit').then(([code]) => code),
    stop,
    /** False if it ends before it serves anything. */
    async untilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        if (await isAppPortOpen()) return true;
        await sleep(250);
      }
      return false;
    },
  };
}
