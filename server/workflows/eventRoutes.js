import { eventChangesSchema } from '../../rules/events.js';
import { idParams } from '../../rules/fields.js';
import { requireVisible } from '../features/events/queries.js';
import { readEvent } from '../features/events/store.js';
import { eventView } from '../features/events/views.js';
import { rolesAt, runsDoor } from '../features/staff/roles.js';
import { editEvent } from './eventEdit.js';
import { resumeSweeps } from './eventSweep.js';

async function showEvent(db, userId, eventId) {
  const event = requireVisible(await readEvent(db, eventId), userId);
  const role = (await rolesAt(db, event, [userId])).get(userId);
  return eventView(event, runsDoor(role) ? role : null);
}

export function addEventWorkflowRoutes(app, services) {
  resumeSweeps(services);

  app.get(
    '/events/:id',
    {
      schema: {
        summary: 'Read an event with its levels, items, questions and schedule',
        params: idParams,
      },
    },
    ({ user, params }) => showEvent(services.db, user.id, params.id),
  );

  app.put(
    '/events/:id',
    {
      schema: {
        summary: 'Edit, publish or cancel an event; fields left out stay',
        params: idParams,
        body: eventChangesSchema,
      },
    },
    async ({ user, params, body }) =>
      eventView(
        await editEvent(services, user.id, params.id, body),
        'organizer',
      ),
  );
}
