import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));
const HASHED_NAME = /[-.][\da-f]{32}(@\dx)?\.\w+$/;

export async function serveWebApp(app, { config }) {
  app.addHook('onRoute', route => {
    route.config = { ...route.config, public: true };
  });
  const tileOrigins = config.mapTilesUrl
    ? [new URL(config.mapTilesUrl.replace('{s}', '*')).origin]
    : [];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // It would blank the app on plain http.
        upgradeInsecureRequests: null,
      },
    },
    // It would cut off a sign-in pop-up.
    crossOriginOpenerPolicy: false,
  });
  await app.register(compress);
  await app.register(staticFiles, {
    root: BUILD,
    serve: false,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.get('/app/*', (request, reply) => {
    const file = request.params['*'];
    // An address that names no file is a screen, which the app routes.
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
  app.get('/app', (request, reply) => reply.redirect('/app/'));
  app.get('/', (request, reply) => reply.redirect('/app/'));
}
