import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { identify } from '../auth/identify.ts';
import { ACCESS_RULES, type Access, type Caller } from '../core/caller.ts';
import type { Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { forbidden, signInRequired, tooFast } from '../core/errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
    /** Why the token was not accepted. */
    tokenProblem: unknown;
  }
}

/** The client's IP address; for IPv6 its /64, since one subscriber holds all of those. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** Identifies the caller, counts the request, then enforces the route's access, all before its body is read. */
export async function guardRoutes(app: FastifyInstance, context: Context, perMinute: number): Promise<void> {
  app.decorateRequest('caller', null);
  app.decorateRequest('tokenProblem', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it`);
  });

  app.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token || request.is404 || request.routeOptions.config.access === 'public') return;
    try {
      request.caller = await identify(context, token);
    } catch (error) {
      // Thrown later, so that bad tokens count against the rate limit.
      request.tokenProblem = error;
    }
  });

  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.caller?.id ?? addressOf(request),
    errorResponseBuilder: (_request, { after }) =>
      tooFast(`More than ${perMinute} requests in a minute. Try again in ${after}.`),
  });

  app.addHook('preParsing', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    if (!request.caller || !access) throw request.tokenProblem ?? signInRequired();
    const { admits, who } = ACCESS_RULES[access];
    if (!admits(request.caller)) throw forbidden(`Only ${who} can do this`);
  });
}
