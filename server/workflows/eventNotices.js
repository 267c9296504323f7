import { v7 as newId } from 'uuid';
import { isMove } from '../../rules/notices.js';
import {
  showChange,
  showEventEdit,
} from '../features/notifications/changes.js';
import { tell } from '../features/notifications/tell.js';
import { endInvitations } from '../features/staff/invitations.js';
import { findRow, lookUp } from '../platform/database/rows.js';
import { whenOf } from '../platform/timeSpan.js';
import { staffOf } from './audience.js';
import { noteMove } from './calendar.js';
import { cancellationFanOut } from './eventCancel.js';
import { replacingNoticesOf } from './moveNotices.js';
import { withdrawReminders } from './reminders.js';

const timeAndPlace = ({ venueName, address, city, ...event }) => ({
  ...whenOf(event),
  ...{ venueName, address, city },
});

async function tellStaff(services, commit, about) {
  const staff = await staffOf(commit.trx, about.event);
  const people = staff.map(person => ({ ...person, wantsMail: true }));
  const notices = await replacingNoticesOf(services, commit.trx, people, about);
  await tell(services, commit, notices);
  const changes = staff.map(({ to }) => ({
    id: about.event.id,
    userId: to.id,
  }));
  await showChange(services, commit, 'event', changes);
}

async function tellOfMove(services, commit, { before, event, sender }) {
  const { fanOuts } = services;
  const fanOut = {
    id: newId(),
    eventId: event.id,
    kind: 'move',
    sentBy: sender.id,
    move: { before: timeAndPlace(before), after: timeAndPlace(event) },
  };
  await noteMove(commit.trx, event.id);
  await fanOuts.add(commit.trx, [fanOut]);
  await tellStaff(services, commit, { fanOut, event, sender });
  commit.afterCommit(() => fanOuts.start(fanOut.id));
}

// Holders and buyers are told as their tickets are cancelled: eventCancel.js.
async function tellOfCancellation(services, commit, { before, ...about }) {
  const { trx } = commit;
  const { event } = about;
  const ids = await endInvitations(trx, event.id);
  await services.mailQueue.withdraw(trx, ids);
  const ended = await lookUp(trx, 'staffRoles', ids);
  const changes = [...ended.values()].map(({ id, email }) => ({ id, email }));
  await showChange(services, commit, 'invitation', changes);
  await tellStaff(services, commit, {
    ...about,
    fanOut: cancellationFanOut(event),
  });
}

/** Call in the commit of every edit. `by` is null for the operator's. */
export async function tellOfEdit(services, commit, { before, after, by }) {
  const { trx } = commit;
  showEventEdit(services, commit, after.id);
  const isCancelled = after.status === 'cancelled';
  if (!isCancelled && !isMove(before, after)) return;

  if (isCancelled || before.startAt !== after.startAt) {
    for (const { id } of await withdrawReminders(trx, after.id)) {
      commit.afterCommit(() => services.fanOuts.start(id));
    }
  }
  const sender = await findRow(trx, 'users', by?.id ?? after.organizerId);
  const tellOf = isCancelled ? tellOfCancellation : tellOfMove;
  await tellOf(services, commit, {
    before,
    event: after,
    sender,
    actor: by ?? null,
  });
}
