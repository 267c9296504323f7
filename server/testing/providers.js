// Google and Facebook on one local origin. oauth2-mock-server makes and
// publishes Google's keys and tokens; the dialogs and the Graph API are ours.
import { createHmac, hash, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { OAuth2Issuer } from 'oauth2-mock-server';

const CLIENT_ID = 'foyer.apps.example';
const IOS_CLIENT_ID = 'foyer-ios.apps.example';
const APP_ID = '1234567890';
const APP_SECRET = 'a-test-secret';

export async function newIssuer(kid = 'google-key') {
  const issuer = new OAuth2Issuer();
  issuer.url = 'https://accounts.google.com';
  await issuer.keys.generate('RS256', { kid });
  return issuer;
}

const graphError = (reply, code) =>
  reply.code(400).send({ error: { type: 'OAuthException', code } });

export async function startProviders() {
  const google = await newIssuer();
  const facebookTokens = new Map();
  const googleCodes = new Map();
  const providers = {
    /** What the dialogs' tokens say, or null for a person who declines. */
    person: null,
    googleToken: (claims, issuer = google) =>
      issuer.buildToken({
        scopesOrTransform: (header, payload) =>
          Object.assign(payload, { aud: CLIENT_ID, sub: randomUUID() }, claims),
      }),
    /** `asked` is the query with which an installed app opened the dialog. */
    googleCode(claims, asked) {
      const code = randomUUID();
      googleCodes.set(code, { claims, asked });
      return code;
    },
    /** `fields` are those of debug_token, and `email`. */
    facebookToken(fields) {
      const token = randomUUID();
      const valid = { is_valid: true, app_id: APP_ID, type: 'USER' };
      facebookTokens.set(token, { ...valid, user_id: randomUUID(), ...fields });
      return token;
    },
  };

  const dialog = (clientId, type, answer) => async (request, reply) => {
    const { query } = request;
    if (query.client_id !== clientId || query.response_type !== type) {
      return reply.code(400).send({ error: 'invalid_request' });
    }
    const fields = providers.person
      ? await answer(query)
      : { error: 'access_denied' };
    const fragment = new URLSearchParams({ state: query.state, ...fields });
    return reply
      .type('text/html')
      .send(`<a href="${query.redirect_uri}#${fragment}">Answer</a>`);
  };

  const app = Fastify({ forceCloseConnections: true });
  app.get('/oauth2/v3/certs', () => ({ keys: google.keys.toJSON() }));
  app.get(
    '/o/oauth2/v2/auth',
    dialog(CLIENT_ID, 'id_token', async ({ nonce }) => ({
      id_token: await providers.googleToken({ ...providers.person, nonce }),
    })),
  );
  // An installed app's dialog gives a code, which only its asker can exchange.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, form) => Object.fromEntries(new URLSearchParams(form)),
  );
  app.post('/token', async ({ body }, reply) => {
    const { claims, asked } = googleCodes.get(body.code) ?? {};
    const isAsker =
      asked?.client_id === IOS_CLIENT_ID &&
      asked.client_id === body.client_id &&
      asked.redirect_uri === body.redirect_uri &&
      asked.code_challenge === hash('sha256', body.code_verifier, 'base64url');
    if (!isAsker) return reply.code(400).send({ error: 'invalid_grant' });
    const about = { ...claims, aud: asked.client_id, nonce: asked.nonce };
    return {
      access_token: randomUUID(),
      id_token: await providers.googleToken(about),
    };
  });
  app.get(
    '/dialog/oauth',
    dialog(APP_ID, 'token', () => ({
      access_token: providers.facebookToken(providers.person),
    })),
  );
  app.get('/debug_token', ({ query }, reply) => {
    const data = facebookTokens.get(query.input_token);
    const isOurs = query.access_token === `${APP_ID}|${APP_SECRET}`;
    if (!isOurs || !data) return graphError(reply, 190);
    return { data: { ...data, email: undefined } };
  });
  app.get('/me', ({ query }, reply) => {
    const token = query.access_token;
    const proof = createHmac('sha256', APP_SECRET).update(token).digest('hex');
    if (query.appsecret_proof !== proof) return graphError(reply, 100);
    const { user_id: id, email } = facebookTokens.get(token);
    return { id, email };
  });

  return Object.assign(providers, {
    env: {
      SIGN_IN_PROVIDERS_URL: await app.listen({ host: '127.0.0.1', port: 0 }),
      GOOGLE_CLIENT_ID: CLIENT_ID,
      GOOGLE_IOS_CLIENT_ID: IOS_CLIENT_ID,
      FACEBOOK_APP_ID: APP_ID,
      FACEBOOK_APP_SECRET: APP_SECRET,
    },
    close: () => app.close(),
  });
}
