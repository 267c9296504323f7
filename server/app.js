import Fastify from 'fastify';
import { requireSessions } from './features/accounts/guard.js';
import { setUpHttp } from './platform/http.js';
import { loggerOptions } from './platform/logging.js';
import { serveWebApp } from './platform/webApp.js';
import { ROUTES } from './routes.js';
import { openServices } from './services.js';

const BODY_LIMIT_BYTES = 1024 * 1024;
const toConsole = line => process.stdout.write(`${line}\n`);

/** Builds the server without listening. `print` writes to the operator. */
export async function buildApp(config, { print = toConsole } = {}) {
  const app = Fastify({
    logger: loggerOptions,
    bodyLimit: BODY_LIMIT_BYTES,
  });
  const services = await openServices(config, { log: app.log, print });
  app.decorate('services', services);
  app.addHook('onClose', services.close);

  requireSessions(app, services);
  await setUpHttp(app, services);
  await services.sockets.serve(app);
  await app.register(serveWebApp, { config });
  for (const addRoutes of ROUTES) await addRoutes(app, services);
  return app;
}
