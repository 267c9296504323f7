import { v7 as newId } from 'uuid';
import { newEventSchema, placesQuery } from '../../../rules/events.js';
import { forbidden } from '../../platform/errors.js';
import { nearestPlace, suggestPlaces } from '../../platform/places/places.js';
import { composeEvent } from './compose.js';
import { fieldConflict } from './parts.js';
import { insertEvent, readEvent } from './store.js';
import { eventView } from './views.js';

async function createEvent(db, user, body) {
  if (!user.isOrganizer) {
    throw forbidden('Turn on "organizer" in your profile to create events.');
  }
  const id = body.id ?? newId();
  const event = { ...(await composeEvent(body)), id, organizerId: user.id };
  const stored = await db.transaction().execute(async trx => {
    await insertEvent(trx, event);
    return readEvent(trx, id);
  });
  if (stored.organizerId !== user.id) {
    throw fieldConflict({ id: { problem: 'id_taken' } });
  }
  return eventView(stored, 'organizer');
}

export function addEventRoutes(app, { db }) {
  app.post(
    '/events',
    {
      schema: {
        summary: 'Create an event; the same `id` again gives the same event',
        body: newEventSchema,
      },
    },
    async ({ user, body }, reply) => {
      const event = await createEvent(db, user, body);
      return reply.code(201).send(event);
    },
  );

  app.get(
    '/places',
    {
      schema: {
        summary: 'Find cities by name or address, or the one nearest a point',
        querystring: placesQuery,
      },
    },
    async ({ query: { query, lat, lng } }) => ({
      places:
        query === undefined
          ? [await nearestPlace({ lat, lng })]
          : await suggestPlaces(query),
    }),
  );
}
