import { setTimeout as sleep } from 'node:timers/promises';
import { deletionSchema } from '../../../rules/accounts.js';
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';
import { disableAccount } from '../../features/accounts/erase.js';
import { conflict } from '../../platform/errors.js';
import { upcomingEventsOf } from '../moderation.js';
import { startErasures } from './erase.js';
import { eraseBoughtAs, peopleBoughtFor } from './tickets.js';

const TITLES_SHOWN = 5;
// Well inside the app's own patience. A longer erasure goes on unwatched.
const WAIT_MS = 10_000;

const EFFECTS = object({
  upcomingEvents: object({
    count: number().required(),
    titles: array(string()).required(),
  }).required(),
  boughtFor: array(
    object({ name: string().defined(), email: string().defined() }),
  ).required(),
});

export function addDeletionRoutes(app, services) {
  const { db } = services;
  const finishErasure = startErasures(services);

  app.get(
    '/me/deletion',
    {
      config: { volunteers: true },
      schema: {
        summary:
          'The events that deleting my data would cancel, and whom I bought for',
        answer: EFFECTS,
      },
    },
    async ({ user }) => {
      const events = await upcomingEventsOf(db, user.id);
      const titles = events.slice(0, TITLES_SHOWN).map(({ title }) => title);
      return {
        upcomingEvents: { count: events.length, titles },
        boughtFor: await peopleBoughtFor(db, user),
      };
    },
  );

  app.post(
    '/me/deletion',
    {
      config: { erases: true, volunteers: true },
      schema: {
        summary: 'Disable my account and erase my data; 202 while that goes on',
        body: deletionSchema,
        answer: object({ erased: boolean().required() }),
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
      for (const person of body.alsoMe ?? [])
        await eraseBoughtAs(services, user, person);
      await disableAccount(services, user.id);
      const erased = await Promise.race([
        finishErasure(user.id),
        sleep(WAIT_MS, false, { ref: false }),
      ]);
      return reply.code(erased ? 200 : 202).send({ erased });
    },
  );
}
