import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/dialect.js';
import { preparedBulk } from '../../platform/database/prepared.js';

const selectTickets = db =>
  db
    .selectFrom('tickets')
    .innerJoin('registrations', 'registrations.id', 'tickets.registrationId')
    .select(['tickets.id', 'tickets.eventId', 'tickets.levelId', 'version'])
    .select(['tickets.codeHash', 'barcodeHash', 'formerCodeHashes'])
    .select(['holderName', 'holderEmail', 'answers', 'transferred'])
    .select(['tickets.status', 'registrationId', 'buyerId', 'reference'])
    .select(['priceText', 'quantity', 'paymentStatus', 'paymentMark']);

/** The tickets, of any event, that have or had one of these codes. */
export const ticketsByCodeHash = preparedBulk((db, codeHashes) =>
  selectTickets(db)
    .innerJoin('ticketCodes', 'ticketCodes.ticketId', 'tickets.id')
    .where(isAnyOf(db, 'ticketCodes.codeHash', codeHashes)),
);

export const ticketsById = preparedBulk((db, ids) =>
  selectTickets(db).where(isAnyOf(db, 'tickets.id', ids)),
);

const between = (query, table, eventId, after, upTo, limit) =>
  query
    .where(`${table}.eventId`, '=', eventId)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .orderBy('version')
    .limit(limit);

export const ticketsBetween = preparedBulk((db, eventId, after, upTo, limit) =>
  between(selectTickets(db), 'tickets', eventId, after, upTo, limit),
);

// The name is joined, not copied, so that erasing an account erases it here.
const selectActions = db =>
  db
    .selectFrom('doorActions')
    .leftJoin('users', 'users.id', 'doorActions.byUserId')
    .select(['doorActions.id', 'eventId', 'version', 'kind', 'codeHash', 'at'])
    .select(['ticketId', 'registrationId', 'stationId', 'levelId', 'undoes'])
    .select(['promoItemId', 'variantId', 'count', 'paid', 'byUserId'])
    .select(['deviceId', 'void', 'stamp', 'flag', 'undone', 'countByLevel'])
    .select('users.displayName as byName');

export const actionsBetween = preparedBulk((db, eventId, after, upTo, limit) =>
  between(selectActions(db), 'doorActions', eventId, after, upTo, limit),
);

/** The same actions, with only their `version`, `ticketId` and `flag`. */
export const outlinesBetween = preparedBulk(
  (db, eventId, after, upTo, limit) => {
    const outlines = db
      .selectFrom('doorActions')
      .select(['version', 'ticketId', 'flag']);
    return between(outlines, 'doorActions', eventId, after, upTo, limit);
  },
);

const actionsWithIds = preparedBulk((db, ids) =>
  selectActions(db).where(isAnyOf(db, 'doorActions.id', ids)),
);

const actionsOnNoTicket = preparedBulk((db, codeHashes, limit) =>
  selectActions(db)
    .where('ticketId', 'is', null)
    .where(isAnyOf(db, 'codeHash', codeHashes))
    .limit(limit),
);

export const actionsOfTickets = preparedBulk((db, ticketIds, limit) =>
  selectActions(db)
    .where(isAnyOf(db, 'ticketId', ticketIds))
    .limit(limit),
);

// Each of `scoped` is a ticket's id and a scope, joined.
const isInScope = (db, scoped) =>
  sql`(scope is null or ${isAnyOf(db, sql`"ticketId" || scope`, scoped)})`;

export const actionsInScope = preparedBulk((db, ticketIds, scoped) =>
  selectActions(db)
    .where(isAnyOf(db, 'ticketId', ticketIds))
    .where(isInScope(db, scoped)),
);

/** From the index alone. A ticket with no action has no row. */
export const countActions = preparedBulk((db, ticketIds, scoped) =>
  db
    .selectFrom('doorActions')
    .select(['ticketId', db.fn.countAll().as('size')])
    .select(db.fn.countAll().filterWhere(isInScope(db, scoped)).as('inScope'))
    .where(isAnyOf(db, 'ticketId', ticketIds))
    .groupBy('ticketId'),
);

/** The orders' `pay` and `register` actions. */
export const actionsOfOrders = preparedBulk((db, registrationIds, limit) =>
  selectActions(db)
    .where(isAnyOf(db, 'registrationId', registrationIds))
    .limit(limit),
);

// Filtered here: asked for the event too, a database may read all its actions.
export const actionsById = async (db, eventId, ids) =>
  (await actionsWithIds(db, ids)).filter(it => it.eventId === eventId);

/** Actions, of any event, on codes that were none of that event's. */
export const actionsOnStrayCodes = (db, codeHashes, limit) =>
  codeHashes.length === 0 ? [] : actionsOnNoTicket(db, codeHashes, limit);
