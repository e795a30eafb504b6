import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from '@askaround/backend/src/core/migrate.js';
import { waitUntil } from './waitUntil.js';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs PgBouncer in session mode in front of `databaseUrl` during test `t`, and returns its URL. */
export async function startPgBouncer(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const [user, password] = [url.username, url.password].map(decodeURIComponent);
  const listenPort = await findFreePort();
  const folder = await mkdtemp(path.join(tmpdir(), 'askaround-pgbouncer-'));
  const configPath = path.join(folder, 'pgbouncer.ini');
  await chmod(folder, 0o755);
  await writeFile(
    configPath,
    [
      '[databases]',
      `* = host=${url.hostname} port=${url.port || 5432} user=${user} password=${password || 'none'}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${listenPort}`,
      'unix_socket_dir =',
      'auth_type = any',
      'pool_mode = session',
    ].join('\n'),
  );

  // PgBouncer refuses to run as root, and Debian installs it outside other users' PATH.
  const userArgs = process.getuid() === 0 ? ['--user', 'nobody'] : [];
  const child = spawn('pgbouncer', [...userArgs, configPath], {
    stdio: 'ignore',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  t.after(() => {
    child.kill('SIGKILL');
    return rm(folder, { recursive: true });
  });
  await once(child, 'spawn');

  url.host = `127.0.0.1:${listenPort}`;
  await waitUntil(async () => (await connect(url.href)).end());
  return url.href;
}
