import { pageQuery } from '../../../rules/fields.js';
import { invitationSchema, staffChangesSchema } from '../../../rules/staff.js';
import { aboutOne } from '../../platform/http.js';
import { requireVerb } from './access.js';
import { acceptInvitation, declineInvitation, invite } from './invitations.js';
import { addJoinRoutes } from './joinRoutes.js';
import {
  listDoors,
  listInvitations,
  listRequests,
  listStaff,
} from './lists.js';
import { approveMember, changeMember, removeMember } from './members.js';
import { doorsAnswer, roleAnswer, roleView, staffAnswer } from './views.js';

// Each one mails an address of the organizer's choosing.
export const INVITATIONS_PER_HOUR = 300;

export function addStaffRoutes(app, services) {
  const { db } = services;
  addJoinRoutes(app, services);

  app.post(
    '/events/:id/staff',
    {
      ...aboutOne('Invite someone by e-mail, as staff or as a manager', {
        body: invitationSchema,
        answer: roleAnswer,
      }),
      config: {
        access: 'manage',
        rateLimit: { max: INVITATIONS_PER_HOUR, timeWindow: '1 hour' },
      },
    },
    async ({ user, event, role: own, body }, reply) => {
      if (body.role === 'manager') requireVerb(own, 'appointManagers');
      const { role, isNew } = await invite(services, user, event, body);
      return reply.code(isNew ? 201 : 200).send(roleView(role));
    },
  );

  app.get(
    '/events/:id/staff',
    {
      ...aboutOne("List an event's staff, invitations and requests to join", {
        querystring: pageQuery,
        answer: staffAnswer,
      }),
      config: { access: 'manage' },
    },
    ({ event, query }) => listStaff(db, event.id, query),
  );

  const onRole = (method, path, summary, act, inputs) =>
    app[method](
      `/staff/:id${path}`,
      aboutOne(summary, { ...inputs, answer: roleAnswer }),
      async ({ user, params, body }) =>
        roleView(await act(services, user, params.id, body)),
    );
  onRole('post', '/accept', 'Accept my invitation', acceptInvitation);
  onRole('post', '/decline', 'Decline my invitation', declineInvitation);
  onRole('post', '/approve', 'Accept a request to join', approveMember);
  onRole('patch', '', "Change someone's role or station", changeMember, {
    body: staffChangesSchema,
  });
  onRole(
    'delete',
    '',
    'Remove someone, their invitation or their request',
    removeMember,
  );

  app.get(
    '/me/doors',
    {
      config: { volunteers: true },
      schema: {
        summary: 'List the doors that I run, my invitations and my requests',
        querystring: pageQuery,
        answer: doorsAnswer,
      },
    },
    async ({ user, query }) => {
      // Read first, so that one accepted meanwhile is among the doors.
      const requests = await listRequests(db, user);
      const invitations = await listInvitations(db, user);
      return { ...(await listDoors(db, user, query)), invitations, requests };
    },
  );
}
