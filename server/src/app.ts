import { readFileSync } from 'node:fs';
import type { Server } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { EPOCH_HEADER } from '@crew-travel/contract/common/protocol';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { enforceAccessRules, forAnyone, type RuledRoute } from './access/routeRules';
import type { Viewer } from './access/viewer';
import { serveAppLinkFiles } from './accounts/phoneApps';
import { addHealth } from './health/routes';
import type { Api } from './platform/api';
import { answerFor } from './platform/errorAnswers';
import { limitRequests } from './platform/floodLimits';
import { checkLongAnswersInTurns } from './platform/longAnswers';
import { Refusal } from './platform/refusal';
import type { Services } from './platform/services';
import { GZIP_OPTIONS } from './platform/taggedAnswer';
import { serveWebApp } from './platform/webApp';
import { SUBJECTS } from './subjects';

const REQUEST_TIMEOUT_MS = 5 * 60_000;

function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, body } = answerFor(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  return reply.code(status).type('application/json; charset=utf-8').send(JSON.stringify(body));
}

function unusedCompiler(): never {
  throw new Error('Schemas are compiled by zod.');
}

/** Many clients name JSON as the type of a POST or DELETE that has no body. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}

async function addApi(api: Api, services: Services): Promise<RuledRoute[]> {
  const headers = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers).header(EPOCH_HEADER, services.epoch);
    done();
  });
  api.addHook('onResponse', ({ method, routeOptions, log }, { statusCode: status, elapsedTime }, done) => {
    // The route's pattern stands for the address, which can hold a token. Plain reads are too many for `info`.
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    log[level]({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
  // A route, where a not-found handler would lose to the web app's wildcard. It comes before the rules.
  api.all('/*', forAnyone({ hide: true }), () => {
    throw new Refusal(404, 'notFound', 'The API has no such route.');
  });
  acceptEmptyJson(api);
  checkLongAnswersInTurns(api);

  const routes = enforceAccessRules(api, services);
  if (services.config.rateLimits) {
    const limited = await limitRequests(api, ({ viewer }) => (viewer as Viewer | undefined)?.accountId);
    api.setErrorHandler((error, request, reply) => answerError(limited(error, request), request, reply));
  }
  await api.register(compress, {
    encodings: ['gzip'],
    zlibOptions: GZIP_OPTIONS,
    globalDecompression: false,
  });
  await api.register(multipart, { limits: { files: 1, fields: 20, parts: 25 } });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Crew Travel', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });

  addHealth(api, services);
  api.get('/openapi.json', forAnyone({ summary: 'This document' }), () => api.swagger());
  for (const addSubject of SUBJECTS) await addSubject(api, services);
  return routes;
}

export async function buildApp(services: Services): Promise<{ app: FastifyInstance; routes: RuledRoute[] }> {
  const { config } = services;
  const certificate = config.tls && {
    cert: readFileSync(config.tls.certFile),
    key: readFileSync(config.tls.keyFile),
  };
  const app = Fastify<Server>({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    // One hop: anything further left in X-Forwarded-For is the client's own word.
    trustProxy: config.behindProxy && ((_address, hop) => hop === 0),
    // Given these, Fastify does not load the JSON Schema compilers that zod stands in for.
    schemaController: {
      compilersFactory: { buildValidator: unusedCompiler, buildSerializer: unusedCompiler },
    },
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, request, reply) => void answerError(error, request, reply),
    ...(certificate && { serverFactory: (handler) => createSecureServer(certificate, handler) }),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  let routes: RuledRoute[] = [];
  await app.register(async (api) => void (routes = await addApi(api, services)), { prefix: '/api' });
  serveAppLinkFiles(app, config);
  await app.register((web) => serveWebApp(web, config));
  return { app, routes };
}
