import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { PROJECT_ROOT } from '../../helpers/processes.js';

/** Serves a web export, with every screen's link leading to its one page. */
export async function serveSite(folder = path.join(PROJECT_ROOT, 'dev/app/dist')) {
  function fileFor(pathname) {
    const file = path.join(folder, decodeURIComponent(pathname));
    return path.extname(file) && existsSync(file) ? file : path.join(folder, 'index.html');
  }
  const server = express()
    .use((request, response) => response.sendFile(fileFor(request.path), { dotfiles: 'allow' }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    fileFor,
    close: () => server.close().closeAllConnections(),
  };
}
