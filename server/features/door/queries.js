import { isAnyOf } from '../../platform/database/dialect.js';
import { prepared } from '../../platform/database/prepared.js';

const selectTickets = db =>
  db
    .selectFrom('tickets')
    .innerJoin('registrations', 'registrations.id', 'tickets.registrationId')
    .select([
      'tickets.id',
      'tickets.eventId',
      'tickets.version',
      'tickets.codeHash',
      'tickets.formerCodeHashes',
      'tickets.holderName',
      'tickets.holderEmail',
      'tickets.answers',
      'tickets.registrationId',
      'tickets.levelId',
      'tickets.status',
      'tickets.checkedInAt',
      'registrations.paymentStatus',
    ]);

/** The tickets, of any event, that have or had one of these codes. */
export const ticketsByCodeHash = prepared((db, codeHashes) =>
  selectTickets(db)
    .innerJoin('ticketCodes', 'ticketCodes.ticketId', 'tickets.id')
    .where(isAnyOf(db, 'ticketCodes.codeHash', codeHashes)),
);

export const ticketsById = (db, ids) =>
  selectTickets(db)
    .where(isAnyOf(db, 'tickets.id', ids))
    .execute();

export const ticketsChangedAfter = prepared((db, eventId, version, limit) =>
  selectTickets(db)
    .where('tickets.eventId', '=', eventId)
    .where('tickets.version', '>', version)
    .orderBy('tickets.version')
    .limit(limit),
);

// The name is joined, not copied, so that erasing an account erases it here.
const selectActions = db =>
  db
    .selectFrom('doorActions')
    .leftJoin('users', 'users.id', 'doorActions.byUserId')
    .selectAll('doorActions')
    .select('users.displayName as byName');

const actionsWithIds = prepared((db, ids) =>
  selectActions(db).where(isAnyOf(db, 'doorActions.id', ids)),
);

const actionsOnNoTicket = prepared((db, codeHashes) =>
  selectActions(db)
    .where('ticketId', 'is', null)
    .where(isAnyOf(db, 'codeHash', codeHashes)),
);

// Filtered here: asked for the event too, a database may read all its actions.
const ofEvent = (eventId, actions) =>
  actions.filter(action => action.eventId === eventId);

export const actionsById = async (db, eventId, ids) =>
  ofEvent(eventId, await actionsWithIds(db, ids));

export const actionsOfTickets = prepared((db, ticketIds) =>
  selectActions(db).where(isAnyOf(db, 'ticketId', ticketIds)),
);

/** Actions on codes that are no ticket of this event. */
export async function actionsOnStrayCodes(db, eventId, codeHashes) {
  if (codeHashes.length === 0) return [];
  return ofEvent(eventId, await actionsOnNoTicket(db, codeHashes));
}
