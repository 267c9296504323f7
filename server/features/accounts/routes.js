import {
  codeRequestSchema,
  profileSchema,
  signInSchema,
} from '../../../rules/accounts.js';
import { PUBLIC } from '../../platform/http.js';
import { USER_CHANGED } from './sessions.js';
import { eraseExpiredCodes, proveAddress, sendCode } from './signInCodes.js';
import { followSessions } from './socketSessions.js';
import { findOrInsertUser, updateUser } from './users.js';

// Per IP address, and roomy: a whole venue may share one.
const SIGN_IN_CALLS_PER_MINUTE = 600;
const ERASE_EVERY_MS = 10 * 60_000;

const SIGN_IN = {
  config: { ...PUBLIC.config, rateLimit: { max: SIGN_IN_CALLS_PER_MINUTE } },
};

export function addAccountRoutes(app, services) {
  const { bus, config, db, jobs, mail, sessions } = services;
  followSessions(services);
  jobs.every('expired codes', ERASE_EVERY_MS, () => eraseExpiredCodes(db));

  app.get(
    '/config',
    { ...PUBLIC, schema: { summary: 'What an app needs to know first' } },
    () => ({
      demo: config.demo,
      publicUrl: config.publicUrl,
      mapTilesUrl: config.mapTilesUrl ?? null,
    }),
  );

  app.post(
    '/auth/email/request',
    {
      ...SIGN_IN,
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema },
    },
    async ({ body }) => {
      await sendCode(services, body);
      return { mailed: mail.enabled };
    },
  );

  app.post(
    '/auth/email/verify',
    {
      ...SIGN_IN,
      schema: { summary: 'Sign in with a code', body: signInSchema },
    },
    async ({ body }) => {
      await proveAddress(services, body.email, body.code);
      const user = await findOrInsertUser(db, body);
      return { token: await sessions.start(user.id), user };
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session and close its sockets' } },
    async ({ sessionId, user }, reply) => {
      await sessions.end(sessionId, user.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    { schema: { summary: 'The signed-in user' } },
    ({ user }) => user,
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change my profile', body: profileSchema } },
    async ({ body, user }) => {
      if (Object.keys(body).length === 0) return user;
      const changed = await updateUser(db, user.id, body);
      bus.publish(USER_CHANGED, { userId: user.id });
      return changed;
    },
  );
}
