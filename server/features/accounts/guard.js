import { signedOut } from './refusals.js';
import { sessionIdOf } from './sessions.js';

/**
 * Every route needs a session, and gets `request.user`, unless it is PUBLIC. A
 * public route with `readsSession` gets the user of a token that was sent.
 */
export function requireSessions(app, { sessions }) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);

  async function userOf(sessionId) {
    const user = await sessions.userOf(sessionId);
    if (!user) throw signedOut(await sessions.whyEnded(sessionId));
    return user;
  }

  app.addHook('onRequest', async request => {
    const { config } = request.routeOptions;
    if (request.is404) return;
    const hasToken = Boolean(request.headers.authorization);
    if (config.public && !(config.readsSession && hasToken)) return;
    const token = config.tokenInQuery
      ? request.query.token
      : /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
    if (typeof token !== 'string') throw signedOut();
    request.sessionId = sessionIdOf(token);
    request.user = await userOf(request.sessionId);
  });

  // A body may take a minute to arrive, so a write checks its session again.
  // Erasing an account waits for the writes that got past that check.
  app.addHook('onRoute', route => {
    const { config = {}, handler, method } = route;
    if (['GET', 'HEAD'].includes(method) || config.public || config.erases)
      return;
    route.handler = (request, reply) =>
      sessions.whileWriting(request.user.id, async () => {
        await userOf(request.sessionId);
        return handler(request, reply);
      });
  });
}
