import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * A loopback TCP proxy to a test server. Until `restoreConnection()`, `cut()` closes every
 * connection, and `freeze()` keeps them open but delivers nothing.
 */
export async function createTcpProxy(port, host = '127.0.0.1') {
  const connections = new Set();
  const getSockets = () => [...connections].flat();
  let state = 'open';

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return client.destroy();
    const sockets = [client, connect({ port, host, noDelay: true })];
    connections.add(sockets);
    if (state === 'frozen') sockets.forEach((socket) => socket.cork());
    pipeline(...sockets, client, () => connections.delete(sockets));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cut() {
    state = 'cut';
    for (const socket of getSockets()) socket.destroy();
  }
  return {
    port: server.address().port,
    cut,
    freeze() {
      state = 'frozen';
      for (const socket of getSockets()) socket.cork();
    },
    restoreConnection() {
      state = 'open';
      for (const socket of getSockets()) socket.uncork();
    },
    close() {
      cut();
      server.close();
    },
  };
}

/** A proxy to the server of `databaseUrl` for the length of test `t`, with the `url` to use. */
export async function createDatabaseProxy(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const proxy = await createTcpProxy(Number(url.port || 5432), url.hostname);
  t.after(proxy.close);
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
