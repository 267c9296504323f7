import compress from '@fastify/compress';
import {
  MAX_MARKS,
  checkinsSchema,
  codeHashField,
  deviceIdField,
  deviceReportSchema,
  handoutSchema,
} from '../../../rules/doorActions.js';
import { id, idParams, object, text } from '../../../rules/fields.js';
import { Refusal, malformed } from '../../platform/errors.js';
import { findEvent, findOwnEvent } from '../events/queries.js';
import { requireStaff } from '../staff/roles.js';
import { adoptActions } from './adopt.js';
import { saveDevice } from './devices.js';
import { feedDoors } from './feed.js';
import { listPage, lookUpCode } from './list.js';
import { recordActions } from './record.js';

const HANDOUT_REFUSALS = {
  over_limit: 'That would pass this ticket’s limit for the item.',
  cancelled: 'This ticket or its event is cancelled.',
  replaced: 'This ticket was transferred, and the code is no longer valid.',
  other_event: 'This ticket is not for this event.',
  unknown: 'This is not a valid ticket.',
  staff_removed: 'You are no longer on this event’s staff.',
};

const marksQuery = object({ marks: text(MAX_MARKS * 40) });
const marksOf = ({ query }) => (query.marks ? query.marks.split(',') : []);

export async function addDoorRoutes(app, services) {
  const { db } = services;
  feedDoors(services);

  const roleAtDoor = async ({ params, user }) =>
    requireStaff(db, await findEvent(db, params.id), user.id);

  await app.register(async compressed => {
    // A fifth of the bytes over a venue's network, for little work.
    await compressed.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 2 },
    });
    compressed.get(
      '/events/:id/codes',
      {
        schema: {
          summary: 'A page of the door list, or what changed after a cursor',
          params: idParams,
          querystring: marksQuery.shape({ cursor: text(200) }),
        },
      },
      async request => {
        const role = await roleAtDoor(request);
        const from = { cursor: request.query.cursor, marks: marksOf(request) };
        return { role, ...(await listPage(db, request.params.id, from)) };
      },
    );
  });

  app.get(
    '/events/:id/codes/:codeHash',
    {
      schema: {
        summary: 'The verdict on one code',
        params: idParams.shape({ codeHash: codeHashField() }),
        querystring: marksQuery,
      },
    },
    async request => {
      await roleAtDoor(request);
      return lookUpCode(db, request.params.id, {
        codeHash: request.params.codeHash,
        marks: marksOf(request),
      });
    },
  );

  app.post(
    '/checkins',
    {
      schema: {
        summary: 'Record check-ins, handouts and undos',
        body: checkinsSchema,
      },
    },
    ({ user, body }) => recordActions(services, user, body),
  );

  app.post(
    '/handouts',
    {
      schema: {
        summary: 'Hand out an item, within its limit',
        body: handoutSchema,
      },
    },
    async ({ user, body: { eventId, deviceId, ...handout } }, reply) => {
      const actions = [{ kind: 'handout', live: true, ...handout }];
      const {
        results: [result],
        mark,
        serverTime,
      } = await recordActions(services, user, { eventId, deviceId, actions });
      if (result.fields) throw malformed(result.fields);
      if (result.outcome === 'refused') {
        throw new Refusal(422, result.reason, HANDOUT_REFUSALS[result.reason]);
      }
      reply.code(201);
      return { mark, serverTime, ...result };
    },
  );

  app.put(
    '/events/:id/devices/:deviceId',
    {
      schema: {
        summary: 'Report how a phone stands',
        params: idParams.shape({ deviceId: deviceIdField() }),
        body: deviceReportSchema,
      },
    },
    async ({ user, params, body }) => {
      await roleAtDoor({ params, user });
      const { id: eventId, deviceId } = params;
      await saveDevice(db, { eventId, deviceId, userId: user.id }, body);
      return { serverTime: new Date().toISOString() };
    },
  );

  app.post(
    '/events/:id/door/adopt',
    {
      schema: {
        summary: 'Let the actions of someone removed from the staff count',
        params: idParams,
        body: object({ byUserId: id().required() }),
      },
    },
    async ({ user, params, body }) => {
      await findOwnEvent(db, params.id, user.id);
      return {
        adopted: await adoptActions(services, params.id, body.byUserId),
      };
    },
  );
}
