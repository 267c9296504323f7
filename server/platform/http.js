import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';
import { check } from '../../rules/fields.js';
import { answerError, malformed, notFound } from './errors.js';

const REQUESTS_PER_MINUTE = 6000;

/** Route options for the few routes that need no session. */
export const PUBLIC = { config: { public: true } };

export async function setUpHttp(app, { config, db }) {
  // A route's `body`, `params` and `querystring` schemas are yup's, from rules/.
  app.setValidatorCompiler(({ schema }) => input => {
    const { value, fields } = check(schema, input ?? {});
    return fields ? { error: malformed(fields) } : { value };
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

  if (config.rateLimits) {
    await app.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      timeWindow: '1 minute',
      // By account where there is one: a whole venue shares one address.
      keyGenerator: request => request.user?.id ?? request.ip,
    });
  }

  app.get('/health', PUBLIC, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}
