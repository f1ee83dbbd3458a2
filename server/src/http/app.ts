import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { LIMITS } from '@rqa/domain/limits';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { notFound } from '../core/errors.ts';
import { RawJson } from '../core/raw-json.ts';
import type { Settings } from '../settings.ts';
import { guardRoutes } from './access.ts';
import { answerFor } from './error-answers.ts';
import { readJsonBodies } from './json-body.ts';
import { createRouter, type Router } from './router.ts';
import { serveWebBuilds } from './web-build.ts';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** JSON is never shown as a page, and a page's headers would be a fifth of a decision's bytes. */
const JSON_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  // The route's pattern is logged, never the URL, which may be a signed link.
  const { status, body } = answerFor(error, request.log.child({ route: request.routeOptions.url }));
  void reply.code(status).send(body);
}

/** Checks the answer and leaves out what its schema does not name. Compiled lazily, to start sooner. */
function serializerFor(schema: z.ZodType): (answer: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
}

export async function createHttpApp(
  context: Context,
  settings: Settings,
  features: ((router: Router) => void | Promise<void>)[],
  print: (line: string) => void,
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    // Enough for the largest file on a poor connection; without it a stalled upload stays open for ever.
    requestTimeout: 20 * MINUTE,
    trustProxy: settings.TRUST_PROXY ?? false,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
    logger: {
      level: 'warn',
      serializers: { req: ({ method }) => ({ method }) },
      stream: { write: (line: string) => print(line.trimEnd()) },
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply));
  readJsonBodies(app);

  // Callers prove who they are with a header, never a cookie, so other origins gain nothing by being let in.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PATCH'],
    exposedHeaders: ['last-restore'],
    maxAge: 86_400,
  });
  const addPageHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // The reverse proxy handles HTTPS.
    strictTransportSecurity: false,
  });
  // Fastify's own plugin for helmet would set it up again for every request.
  app.addHook('onSend', ({ raw }, reply, _payload, done) => {
    if (!String(reply.getHeader('content-type')).startsWith('application/json')) {
      return addPageHeaders(raw, reply.raw, () => done());
    }
    reply.headers(JSON_HEADERS);
    done();
  });
  // Request bodies are never inflated.
  await app.register(compress, {
    encodings: ['gzip'],
    syncThreshold: 65_536,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Retail Quotation Admin', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await guardRoutes(app, context, settings.RATE_LIMIT);

  app.addHook('preValidation', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    if (context.company.restoredAt) reply.header('last-restore', context.company.restoredAt);
    if (request.method !== 'GET') request.body ??= {};
    // `?storeId=` is how forms and scripts say "no filter".
    request.query = Object.fromEntries(
      Object.entries(request.query ?? {}).filter(([, value]) => value !== ''),
    );
    done();
  });

  const router = createRouter(app, context);
  router.get('/health', {
    summary: 'Check that the server and its database answer',
    access: 'public',
    answer: z.object({ status: z.string() }),
    handle: async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  });
  let description: RawJson<unknown> | undefined;
  router.get('/openapi.json', {
    summary: 'This document',
    access: 'public',
    handle: async () => (description ??= new RawJson(Buffer.from(JSON.stringify(app.swagger())))),
  });
  for (const addRoutes of features) await addRoutes(router);
  await serveWebBuilds(app, { app: settings.WEB_DIR, desk: settings.DESK_DIR });
  return app;
}
