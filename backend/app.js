import { once } from 'node:events';
import { googleKeys } from './src/accounts/google.js';
import { authenticate } from './src/accounts/sessions.js';
import { openDatabase } from './src/core/database.js';
import { createHttpApp } from './src/core/http.js';
import { createHttpServer } from './src/core/httpServer.js';
import { startWorker } from './src/core/jobs.js';
import { createLog } from './src/core/log.js';
import { migrate } from './src/core/migrate.js';
import { createRateLimits } from './src/core/rateLimits.js';
import { createSocketServer } from './src/core/sockets.js';
import { domains } from './src/domains.js';

/**
 * Migrates the database, then serves HTTP, Socket.IO and jobs. The entry point hands in
 * `settings` and the outside services: `mail`, and optionally `ai` and `billing`.
 */
export async function startApp({ extraRoutes = [], ...given }) {
  const { settings } = given;
  const log = createLog(settings.LOG_LEVEL);
  await migrate(settings.DATABASE_URL);

  const db = openDatabase(settings.DATABASE_URL, { log, max: settings.DATABASE_POOL_SIZE });
  // The queue and the socket adapter each hold a connection open, so calls don't share theirs.
  const background = openDatabase(settings.DATABASE_URL, { log, max: 5 });
  const rateLimits = createRateLimits(db);
  const services = { db, log, domains, authenticate, googleKeys, rateLimits, ...given };

  const routes = [...domains.flatMap((domain) => domain.routes ?? []), ...extraRoutes];
  const server = createHttpServer(createHttpApp(services, routes));
  services.io = createSocketServer(services, server, background.pool);
  const worker = await startWorker(services, background.pool);

  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const { port } = server.address();
  log.info({ port }, 'listening');

  async function close() {
    // Kept-alive connections would otherwise hold the server open.
    server.keepAliveTimeout = 1;
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    await Promise.all([services.io.close(), worker.stop()]);
    await Promise.all([db.close(), background.close()]);
  }
  return { port, services, close };
}
