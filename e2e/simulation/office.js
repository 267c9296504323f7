// What the organizer and the buyers do away from the door. Each step that the
// server takes is noted in the model.
import assert from 'node:assert/strict';
import { markPayments } from '../../server/features/door/payments.js';
import { findRow } from '../../server/platform/database/rows.js';
import { editEvent } from '../../server/workflows/eventEdit.js';
import { expectedFlags } from './expected.js';
import { noteAdoption, noteTicket } from './model.js';

// The servers of one process share a cache that is keyed by `updatedAt`, and
// every history starts at the same time. So each edit gets a stamp of its own.
let lastEdit = Date.parse('2100-01-01');

export async function saveSetup(services, organizer, event, setup) {
  lastEdit += 10;
  const updatedAt = new Date(lastEdit).toISOString();
  await services.db.updateTable('events').set({ updatedAt }).execute();
  await editEvent(services, organizer.id, event.id, structuredClone(setup));
}

export function createOffice({
  people,
  event,
  roles,
  request,
  model,
  withServices,
  storedActions,
}) {
  const { olga, bea, rex } = people;
  const roleOf = user => roles.find(({ userId }) => userId === user.id);

  return {
    async sell(id) {
      const answer = await request(bea, 'POST', '/registrations', {
        id,
        eventId: event.id,
        levelId: event.vip.id,
        attendees: [{ name: 'Late Buyer', email: bea.email }],
      });
      const ticket = answer?.body.tickets?.[0];
      if (ticket) noteTicket(model(), ticket);
      return ticket;
    },
    async cancel({ id }) {
      const answer = await request(olga, 'POST', `/tickets/${id}/cancel`);
      if (answer?.status === 200) model().tickets.get(id).isCancelled = true;
    },
    /** Passes a ticket between Bea and Rex, and gives it with its new code. */
    async transfer({ id }) {
      for (const [from, to] of [
        [bea, rex],
        [rex, bea],
      ]) {
        const offer = await request(from, 'POST', `/tickets/${id}/transfer`, {
          toEmail: to.email,
        });
        if (offer?.status === 201) {
          await request(to, 'POST', `/transfers/${offer.body.id}/accept`, {});
          const { body: ticket } = await request(to, 'GET', `/tickets/${id}`);
          if (ticket.code) noteTicket(model(), ticket);
          return ticket;
        }
      }
      return null;
    },
    markPayment: ({ registrationId }, isPaid) =>
      withServices(async ({ db, writer }) => {
        const order = await findRow(db, 'registrations', registrationId);
        await writer.alone(event.id, commit =>
          markPayments(commit, [order], isPaid ? 'paid' : 'pending'),
        );
        model().markedPaid[isPaid ? 'add' : 'delete'](registrationId);
      }),

    async removeFromStaff(user) {
      const answer = await request(olga, 'DELETE', `/staff/${roleOf(user).id}`);
      if (answer) model().removedStaff.add(user.id);
    },
    takeBack: user =>
      withServices(async ({ db }) => {
        if (!model().removedStaff.delete(user.id)) return;
        await db
          .updateTable('staffRoles')
          .set({ status: 'active' })
          .where('id', '=', roleOf(user).id)
          .execute();
      }),
    async adopt(user) {
      const answer = await request(
        olga,
        'POST',
        `/events/${event.id}/door/adopt`,
        { byUserId: user.id },
      );
      if (answer?.status === 200) noteAdoption(model(), user);
    },

    /** Sends the set-up as `change` leaves it, and gives whether it was taken. */
    edit: change =>
      withServices(async services => {
        const setup = structuredClone(model().setup);
        change(setup);
        try {
          await saveSetup(services, olga, event, setup);
        } catch (error) {
          if (error.word) return false;
          throw error;
        }
        const stored = await storedActions();
        const before = expectedFlags(model(), stored);
        model().setup = setup;
        const raised = Object.keys(expectedFlags(model(), stored)).filter(
          id => !before[id],
        );
        assert.deepEqual(raised, [], 'An edit raised a flag on the past.');
        return true;
      }),
  };
}
