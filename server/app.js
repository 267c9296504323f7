import Fastify from 'fastify';
import { requireSessions } from './features/accounts/guard.js';
import { previewOfEvent } from './features/events/preview.js';
import { enforceAccess } from './features/staff/access.js';
import { HTTP_OPTIONS, setUpHttp } from './platform/http.js';
import { loggerOptions } from './platform/logging.js';
import { describeApi } from './platform/openApi.js';
import { serveWebApp } from './platform/webApp.js';
import { ROUTES } from './routes.js';
import { openServices } from './services.js';

const toConsole = line => process.stdout.write(`${line}\n`);

/**
 * Builds the server without listening. `print` writes to the operator. Given
 * `only`, some of ROUTES, it has those alone: no description and no web app.
 */
export async function buildApp(config, { print = toConsole, only } = {}) {
  const app = Fastify({
    logger: loggerOptions,
    ...HTTP_OPTIONS,
    https: config.tlsCert && {
      ...HTTP_OPTIONS.http,
      cert: config.tlsCert,
      key: config.tlsKey,
    },
    trustProxy: config.trustProxy,
  });
  const services = await openServices(config, { log: app.log, print });
  app.decorate('services', services);
  app.addHook('onClose', services.close);

  if (!only) await describeApi(app);
  // Its hooks go first, or a socket refused with a 401 is never closed.
  await services.sockets.enable(app);
  requireSessions(app, services);
  enforceAccess(app, services);
  await setUpHttp(app, services);
  services.sockets.serve(app);
  if (!only)
    await app.register(serveWebApp, {
      config,
      previewOfEvent: id => previewOfEvent(services.db, id),
    });
  for (const addRoutes of only ?? ROUTES) await addRoutes(app, services);
  return app;
}
