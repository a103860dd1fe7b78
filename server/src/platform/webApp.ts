import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, and its page for every path that the app's navigator owns. */
export async function serveWebApp(app: FastifyInstance, { webDir, publicUrl }: Config): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: publicUrl.startsWith('https:'),
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  const isBuilt = existsSync(join(webDir, 'index.html'));
  if (isBuilt) {
    await app.register(serveFiles, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (wantsPage && isBuilt) return reply.sendFile('index.html');
    const message = wantsPage
      ? 'The web app is not built. Run npm run build.'
      : 'There is nothing at this address.';
    return reply.code(404).send({ code: 'notFound', message });
  });
}
