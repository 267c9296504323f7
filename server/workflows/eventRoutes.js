import {
  duplicateSchema,
  eventChangesSchema,
  eventQuery,
} from '../../rules/events.js';
import {
  deletedAnswer,
  eventAnswer,
  salesAnswer,
} from '../features/events/answers.js';
import { CREATION_RATE } from '../features/events/create.js';
import { OPEN_PAGE } from '../features/events/openPage.js';
import { readEvent } from '../features/events/store.js';
import { eventView } from '../features/events/views.js';
import { aboutOne } from '../platform/http.js';
import { LONG_BODY } from '../platform/input.js';
import { deleteDraft } from './eventDelete.js';
import { duplicateEvent } from './eventDuplicate.js';
import { editEvent } from './eventEdit.js';
import { resumeSweeps } from './eventSweep.js';

async function countSales({ eventIndex }, eventId) {
  const counts = { paid: 0, pending: 0, waived: 0 };
  const { entries } = await eventIndex.of(eventId);
  for (const { status, paymentStatus } of entries) {
    if (status !== 'cancelled') counts[paymentStatus] += 1;
  }
  return counts;
}

export function addEventWorkflowRoutes(app, services) {
  const { db } = services;
  resumeSweeps(services);

  app.get(
    '/events/:id',
    {
      config: OPEN_PAGE,
      ...aboutOne(
        'Read an event with its levels, items, questions, stations and schedule',
        { querystring: eventQuery, answer: eventAnswer },
      ),
    },
    async ({ event, role, query }) =>
      eventView(await readEvent(db, event.id), role, query.secret),
  );

  app.put(
    '/events/:id',
    {
      config: { access: 'manage' },
      ...LONG_BODY,
      ...aboutOne('Edit, publish or cancel an event; fields left out stay', {
        body: eventChangesSchema,
        answer: eventAnswer,
      }),
    },
    async ({ user, event, role, body }) =>
      eventView(await editEvent(services, user.id, event.id, body), role),
  );

  app.get(
    '/events/:id/sales',
    {
      config: { access: 'manage' },
      ...aboutOne("Count an event's standing tickets by their payment", {
        answer: salesAnswer,
      }),
    },
    ({ event }) => countSales(services, event.id),
  );

  app.delete(
    '/events/:id',
    {
      config: {
        access: 'cancelEvent',
        rateLimit: CREATION_RATE,
      },
      ...aboutOne('Delete a draft', { answer: deletedAnswer }),
    },
    async ({ event }) => {
      await deleteDraft(services, event.id);
      return { deleted: true };
    },
  );

  app.post(
    '/events/:id/duplicate',
    {
      config: { access: 'manage', rateLimit: CREATION_RATE },
      ...aboutOne('Copy an event and its staff to a draft that starts anew', {
        body: duplicateSchema,
        answer: eventAnswer,
      }),
    },
    async ({ user, event, body }, reply) => {
      const copy = await duplicateEvent(services, user, event.id, body);
      return reply.code(201).send(eventView(copy, 'organizer'));
    },
  );
}
