import { Refusal } from '../../platform/errors.js';
import { sessionIdOf } from './sessions.js';

/** Every route needs a session, and gets `request.user`, unless it is PUBLIC. */
export function requireSessions(app, { sessions }) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.addHook('onRequest', async request => {
    const { config } = request.routeOptions;
    if (config.public || request.is404) return;
    const token = config.tokenInQuery
      ? request.query.token
      : /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
    if (typeof token === 'string') {
      request.sessionId = sessionIdOf(token);
      request.user = await sessions.userOf(request.sessionId);
    }
    if (!request.user) throw new Refusal(401, 'signed_out', 'Sign in first.');
  });
}
