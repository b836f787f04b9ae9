import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors.ts';
import { PACKAGE_ROOT } from './package-root.ts';

const HASHED_NAME = /-[\w-]{8}\.(js|css|woff2)(\.br|\.gz)?$/;

/** Serves the built app, and its page for any path that one of its screens might have. */
export async function serveApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(PACKAGE_ROOT, 'dist/app'),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) => {
      const policy = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      void reply.header('cache-control', policy);
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && /^\/(?!api\/)[^.?]*(\?|$)/.test(request.url);
    if (!isScreen) throw notFound();
    return reply.sendFile('index.html');
  });
}
