import { errorAnswer } from '@rqa/domain/schemas/common';
import { SHORT_FORM } from '@rqa/domain/short-form';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ACCESS_RULES, type Access, type CallerByAccess } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { sha256 } from '../core/ids.ts';
import { RawJson } from '../core/raw-json.ts';
import { hashOfKey, type Idempotency } from '../idempotency/keys.ts';
import { rereadFor } from '../idempotency/rereads.ts';

const JSON_TYPE = 'application/json; charset=utf-8';

interface Route<Who extends Access, Params, Query, Body, Answer> {
  summary: string;
  access: Who;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Fields that it does not name are left out of the answer. Omit it only to send a file through `reply`. */
  answer?: z.ZodType<Answer>;
  /** Makes the answer for a caller that sends `Prefer: short-form`. */
  shorten?: (answer: NoInfer<Answer>) => NoInfer<Answer>;
  handle: (
    call: Call<CallerByAccess[Who]>,
    input: { params: Params; query: Query; body: Body; request: FastifyRequest; reply: FastifyReply },
  ) => Promise<NoInfer<Answer | RawJson<Answer>>>;
}

type AddRoute = <Who extends Access, Params, Query, Body, Answer>(
  url: string,
  route: Route<Who, Params, Query, Body, Answer>,
) => void;

export interface Router {
  get: AddRoute;
  post: AddRoute;
  patch: AddRoute;
  /** For registering a plugin that a feature's routes need. */
  app: FastifyInstance;
}

/** An Idempotency-Key counts only for the same caller, route and body: the checked one, which has a bounded depth. */
function idempotencyOf(
  { headers, caller, method, url }: FastifyRequest,
  body: unknown,
  reread: Idempotency['reread'],
): Idempotency | null {
  const key = headers['idempotency-key'];
  if (!key || !caller) return null;
  const requestHash = sha256(JSON.stringify([key, caller.id, method, url, body]));
  return { keyHash: hashOfKey(key, caller), requestHash, reread };
}

export function createRouter(app: FastifyInstance, context: Context): Router {
  const adder =
    (method: 'GET' | 'POST' | 'PATCH'): AddRoute =>
    (url, { summary, access, params, query, body, answer, shorten, handle }) => {
      app.route({
        method,
        url,
        config: { access },
        schema: {
          summary,
          description: `For ${ACCESS_RULES[access].who}.`,
          security: access === 'public' ? [] : [{ bearer: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          response: { ...(answer && { 200: answer }), '4xx': errorAnswer },
        },
        handler: async (request, reply) => {
          // The access hook and the schemas have already checked what these casts claim.
          const call: Call<unknown> = {
            caller: request.caller,
            idempotency: idempotencyOf(request, body && request.body, (id) =>
              rereadFor(answer)(call as Call, id),
            ),
            ...context,
          };
          const input = { params: request.params, query: request.query, body: request.body, request, reply };
          const result = await handle(
            call as Parameters<typeof handle>[0],
            input as Parameters<typeof handle>[1],
          );
          if (!(result instanceof RawJson))
            return shorten && request.headers.prefer === SHORT_FORM ? shorten(result) : result;
          reply.type(JSON_TYPE);
          return result.bytes;
        },
      });
    };
  return { get: adder('GET'), post: adder('POST'), patch: adder('PATCH'), app };
}
