import { setTimeout as sleep } from 'node:timers/promises';
import { deletionSchema } from '../../../rules/accounts.js';
import { disableAccount } from '../../features/accounts/erase.js';
import { conflict } from '../../platform/errors.js';
import { startErasures } from './erase.js';
import { upcomingEventsOf } from './events.js';

const TITLES_SHOWN = 5;
// Well inside the app's own patience. A longer erasure goes on unwatched.
const WAIT_MS = 10_000;

export function addDeletionRoutes(app, services) {
  const { db } = services;
  const finishErasure = startErasures(services);

  app.get(
    '/me/deletion',
    { schema: { summary: 'The events that deleting my data would cancel' } },
    async ({ user }) => {
      const events = await upcomingEventsOf(db, user.id);
      const titles = events.slice(0, TITLES_SHOWN).map(({ title }) => title);
      return { upcomingEvents: { count: events.length, titles } };
    },
  );

  app.post(
    '/me/deletion',
    {
      config: { erases: true },
      schema: {
        summary: 'Disable my account and erase my data; 202 while that goes on',
        body: deletionSchema,
      },
    },
    async ({ user, body }, reply) => {
      const { length } = await upcomingEventsOf(db, user.id);
      if (length > 0 && !body.cancelEvents) {
        throw conflict(
          'upcoming_events',
          `This cancels your upcoming events (${length}). Send cancelEvents: true to go ahead.`,
        );
      }
      await disableAccount(services, user.id);
      const erased = await Promise.race([
        finishErasure(user.id),
        sleep(WAIT_MS, false, { ref: false }),
      ]);
      return reply.code(erased ? 200 : 202).send({ erased });
    },
  );
}
