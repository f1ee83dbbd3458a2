import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../core/errors.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

function cachingOf(path: string): string {
  if (HASHED_NAME.test(path)) return 'public, max-age=31536000, immutable';
  // Chromium asks for the favicon again whenever the address changes, which is at every screen.
  return path.includes('favicon.ico') ? 'public, max-age=86400' : 'no-cache';
}

/** Serves the admins' app under /app/ and the desk under /desk/. A path with no extension gets the page itself. */
export async function serveWebBuilds(
  app: FastifyInstance,
  roots: { app: string; desk: string },
): Promise<void> {
  await app.register(staticFiles, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      reply.header('cache-control', cachingOf(path));
      reply.header('vary', 'accept-encoding');
    },
  });

  const options = { config: { access: 'public', rateLimit: false }, schema: { hide: true } } as const;
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  for (const [name, root] of Object.entries(roots)) {
    app.get(`/${name}`, options, (_request, reply) => reply.redirect(`/${name}/`));
    app.get<{ Params: { '*': string } }>(`/${name}/*`, options, (request, reply) => {
      const path = request.params['*'];
      if (extname(path)) return reply.sendFile(path, root);
      if (!existsSync(join(root, 'index.html'))) {
        throw new Refusal(404, 'not_found', `The web ${name} has not been built. Run \`npm run build\`.`);
      }
      return reply.sendFile('index.html', root);
    });
  }
}
