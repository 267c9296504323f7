import {
  eventsQuery,
  newsSchema,
  pinsQuery,
} from '../../../../rules/discovery.js';
import { pageQuery } from '../../../../rules/fields.js';
import { aboutOne } from '../../../platform/http.js';
import {
  cardsAnswer,
  directionsAnswer,
  favoriteAnswer,
  pinsAnswer,
} from '../answers.js';
import { OPEN_PAGE } from '../openPage.js';
import { directionsTo } from './directions.js';
import {
  addFavorite,
  isFavorite,
  listFavorites,
  removeFavorite,
} from './favorites.js';
import { listEvents } from './list.js';
import { pageOfNews, postNews } from './news.js';
import { listPins } from './pins.js';

const NEWS_PER_HOUR = 60;

export function addDiscoveryRoutes(app, services) {
  const { db } = services;

  app.get(
    '/events',
    {
      schema: {
        summary: 'Find upcoming events by words and by `radius` in km',
        querystring: eventsQuery,
        answer: cardsAnswer,
      },
    },
    ({ user, query }) => listEvents(db, user.id, query),
  );

  app.get(
    '/events/pins',
    {
      schema: {
        summary: 'Count the upcoming events in a box, as pins for a map',
        querystring: pinsQuery,
        answer: pinsAnswer,
      },
    },
    async ({ query }) => ({ pins: await listPins(db, query) }),
  );

  app.get(
    '/me/favorites',
    {
      schema: {
        summary: 'List my favorite events',
        querystring: pageQuery,
        answer: cardsAnswer,
      },
    },
    ({ user, query }) => listFavorites(db, user.id, query),
  );

  app.get(
    '/events/:id/favorite',
    aboutOne('Tell whether an event is among my favorites', {
      answer: favoriteAnswer,
    }),
    async ({ user, params }) => ({
      favorite: await isFavorite(db, user.id, params.id),
    }),
  );

  app.put(
    '/events/:id/favorite',
    {
      config: { access: 'view' },
      ...aboutOne('Add an event to my favorites', { answer: favoriteAnswer }),
    },
    async ({ user, event }) => {
      await addFavorite(db, user.id, event.id);
      return { favorite: true };
    },
  );

  app.delete(
    '/events/:id/favorite',
    aboutOne('Take an event out of my favorites', { answer: favoriteAnswer }),
    async ({ user, params }) => {
      await removeFavorite(db, user.id, params.id);
      return { favorite: false };
    },
  );

  app.get(
    '/events/:id/directions',
    {
      config: OPEN_PAGE,
      ...aboutOne("Get links that open the venue in a device's maps app", {
        answer: directionsAnswer,
      }),
    },
    async ({ event }) => ({ links: directionsTo(event) }),
  );

  app.get(
    '/events/:id/news',
    {
      config: OPEN_PAGE,
      ...aboutOne("List an event's news, newest first", {
        querystring: pageQuery,
      }),
    },
    ({ event, query }) => pageOfNews(db, event.id, query),
  );

  app.post(
    '/events/:id/news',
    {
      config: {
        access: 'manage',
        rateLimit: { max: NEWS_PER_HOUR, timeWindow: '1 hour' },
      },
      ...aboutOne('Post news, and tell the ticket holders', {
        body: newsSchema,
      }),
    },
    async ({ user, params, body }, reply) =>
      reply.code(201).send(await postNews(services, user.id, params.id, body)),
  );
}
