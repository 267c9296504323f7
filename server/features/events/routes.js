import { v7 as newId } from 'uuid';
import {
  myEventsQuery,
  newEventSchema,
  placesQuery,
} from '../../../rules/events.js';
import { fieldConflict, forbidden } from '../../platform/errors.js';
import { loadGazetteer } from '../../platform/places/gazetteer.js';
import { withCountryNames } from '../../platform/places/areas.js';
import { nearestPlace, suggestPlaces } from '../../platform/places/places.js';
import { requireOwnUpload } from '../../platform/uploads/store.js';
import { eventAnswer, myEventsAnswer, placesAnswer } from './answers.js';
import { composeEvent } from './compose.js';
import { listMyEvents } from './mine.js';
import { insertEvent, readEvent } from './store.js';
import { eventView } from './views.js';

async function createEvent(db, user, body) {
  if (!user.isOrganizer) {
    throw forbidden('Turn on "organizer" in your profile to create events.');
  }
  await requireOwnUpload(db, user.id, body, 'coverUrl');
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
        answer: eventAnswer,
      },
    },
    async ({ user, body }, reply) => {
      const event = await createEvent(db, user, body);
      return reply.code(201).send(event);
    },
  );

  app.get(
    '/me/events',
    {
      schema: {
        summary: 'The events that I organize or manage, the latest start first',
        querystring: myEventsQuery,
        answer: myEventsAnswer,
      },
    },
    ({ user, query, log }) => {
      // The editor opens from this list, and the cities take seconds to load.
      if (user.isOrganizer) {
        loadGazetteer().catch(err =>
          log.warn({ err }, 'The cities did not load'),
        );
      }
      return listMyEvents(db, user.id, query);
    },
  );

  app.get(
    '/places',
    {
      schema: {
        summary: 'Find cities by name or address, or the one nearest a point',
        querystring: placesQuery,
        answer: placesAnswer,
      },
    },
    async ({ user, query: { query, lat, lng } }) => ({
      places: withCountryNames(
        query === undefined
          ? [await nearestPlace({ lat, lng })]
          : await suggestPlaces(query),
        user.locale,
      ),
    }),
  );
}
