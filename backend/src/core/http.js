import { promisify } from 'node:util';
import { LANGUAGES } from '@askaround/common/languages';
import { LIMITS } from '@askaround/common/limits';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { executeAction } from './actions.js';
import { ApiError, toErrorResponse } from './apiError.js';
import { sharedRead } from './sharedReads.js';

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes }));

const readJson = (request, response) =>
  parseJson(request, response).catch(({ status }) => {
    const limit = LIMITS.jsonBytes / 2 ** 20;
    throw status === 413
      ? new ApiError('body_too_large', { limit })
      : new ApiError('unreadable_call');
  });

const languageOf = (request) => request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];

export function sendJsonText(response, text) {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(text);
}

const callOf = (request) => ({
  language: languageOf(request),
  params: request.params,
  query: request.query,
});

function answerShared(route, services) {
  const read = sharedRead(route, services);
  return (request) => read(tokenOf(request), callOf(request));
}

const answerPersonal = (route, services) => async (request, response) => {
  const identify = () => services.authenticate(services.db, tokenOf(request));
  // Who is calling is settled first, so that strangers can't make us read large bodies.
  const user = route.isPublic ? undefined : await identify();
  if (route.body) await (route.read ?? readJson)(request, response);

  return executeAction(route, services, {
    ...callOf(request),
    user,
    identify,
    ip: request.ip,
    body: request.body,
    file: request.file,
    idempotencyKey: request.get('Idempotency-Key'),
  });
};

// A route may bring its own `read` and `send`, for bodies that are not plain values.
function serve(route, services) {
  const answer = (route.shared ? answerShared : answerPersonal)(route, services);
  return async (request, response) => {
    const reply = await answer(request, response);
    if (route.send) return route.send(response, reply);
    sendJsonText(response, JSON.stringify(reply ?? {}));
  };
}

// Only the route's pattern is logged: addresses hold positions, search words and signatures.
const logCalls = (log) => (request, response, next) => {
  const started = performance.now();
  response.on('finish', () => {
    const ms = Math.round(performance.now() - started);
    const { method, route } = request;
    log.info({ method, route: route?.path, status: response.statusCode, ms }, 'call');
  });
  next();
};

const answerFailure = (log) => (thrown, request, response, _next) => {
  // The router throws URIError for a path that it can't decode.
  const failure = thrown instanceof URIError ? new ApiError('unreadable_call') : thrown;
  const { status, retryAfter, error } = toErrorResponse(failure, languageOf(request), log);
  if (response.headersSent) return response.destroy();
  if (retryAfter) response.set('Retry-After', retryAfter);
  response.status(status).type('json').set('Cache-Control', 'no-store').json({ error });
};

export function createHttpApp(services, routes) {
  const { settings, log } = services;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(
    logCalls(log),
    // The web app shows our pictures from another origin.
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    cors({ origin: settings.ALLOWED_ORIGINS, maxAge: 7200 }),
  );
  // Express tests routes in order, and the shared reads get the most requests.
  const sortedRoutes = routes.toSorted((a, b) => Boolean(b.shared) - Boolean(a.shared));
  for (const route of sortedRoutes) app[route.method](route.path, serve(route, services));
  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(answerFailure(log));
  return app;
}
