import { array, object, string, text } from '../../../rules/fields.js';
import {
  joinCodeSchema,
  joinSchema,
  resumeSchema,
} from '../../../rules/staff.js';
import { aboutOne } from '../../platform/http.js';
import { join } from './join.js';
import {
  eraseExpiredJoinCodes,
  findJoinCode,
  listJoinCodes,
  makeJoinCode,
  withdrawJoinCode,
} from './joinCodes.js';
import { joinCodeAnswer, joinedAnswer } from './views.js';
import { endVolunteers, resume } from './volunteers.js';

// Per IP address, which all of a venue's volunteers may share.
export const JOINS_PER_MINUTE = 60;
const TIDY_EVERY_MS = 10 * 60_000;

const joining = config => ({
  public: true,
  rateLimit: { max: JOINS_PER_MINUTE, keyGenerator: request => request.ip },
  ...config,
});

export function addJoinRoutes(app, services) {
  const { db, jobs } = services;
  jobs.every('ended volunteers', TIDY_EVERY_MS, async () => {
    await eraseExpiredJoinCodes(db);
    await endVolunteers(services);
  });

  app.post(
    '/events/:id/join-codes',
    {
      ...aboutOne('Make a QR by which volunteers ask to join, for a day', {
        body: joinCodeSchema,
        answer: joinCodeAnswer,
      }),
      config: { access: 'manage' },
    },
    async ({ event, body }, reply) =>
      reply.code(201).send(await makeJoinCode(services, event, body.stationId)),
  );

  app.get(
    '/events/:id/join-codes',
    {
      ...aboutOne('List the join codes that can still be used', {
        answer: object({ joinCodes: array(joinCodeAnswer).required() }),
      }),
      config: { access: 'manage' },
    },
    async ({ event }) => ({
      joinCodes: await listJoinCodes(services, event.id),
    }),
  );

  app.delete(
    '/join-codes/:id',
    aboutOne('Withdraw a join code, with the requests that wait on it', {
      answer: joinCodeAnswer,
    }),
    ({ user, params }) => withdrawJoinCode(services, user, params.id),
  );

  app.get(
    '/auth/join/:code',
    {
      config: joining(),
      schema: {
        summary: 'Name the event that a join code leads to',
        params: object({ code: text(100).required() }),
        answer: object({
          eventId: string().required(),
          title: string().required(),
        }),
      },
    },
    async ({ params }) => {
      const { event } = await findJoinCode(db, params.code);
      return { eventId: event.id, title: event.title };
    },
  );

  app.post(
    '/auth/join',
    {
      config: joining({ readsSession: true }),
      schema: {
        summary:
          'Ask to join a staff, as myself or with a new account that `secret` resumes',
        body: joinSchema,
        answer: joinedAnswer.shape({ secret: string() }),
      },
    },
    ({ user, body }) => join(services, user, body),
  );

  app.post(
    '/auth/resume',
    {
      config: joining(),
      schema: {
        summary: 'Start a new session for an account that joined by QR',
        body: resumeSchema,
        answer: joinedAnswer,
      },
    },
    ({ body }) => resume(services, body.secret),
  );
}
