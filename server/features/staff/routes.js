import { idParams, pageQuery } from '../../../rules/fields.js';
import { invitationSchema } from '../../../rules/staff.js';
import { findOwnEvent } from '../events/queries.js';
import { acceptInvitation, invite, removeFromStaff } from './invitations.js';
import { listDoors, listInvitations, listStaff } from './lists.js';

// Each one mails an address of the organizer's choosing.
export const INVITATIONS_PER_HOUR = 300;

export function addStaffRoutes(app, services) {
  const { db } = services;

  app.post(
    '/events/:id/staff',
    {
      schema: {
        summary: 'Invite someone to the staff by e-mail',
        params: idParams,
        body: invitationSchema,
      },
      config: {
        rateLimit: { max: INVITATIONS_PER_HOUR, timeWindow: '1 hour' },
      },
    },
    async ({ user, params, body }, reply) => {
      const { role, isNew } = await invite(
        services,
        user,
        params.id,
        body.email,
      );
      return reply.code(isNew ? 201 : 200).send(role);
    },
  );

  app.get(
    '/events/:id/staff',
    {
      schema: {
        summary: "List an event's staff and open invitations",
        params: idParams,
        querystring: pageQuery,
      },
    },
    async ({ user, params, query }) => {
      await findOwnEvent(db, params.id, user.id);
      return listStaff(db, params.id, query);
    },
  );

  app.post(
    '/staff/:id/accept',
    { schema: { summary: 'Accept a staff invitation', params: idParams } },
    ({ user, params }) => acceptInvitation(services, user, params.id),
  );

  app.delete(
    '/staff/:id',
    {
      schema: {
        summary: 'Remove someone from the staff, or withdraw an invitation',
        params: idParams,
      },
    },
    ({ user, params }) => removeFromStaff(services, user, params.id),
  );

  app.get(
    '/me/doors',
    {
      schema: {
        summary: 'List the events whose door I run, and my invitations',
        querystring: pageQuery,
      },
    },
    async ({ user, query }) => ({
      ...(await listDoors(db, user, query)),
      invitations: await listInvitations(db, user),
    }),
  );
}
