import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { withPreview } from './linkPreview.js';

export const BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const HASHED_NAME = /[-.][\da-f]{32}(@\dx)?\.\w+(\.br)?$/;
export const SETTINGS_SLOT = '-SETTINGS';
const EVENT_PAGE = /^events\/([^/]+)\/?$/;

// Phones keep the page with its content security policy, which depends on the
// settings. Naming those in the page's revision makes phones fetch it again.
async function serviceWorkerFor(settings) {
  const source = await readFile(path.join(BUILD, 'sw.js'), 'utf8');
  const digest = createHash('sha256')
    .update(JSON.stringify(settings))
    .digest('hex');
  return source.replace(SETTINGS_SLOT, digest);
}

/** `previewOfEvent(id)` gives what `withPreview` takes, or null. */
export async function serveWebApp(app, { config, previewOfEvent }) {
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
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.get('/app/sw.js', async (request, reply) =>
    reply
      .type('text/javascript')
      .headers({ 'cache-control': 'no-cache', 'service-worker-allowed': '/' })
      .send(await serviceWorkerFor(tileOrigins)),
  );
  app.get('/app/*', async (request, reply) => {
    const file = request.params['*'];
    reply.header('vary', 'accept-encoding');
    const [, eventId] = EVENT_PAGE.exec(file) ?? [];
    const preview = eventId && (await previewOfEvent?.(eventId));
    if (preview) {
      const page = await readFile(path.join(BUILD, 'index.html'), 'utf8');
      const url = new URL(request.url, config.publicUrl);
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .send(withPreview(page, url, preview));
    }
    // An address that names no file is a screen, which the app routes.
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
  app.get('/app', (request, reply) => reply.redirect('/app/'));
  app.get('/', (request, reply) => reply.redirect('/app/'));
}
