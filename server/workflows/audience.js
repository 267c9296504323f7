// Who hears of a broadcast, news, a reminder or a change to an event.
import { findUnsubscribed } from '../features/notifications/subscriptions.js';
import { findMailed, findMovePasses } from '../features/tickets/mailedCodes.js';
import { recipientsOf } from '../features/tickets/recipients.js';
import { selectTicketsWithoutAnswers } from '../features/tickets/queries.js';
import { lookUp, pluck } from '../platform/database/rows.js';
import { giveWay } from '../platform/giveWay.js';
import { startForecast } from '../platform/mailCaps.js';

export const TICKETS_PER_SLICE = 100;

const AUDIENCES = {
  all: (services, db, tickets) => tickets,
  unpaid: (services, db, tickets) =>
    tickets.filter(ticket => ticket.paymentStatus === 'pending'),
  not_arrived: async ({ doorRecord }, db, tickets) =>
    (await doorRecord.of(db, tickets)).filter(ticket => !ticket.checkedInAt),
};

/** Those that stand, or that stood until their event was cancelled. */
async function stillHeld(db, event, tickets) {
  const former =
    event.status === 'cancelled'
      ? await lookUp(db, 'formerTickets', pluck(tickets, 'id'))
      : new Map();
  return tickets.filter(it => it.status !== 'cancelled' || former.has(it.id));
}

/**
 * The audience's `tickets` among the next few past the version `doneUpTo`. A
 * ticket that changes moves to the end, so none is missed, and one can come up
 * twice. Gives the new `doneUpTo`, and `hasMore`.
 */
export async function nextSlice(services, db, event, fanOut) {
  const { levelId, audience = 'all', doneUpTo } = fanOut;
  // Read first: every version up to this one is committed by now.
  const counter = await db
    .selectFrom('ticketCounters')
    .select('version')
    .where('eventId', '=', event.id)
    .executeTakeFirst();
  const rows = await selectTicketsWithoutAnswers(db)
    .where('tickets.eventId', '=', event.id)
    .where('tickets.version', '>', doneUpTo)
    .orderBy('tickets.version')
    .limit(TICKETS_PER_SLICE)
    .execute();
  const ofLevel = rows.filter(it => !levelId || it.levelId === levelId);
  const held = await stillHeld(db, event, ofLevel);
  const hasMore = rows.length === TICKETS_PER_SLICE;
  return {
    tickets: await AUDIENCES[audience](services, db, held),
    doneUpTo: hasMore ? rows.at(-1).version : (counter?.version ?? 0),
    hasMore,
  };
}

/** The organizer and the staff, as `recipientsOf` gives people. */
export async function staffOf(db, event) {
  const roles = await db
    .selectFrom('staffRoles')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('status', '=', 'active')
    .execute();
  const ids = [event.organizerId, ...pluck(roles, 'userId')];
  return [...(await lookUp(db, 'users', ids)).values()]
    .filter(user => !user.deletionRequestedAt)
    .map(to => ({ to, tickets: [], isAsked: true }));
}

/**
 * The people of some tickets, for a notice of this `kind` from `sender`. Each
 * is as `recipientsOf` gives them, with `wantsMail` and `passesCaps`.
 */
export async function peopleOf({ mail }, db, { event, tickets, kind, sender }) {
  const isCancelled = kind === 'cancellation' || event.status === 'cancelled';
  const people = await recipientsOf(db, tickets, {
    locale: sender.locale,
    withFormerBuyers: isCancelled,
  });
  if (!mail.enabled) return people;
  // The end of a banned account's event must not carry its title to strangers.
  const mayWriteTo = ({ isAsked }) => isAsked || !sender.bannedAt;
  const findPasses = { move: findMovePasses, cancellation: findMailed }[kind];
  if (findPasses) {
    const hasPass = await findPasses(db, tickets);
    return people.map(person => {
      const passesCaps = hasPass(person.tickets);
      const wantsMail = passesCaps || mayWriteTo(person);
      return { ...person, wantsMail, passesCaps };
    });
  }
  const addresses = people.map(({ to }) => to.email);
  const hasLeft = await findUnsubscribed(db, event.id, addresses);
  return people.map(it => ({
    ...it,
    wantsMail: mayWriteTo(it) && !hasLeft(it.to.email),
  }));
}

/**
 * How many `people` a notice would reach: `notified` in the app, `mailed`, or
 * both. Of the mails, `waiting` are past the sender's caps. The `unreachable`
 * have no account and get no mail.
 */
export async function countAudience(services, { event, sender, ...fanOut }) {
  const { db, mail } = services;
  const { kind } = fanOut;
  const isChange = kind === 'move' || kind === 'cancellation';
  const counts = {
    people: 0,
    notified: 0,
    mailed: 0,
    unreachable: 0,
    waiting: 0,
  };
  const waitingOf = await startForecast(db, sender);
  const seen = new Set(isChange ? [sender.email] : []);

  async function count(people) {
    const mails = [];
    for (const { to, wantsMail, isAsked, passesCaps } of people) {
      const key = to.email ?? to.id;
      // An account that joined by QR has no address, and no Notifications.
      const isNotified = to.id && to.email;
      const isMailed = wantsMail && to.email;
      if (!seen.has(key)) {
        if (isMailed) mails.push({ to: to.email, isAsked, passesCaps });
        if (isNotified) counts.notified += 1;
        counts[isNotified || isMailed ? 'people' : 'unreachable'] += 1;
      }
      seen.add(key);
    }
    counts.mailed += mails.length;
    counts.waiting += await waitingOf(mails);
  }

  if (isChange) {
    const staff = await staffOf(db, event);
    await count(staff.map(it => ({ ...it, wantsMail: mail.enabled })));
  }
  let slice = { doneUpTo: 0, hasMore: true };
  while (slice.hasMore) {
    await giveWay();
    slice = await nextSlice(services, db, event, { ...fanOut, ...slice });
    const { tickets } = slice;
    const people = await peopleOf(services, db, {
      event,
      tickets,
      kind,
      sender,
    });
    await count(people);
    const owned = new Set(pluck(people, 'tickets').flat());
    counts.unreachable += tickets.filter(
      it => !owned.has(it) && !it.erased,
    ).length;
  }
  return counts;
}
