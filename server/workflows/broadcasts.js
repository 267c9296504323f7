import { idParams } from '../../rules/fields.js';
import { broadcastSchema } from '../../rules/broadcasts.js';
import { findOwnEvent, partsOf } from '../features/events/queries.js';
import { refusal } from '../features/tickets/refusals.js';
import { findRow } from '../platform/database/rows.js';
import { conflict, notFound } from '../platform/errors.js';
import { countAudience } from './audience.js';

export const BROADCASTS_PER_HOUR = 30;

async function store({ db, fanOuts }, event, broadcast) {
  const { id, levelId } = broadcast;
  if (event.status === 'cancelled') throw refusal('event_cancelled');
  const levels = await partsOf(db, 'levels', event.id);
  if (levelId && !levels.some(level => level.id === levelId)) {
    throw notFound('level');
  }
  const recipients = await countAudience(db, broadcast);
  await fanOuts.add(db, [{ ...broadcast, recipients }]);
  fanOuts.start(id);
  return findRow(db, 'fanOuts', id);
}

export function addBroadcastRoutes(app, services) {
  const { db } = services;

  app.post(
    '/events/:id/broadcasts',
    {
      config: { rateLimit: { max: BROADCASTS_PER_HOUR, timeWindow: '1 hour' } },
      schema: {
        summary: "Notify an event's registrants, or those of one level",
        params: idParams,
        body: broadcastSchema,
      },
    },
    async ({ user, params, body }, reply) => {
      const event = await findOwnEvent(db, params.id, user.id);
      const broadcast = {
        ...body,
        kind: 'broadcast',
        eventId: event.id,
        levelId: body.levelId || null,
      };
      const earlier = await findRow(db, 'fanOuts', body.id);
      const stored = earlier ?? (await store(services, event, broadcast));
      // Another text under a used id was not sent, and must not look sent.
      if (Object.keys(broadcast).some(key => broadcast[key] !== stored[key])) {
        throw conflict('id_taken', 'This id was used for another message.');
      }
      reply.code(earlier ? 200 : 201);
      return { recipients: stored.recipients };
    },
  );
}
