import { audienceQuery, broadcastSchema } from '../../rules/broadcasts.js';
import { number, object } from '../../rules/fields.js';
import { requireLiveUser } from '../features/accounts/users.js';
import { partsOf } from '../features/events/queries.js';
import { findRow } from '../platform/database/rows.js';
import { conflict, notFound } from '../platform/errors.js';
import { aboutOne } from '../platform/http.js';
import { requireRoomForMail } from '../platform/mailCaps.js';
import { countAudience } from './audience.js';

export const BROADCASTS_PER_HOUR = 30;
const COUNTS_PER_MINUTE = 120;
const KINDS = {
  message: 'broadcast',
  change: 'move',
  cancellation: 'cancellation',
};

const counts = (...names) =>
  object(Object.fromEntries(names.map(name => [name, number().required()])));

async function countFor(services, { event, user }, fanOut) {
  const { levelId } = fanOut;
  const levels = await partsOf(services.db, 'levels', event.id);
  if (levelId && !levels.some(level => level.id === levelId)) {
    throw notFound('level');
  }
  return countAudience(services, { ...fanOut, event, sender: user });
}

async function store(services, request, broadcast) {
  const { db, fanOuts } = services;
  const sentBy = request.user.id;
  await requireRoomForMail(db, request.user);
  const { people: recipients } = await countFor(services, request, broadcast);
  await db.transaction().execute(async trx => {
    await requireLiveUser(trx, sentBy);
    await fanOuts.add(trx, [{ ...broadcast, recipients, sentBy }]);
  });
  fanOuts.start(broadcast.id);
  return findRow(db, 'fanOuts', broadcast.id);
}

export function addBroadcastRoutes(app, services) {
  const { db } = services;

  app.get(
    '/events/:id/audience',
    {
      config: {
        access: 'manage',
        rateLimit: { max: COUNTS_PER_MINUTE, timeWindow: '1 minute' },
      },
      ...aboutOne(
        'Count who would be told of a message, move or cancellation',
        {
          querystring: audienceQuery,
          answer: counts(
            'people',
            'notified',
            'mailed',
            'waiting',
            'unreachable',
          ),
        },
      ),
    },
    request => {
      const { about, ...whom } = request.query;
      return countFor(services, request, { ...whom, kind: KINDS[about] });
    },
  );

  app.post(
    '/events/:id/broadcasts',
    {
      config: {
        access: 'manage',
        rateLimit: { max: BROADCASTS_PER_HOUR, timeWindow: '1 hour' },
      },
      ...aboutOne("Tell an event's holders and buyers, or some of them", {
        body: broadcastSchema,
        answer: counts('recipients'),
      }),
    },
    async (request, reply) => {
      const { event, body } = request;
      const broadcast = {
        ...body,
        kind: 'broadcast',
        eventId: event.id,
        levelId: body.levelId || null,
      };
      const earlier = await findRow(db, 'fanOuts', body.id);
      const stored = earlier ?? (await store(services, request, broadcast));
      // Another text under a used id was not sent, and must not look sent.
      if (Object.keys(broadcast).some(key => broadcast[key] !== stored[key])) {
        throw conflict('id_taken', 'This id was used for another message.');
      }
      reply.code(earlier ? 200 : 201);
      return { recipients: stored.recipients };
    },
  );
}
