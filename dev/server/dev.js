import { networkInterfaces } from 'node:os';
import { closeOnSignal, runProgram, SetupError } from '@askaround/backend/src/core/program.js';
import { chooseAppPort } from './appPort.js';
import { seedDemo } from './demo/seedDemo.js';
import { startDevApi } from './startDevApi.js';
import { startExpo } from './startExpo.js';

function findLanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new SetupError('--lan needs this computer to be on a network.');
  return found.address;
}

await runProgram(async (env) => {
  const flags = process.argv.slice(2);
  if (flags.some((flag) => flag !== '--lan')) throw new SetupError('Usage: npm run dev [-- --lan]');
  const isLan = flags.length > 0;
  const host = isLan ? (env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress()) : 'localhost';
  const port = await chooseAppPort(env.APP_PORT);
  const appUrl = `http://${host}:${port}`;

  const api = await startDevApi({
    LOG_LEVEL: 'warn',
    ...env,
    HOST: isLan ? '0.0.0.0' : '127.0.0.1',
    ALLOWED_ORIGINS: `${appUrl} ${env.ALLOWED_ORIGINS ?? ''}`,
  });
  if (await seedDemo({ ...api.services, url: `http://127.0.0.1:${api.port}` })) {
    console.log('Added the demo market around Ikeja, Lagos.');
  }

  const apiUrl = `http://${host}:${api.port}`;
  const expo = startExpo({ apiUrl, host, port, isLan });
  // However it ends, Expo goes first: in a terminal it reads Ctrl-C itself, and we get no signal.
  const closed = expo.exited.then((code) => api.close().then(() => code));
  closeOnSignal({
    close() {
      expo.stop();
      return closed;
    },
  });

  if (await expo.waitUntilReady()) {
    console.log(`\nAskaround is running. Open ${appUrl}`);
    console.log(`Sign-in codes arrive at ${apiUrl}/dev/mail`);
    if (isLan) {
      console.log('Anyone on this network can read them, and so sign in as anyone.');
      console.log('Expo Go on an iPhone needs `npx expo login`, with the account that it uses.');
    }
  }
  process.exit((await closed) ?? 0);
});
