import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy to a test server, whose connection can be cut and restored. */
export async function createTcpProxy(port, host = '127.0.0.1') {
  const sockets = new Set();
  let isCut = false;
  const server = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    sockets.add(near);
    pipeline(near, connect({ port, host, noDelay: true }), near, () => sockets.delete(near));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  return {
    port: server.address().port,
    cut,
    restoreConnection: () => void (isCut = false),
    close() {
      cut();
      server.close();
    },
  };
}
