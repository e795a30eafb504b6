import { createServer } from 'node:http';

// Longer than the idle timeout of common proxies, so that none reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export const createHttpServer = (app) =>
  createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
