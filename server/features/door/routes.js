import compress from '@fastify/compress';
import {
  MAX_MARKS,
  checkinsSchema,
  codeHashField,
  deviceIdField,
  deviceReportSchema,
  formField,
  handoutSchema,
} from '../../../rules/door/actions.js';
import { id, idParams, object, text } from '../../../rules/fields.js';
import { Refusal, malformed } from '../../platform/errors.js';
import * as answers from './answers.js';
import { saveDevice } from './devices.js';
import { adoptActions, discardActions, liftStop } from './held.js';
import { listPage } from './list.js';
import { createLookups } from './lookups.js';
import {
  PLAIN_CHECKINS,
  PLAIN_HANDOUT,
  PLAIN_LOOKUP,
  takingPlain,
} from './plainInput.js';
import { pushChanges } from './pushes.js';
import { createReceiver } from './receive.js';

const HANDOUT_REFUSALS = {
  over_limit: 'That would pass this ticket’s limit for the item.',
  cancelled: 'This ticket or its event is cancelled.',
  replaced: 'This code was replaced, and is no longer valid.',
  other_event: 'This ticket is not for this event.',
  unknown: 'This is not a valid ticket.',
  staff_removed: 'You are no longer on this event’s staff.',
  wrong_station: 'This station does not give this item to this ticket.',
  closed: 'This station is closed at this hour.',
  too_many_actions: 'This ticket has too many actions, and takes only undos.',
};

const listQuery = object({ marks: text(MAX_MARKS * 40), form: formField() });
const marksOf = ({ marks }) => (marks ? marks.split(',') : []);

// These check `workDoor` themselves, once for all who scan at the same moment.
const SCANS = { volunteers: true };

const aboutRemovedStaff = (summary, answer) => ({
  config: { access: 'manage' },
  schema: {
    summary,
    params: idParams,
    body: object({ byUserId: id().required() }),
    answer,
  },
});

export async function addDoorRoutes(app, services) {
  const { db } = services;
  const lookUp = createLookups(db);
  const receive = createReceiver(services);
  pushChanges(services);

  await app.register(async compressed => {
    // A fifth of the bytes over a venue's network, for little work.
    await compressed.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 2 },
    });
    compressed.get(
      '/events/:id/codes',
      {
        config: { access: 'workDoor' },
        schema: {
          summary: 'A page of the door list, or what changed after a cursor',
          params: idParams,
          querystring: listQuery.shape({ cursor: text(200) }),
          answer: answers.page,
        },
      },
      async ({ event, role, query }) => {
        const from = { ...query, marks: marksOf(query) };
        const { shown, changes } = await listPage(db, event.id, from);
        return { role, ...shown, ...changes };
      },
    );
  });

  app.get(
    '/events/:id/codes/:codeHash',
    {
      config: SCANS,
      validatorCompiler: takingPlain(PLAIN_LOOKUP),
      schema: {
        summary: 'The verdict on one code, at the main station or another',
        params: idParams.shape({ codeHash: codeHashField() }),
        querystring: listQuery.shape({ stationId: id(), has: text(40) }),
        answer: answers.lookup,
      },
    },
    ({ params, query, user }) =>
      lookUp(params.id, {
        userId: user.id,
        codeHash: params.codeHash,
        stationId: query.stationId || undefined,
        has: query.has,
        marks: marksOf(query),
        form: query.form,
      }),
  );

  app.post(
    '/checkins',
    {
      config: SCANS,
      validatorCompiler: takingPlain(PLAIN_CHECKINS),
      schema: {
        summary:
          'Record entries, exits, handouts, payments, walk-ups and undos',
        body: checkinsSchema,
        describedBody: answers.describedCheckins,
        answer: answers.results,
      },
    },
    ({ user, body }) => receive(user, body),
  );

  app.post(
    '/handouts',
    {
      config: SCANS,
      validatorCompiler: takingPlain(PLAIN_HANDOUT),
      schema: {
        summary: 'Hand out an item, within its limit',
        body: handoutSchema,
        answer: answers.handout,
      },
    },
    async ({ user, body: { eventId, deviceId, ...handout } }, reply) => {
      const actions = [{ ...handout, kind: 'handout', live: true }];
      const {
        results: [result],
        mark,
        serverTime,
      } = await receive(user, { eventId, deviceId, actions });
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
      config: { access: 'workDoor' },
      schema: {
        summary: 'Report how a phone stands',
        params: idParams.shape({ deviceId: deviceIdField() }),
        body: deviceReportSchema,
        answer: answers.report,
      },
    },
    async ({ user, params, body }) => {
      const { id: eventId, deviceId } = params;
      await saveDevice(db, { eventId, deviceId, userId: user.id }, body);
      await liftStop(db, eventId, user.id);
      return { serverTime: new Date().toISOString() };
    },
  );

  app.post(
    '/events/:id/door/adopt',
    aboutRemovedStaff(
      'Let the actions of someone removed from the staff count',
      answers.adoption,
    ),
    async ({ event, body }) => ({
      adopted: await adoptActions(services, event.id, body.byUserId),
    }),
  );

  app.post(
    '/events/:id/door/discard',
    aboutRemovedStaff(
      'Drop the actions of someone removed from the staff, and refuse more',
      answers.discarding,
    ),
    async ({ event, body }) => ({
      discarded: await discardActions(services, event.id, body.byUserId),
    }),
  );
}
