import {
  passwordChangeSchema,
  profileSchema,
} from '../../../rules/accounts.js';
import { PUBLIC } from '../../platform/http.js';
import { requireOwnUpload } from '../../platform/uploads/store.js';
import { CONFIG, PASSWORD_STATE, USER } from './answers.js';
import { requireOrganizer } from './organizers.js';
import { changePassword, storedHash } from './passwords.js';
import { createFacebook } from './providers/facebook.js';
import { createGoogle } from './providers/google.js';
import { USER_CHANGED } from './sessions.js';
import { eraseExpiredCodes } from './signInCodes.js';
import { addSignInRoutes } from './signInRoutes.js';
import { followSessions } from './socketSessions.js';
import { updateUser } from './users.js';

const ERASE_EVERY_MS = 10 * 60_000;

const describeProviders = providers =>
  Object.entries(providers)
    .filter(([, provider]) => provider)
    .map(([name, { identify, ...forApps }]) => ({ name, ...forApps }));

export function addAccountRoutes(app, services) {
  const { bus, config, db, jobs, sessions } = services;
  followSessions(services);
  jobs.every('expired codes', ERASE_EVERY_MS, () => eraseExpiredCodes(db));
  jobs.every('idle sessions', ERASE_EVERY_MS, sessions.eraseIdle);
  const providers = {
    google: createGoogle(services),
    facebook: createFacebook(services),
  };
  addSignInRoutes(app, services, providers);

  app.get(
    '/config',
    {
      ...PUBLIC,
      schema: { summary: 'What an app needs to know first', answer: CONFIG },
    },
    () => ({
      demo: config.demo,
      providers: describeProviders(providers),
      publicUrl: config.publicUrl,
      mail: services.mail.enabled,
      mapTilesUrl: config.mapTilesUrl ?? null,
      mapTilesCredit: config.mapTilesCredit ?? null,
    }),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { volunteers: true },
      schema: { summary: 'End this session and close its sockets' },
    },
    async ({ sessionId, user }, reply) => {
      await sessions.end(sessionId, user.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { volunteers: true },
      schema: { summary: 'The signed-in user', answer: USER },
    },
    ({ user }) => user,
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change my profile',
        body: profileSchema,
        answer: USER,
      },
    },
    async ({ body, user }) => {
      if (Object.keys(body).length === 0) return user;
      if (body.isOrganizer) requireOrganizer(config, { ...user, ...body });
      await requireOwnUpload(db, user.id, body, 'photoUrl');
      const changed = await updateUser(db, user.id, {
        ...(body.locale && { localeChosen: true }),
        ...body,
      });
      bus.publish(USER_CHANGED, { userId: user.id });
      return changed;
    },
  );

  app.get(
    '/me/password',
    {
      schema: { summary: 'Whether I have a password', answer: PASSWORD_STATE },
    },
    async ({ user }) => ({ isSet: Boolean(await storedHash(db, user.email)) }),
  );

  app.put(
    '/me/password',
    {
      schema: {
        summary: 'Set or change my password, and end my other sessions',
        body: passwordChangeSchema,
      },
    },
    async (request, reply) => {
      await changePassword(services, request);
      return reply.code(204).send();
    },
  );
}
