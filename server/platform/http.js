import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';
import { idParams } from '../../rules/fields.js';
import { Refusal, answerError, answerUnreadable, notFound } from './errors.js';
import { readInput } from './input.js';
import { callerOf } from './callers.js';
import { RateCounts } from './rateCounts.js';
import { dropStalledReaders } from './stalledReaders.js';
import { takeTurns } from './turns.js';

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_PARAM_LENGTH = 100;
export const MAX_REQUEST_MS = 60_000;
// Room for 50 phones on one account, all downloading a million tickets.
export const REQUESTS_PER_MINUTE = 60_000;
export const WRONG_TOKENS_PER_MINUTE = 600;

/** Route options for the few routes that need no session. */
export const PUBLIC = { config: { public: true } };

/** Route options for a path with an `:id`; `rest` is more of the schema. */
export const aboutOne = (summary, rest) => ({
  schema: { summary, params: idParams, ...rest },
});

/** Fastify's options for the limits that hold before any route is found. */
export const HTTP_OPTIONS = {
  bodyLimit: MAX_BODY_BYTES,
  requestTimeout: MAX_REQUEST_MS,
  http: { connectionsCheckingInterval: 1000 },
  routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
  frameworkErrors: answerError,
  clientErrorHandler: answerUnreadable,
};

const hasNoBody = headers =>
  !headers['transfer-encoding'] && !Number(headers['content-length']);

/** Gives the error handler: a 401 ends its request before the limits' hook. */
async function limitRates(app) {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: callerOf,
    store: RateCounts,
  });
  const countWrongToken = app.createRateLimit({ max: WRONG_TOKENS_PER_MINUTE });

  return async (error, request, reply) => {
    const count =
      error.word === 'signed_out' && (await countWrongToken(request));
    if (!count.isExceeded) return answerError(error, request, reply);
    reply.header('retry-after', count.ttlInSeconds);
    const message = 'Too many requests without a valid session.';
    return answerError(
      new Refusal(429, 'rate_limited', message),
      request,
      reply,
    );
  };
}

// All callers would count as one, and a stranger could use up their limits.
function warnOfUntrustedProxy(app) {
  let isSaid = false;
  app.addHook('onRequest', ({ headers, log }, reply, done) => {
    if (!isSaid && headers['x-forwarded-for']) {
      isSaid = true;
      log.warn(
        'A request came through a proxy. If it is yours, set TRUST_PROXY.',
      );
    }
    done();
  });
}

export async function setUpHttp(app, { config, db }) {
  // A route's `body`, `params` and `querystring` schemas are yup's, from rules/.
  app.setValidatorCompiler(
    ({ schema }) =>
      input =>
        readInput(schema, input),
  );
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(config.rateLimits ? await limitRates(app) : answerError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  app.addHook('onRequest', ({ raw }, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    // Or a door's list would stay in the phone's HTTP cache after a sign-out.
    reply.header('cache-control', 'no-store');
    // Many clients name a type even when they send nothing.
    if (hasNoBody(raw.headers)) delete raw.headers['content-type'];
    done();
  });
  dropStalledReaders(app);
  if (config.rateLimits) takeTurns(app);
  if (!config.trustProxy) warnOfUntrustedProxy(app);

  app.get(
    '/health',
    { ...PUBLIC, schema: { summary: 'Whether the server can take requests' } },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );
}
