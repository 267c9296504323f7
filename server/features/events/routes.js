import { boxQuery } from '../../../rules/discovery.js';
import {
  myEventsQuery,
  newEventSchema,
  placesQuery,
} from '../../../rules/events.js';
import { LONG_BODY } from '../../platform/input.js';
import { loadGazetteer } from '../../platform/places/gazetteer.js';
import { withCountryNames } from '../../platform/places/areas.js';
import {
  nearestPlace,
  suggestPlaces,
  townsIn,
} from '../../platform/places/places.js';
import { requireOwnUpload } from '../../platform/uploads/store.js';
import {
  eventAnswer,
  myEventsAnswer,
  placesAnswer,
  townsAnswer,
} from './answers.js';
import { CREATION_RATE, createEvent } from './create.js';
import { listMyEvents } from './mine.js';
import { eventView } from './views.js';

// Each reads all of the gazetteer, and a map asks once for each move.
const MAPS_PER_MINUTE = 600;

export function addEventRoutes(app, services) {
  const { db } = services;

  app.post(
    '/events',
    {
      ...LONG_BODY,
      config: { rateLimit: CREATION_RATE },
      schema: {
        summary: 'Create an event; the same `id` again gives the same event',
        body: newEventSchema,
        answer: eventAnswer,
      },
    },
    async ({ user, body }, reply) => {
      await requireOwnUpload(db, user.id, body, 'coverUrl');
      const event = await createEvent(services, user, body);
      return reply.code(201).send(eventView(event, 'organizer'));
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

  app.get(
    '/places/towns',
    {
      config: {
        public: true,
        rateLimit: { max: MAPS_PER_MINUTE, timeWindow: '1 minute' },
      },
      schema: {
        summary: 'Name the largest towns in a box, for a map with no tiles',
        querystring: boxQuery,
        answer: townsAnswer,
      },
    },
    async ({ query }) => ({ towns: await townsIn(query) }),
  );
}
