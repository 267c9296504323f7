import { eventChangesSchema, eventQuery } from '../../rules/events.js';
import { eventAnswer } from '../features/events/answers.js';
import { OPEN_PAGE } from '../features/events/openPage.js';
import { readEvent } from '../features/events/store.js';
import { eventView } from '../features/events/views.js';
import { aboutOne } from '../platform/http.js';
import { editEvent } from './eventEdit.js';
import { resumeSweeps } from './eventSweep.js';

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
      ...aboutOne('Edit, publish or cancel an event; fields left out stay', {
        body: eventChangesSchema,
        answer: eventAnswer,
      }),
    },
    async ({ user, event, role, body }) =>
      eventView(await editEvent(services, user.id, event.id, body), role),
  );
}
