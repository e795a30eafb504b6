import { once } from 'node:events';
import { connect } from 'node:net';
import { SetupError } from '@askaround/backend/src/core/program.js';

const EXPO_DEFAULT_PORT = 8081;

export function isPortInUse(port) {
  const socket = connect(port, 'localhost');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/**
 * The `APP_PORT` setting, which must be free, or without it the first free port from `firstPort`.
 */
export async function chooseAppPort(setting, firstPort = EXPO_DEFAULT_PORT) {
  if (!setting) {
    let port = firstPort;
    while (await isPortInUse(port)) port += 1;
    return port;
  }
  const port = Number(setting);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`APP_PORT must be a port number from 1 to 65535, not "${setting}".`);
  }
  if (await isPortInUse(port)) {
    throw new SetupError(`Port ${port} is in use. Set APP_PORT to another, or leave it unset.`);
  }
  return port;
}
