import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../core/errors.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

/** Serves the app's web build under /app/. A path with no extension is a screen, and gets index.html. */
export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      reply.header('vary', 'accept-encoding');
    },
  });

  const options = { config: { access: 'public', rateLimit: false }, schema: { hide: true } } as const;
  for (const url of ['/', '/app']) app.get(url, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (extname(path)) return reply.sendFile(path);
    if (!existsSync(join(root, 'index.html'))) {
      throw new Refusal(404, 'not_found', 'The web app has not been built. Run `npm run build`.');
    }
    return reply.sendFile('index.html');
  });
}
