import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { isPortInUse } from './appPort.js';

const APP_FOLDER = new URL('../app/', import.meta.url);

// Otherwise the Expo CLI asks its servers about versions, and downloads a debugger.
const EXPO_DEFAULTS = { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo dev server on the app's dev entry. `exited` gives its exit code. */
export function startExpo({ apiUrl, host, port, isLan }) {
  const cli = createRequire(APP_FOLDER).resolve('expo/bin/cli');
  const flags = ['--port', port, isLan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [cli, 'start', ...flags], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: {
      ...EXPO_DEFAULTS,
      // Expo Go on an iPhone opens only projects from a signed-in CLI, which offline mode prevents.
      EXPO_OFFLINE: isLan ? '0' : '1',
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
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        if (await isPortInUse(port)) return true;
        await sleep(250);
      }
      return false;
    },
  };
}
