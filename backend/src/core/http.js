import { promisify } from 'node:util';
import { LANGUAGES } from '@askaround/common/languages';
import { LIMITS } from '@askaround/common/limits';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { authenticateCall, executeAction } from './actions.js';
import { ApiError, toErrorResponse } from './apiError.js';

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes }));

const readJson = (request, response) =>
  parseJson(request, response).catch(({ status }) => {
    const limit = LIMITS.jsonBytes / 2 ** 20;
    throw status === 413
      ? new ApiError('body_too_large', { limit })
      : new ApiError('unreadable_call');
  });

const getLanguage = (request) => request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
const getToken = (request) => /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];

const sendJson = (response, body) =>
  response.type('json').set('Cache-Control', 'no-store').json(body);

// A route may define its own `read` and `send`, for bodies that are not JSON.
const createRouteHandler = (route, services) => async (request, response) => {
  const authenticate = () => authenticateCall(route, services, getToken(request));
  // Authentication comes first, so that anonymous clients cannot make the server read large bodies.
  const caller = route.isPublic ? undefined : await authenticate();
  if (route.body) await (route.read ?? readJson)(request, response);

  const reply = await executeAction(route, services, {
    user: caller?.user,
    usage: caller?.usage,
    // For a public route that needs a session only in some cases.
    identify: async () => (await authenticate()).user,
    language: getLanguage(request),
    ip: request.ip,
    params: request.params,
    query: request.query,
    body: request.body,
    file: request.file,
    idempotencyKey: request.get('Idempotency-Key'),
  });
  if (route.send) return route.send(response, reply);
  sendJson(response, reply ?? {});
};

// Only the route's pattern is logged: URLs hold positions, search words and signatures.
const logRequests = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.on('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    const { method, route } = request;
    log.info({ method, route: route?.path, status: response.statusCode, ms }, 'call');
  });
  next();
};

// Behind a proxy that is not trusted, every client has the proxy's address and shares its limits.
function warnOfUntrustedProxy(log) {
  let hasWarned = false;
  return (request, _response, next) => {
    if (!hasWarned && request.get('X-Forwarded-For') && request.ips.length === 0) {
      hasWarned = true;
      log.warn({ peer: request.ip }, 'ignoring X-Forwarded-For from a peer not in TRUSTED_PROXIES');
    }
    next();
  };
}

const handleErrors = (log) => (thrown, request, response, _next) => {
  // The router throws URIError for a path that it cannot decode.
  const failure = thrown instanceof URIError ? new ApiError('unreadable_call') : thrown;
  const { status, retryAfter, error } = toErrorResponse(failure, getLanguage(request), log);
  if (response.headersSent) return response.destroy();
  if (retryAfter) response.set('Retry-After', retryAfter);
  sendJson(response.status(status), { error });
};

export function createHttpApp(services, routes) {
  const { settings, log } = services;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(
    logRequests(log),
    warnOfUntrustedProxy(log),
    // The web app shows our pictures from another origin.
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    cors({ origin: settings.ALLOWED_ORIGINS, maxAge: 7200 }),
    compression(),
  );
  for (const route of routes) app[route.method](route.path, createRouteHandler(route, services));
  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(handleErrors(log));
  return app;
}
