import { signedOut } from './refusals.js';
import { sessionIdOf } from './sessions.js';

/**
 * Every route needs a session, and gets `request.user`, unless it is PUBLIC. A
 * public route with `readsSession` gets the user of a token that was sent.
 */
export function requireSessions(app, { sessions }) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.addHook('onRequest', async request => {
    const { config } = request.routeOptions;
    if (request.is404) return;
    const hasToken = Boolean(request.headers.authorization);
    if (config.public && !(config.readsSession && hasToken)) return;
    const token = config.tokenInQuery
      ? request.query.token
      : /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
    if (typeof token === 'string') {
      request.sessionId = sessionIdOf(token);
      request.user = await sessions.userOf(request.sessionId);
    }
    if (!request.user) throw signedOut();
  });
}
