import { isPayment } from '../../../rules/door/fold.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { keyedBy } from '../../platform/database/rows.js';
import { listHeld } from '../door/held.js';
import { loadSetup } from '../door/setup.js';
import { namedAction, selectActions } from './actions.js';
import { wallClock } from './wallClock.js';

export const SLICE_ACTIONS = 500;

const yesOrNo = isSo => (isSo ? 'yes' : 'no');

// Each gets the named action, its stored row, and the event's clock.
const COLUMNS = {
  localTime: (named, row, clock) => clock(row.at),
  kind: named => named.kind,
  holderName: named => named.holderName,
  holderEmail: named => named.holderEmail,
  level: named => named.levelName,
  item: named => named.itemName,
  count: named => named.count,
  by: named => named.byName,
  flag: named => named.reason,
  handled: named => named.reason && yesOrNo(named.handled),
  undoneBy: (named, { undo }) => undo?.byName,
  undoneAt: (named, { undo }, clock) => undo && clock(undo.at),
  at: named => named.at,
  receivedAt: (named, row) => row.receivedAt,
  id: named => named.id,
  undoes: (named, row) => row.undoes,
  ticketId: named => named.ticketId,
  deviceId: named => named.deviceId,
  station: named => (named.kind === 'undo' ? null : named.stationName),
  size: named => named.variantName,
  paid: (named, row) => row.registrationId && yesOrNo(isPayment(row)),
};

export const LOG_HEADER = Object.keys(COLUMNS);

/** Pages of a query's rows in the order of one of its unique columns. */
async function* slicesOf(query, column) {
  const next = rest => rest.orderBy(column).limit(SLICE_ACTIONS).execute();
  let rows = await next(query);
  while (rows.length > 0) {
    yield rows;
    rows = await next(query.where(column, '>', rows.at(-1)[column]));
  }
}

/** The lines of the whole log in pages for `sendCsv`, oldest first. */
export async function* logPages(db, eventId) {
  // An index on time would slow every check-in, so a first pass finds the order.
  const idsByTime = new Map();
  const firstUndos = new Map();
  const outlines = db
    .selectFrom('doorActions')
    .select(['id', 'version', 'at', 'undoes'])
    .where('eventId', '=', eventId);
  for await (const outline of slicesOf(outlines, 'version')) {
    for (const action of outline) {
      const time = Date.parse(action.at);
      if (!idsByTime.has(time)) idsByTime.set(time, []);
      idsByTime.get(time).push(action.id);
      const other = firstUndos.get(action.undoes);
      if (action.undoes && (!other || action.at < other.at)) {
        firstUndos.set(action.undoes, action);
      }
    }
    // An empty page gives the doors their turn.
    yield [];
  }

  const { rules, event } = await loadSetup(db, eventId);
  const clock = wallClock(event.timezone);
  function lineOf(row) {
    const named = namedAction(rules, row);
    return Object.values(COLUMNS).map(cell => cell(named, row, clock));
  }
  async function linesOf(ids) {
    const undoIds = ids.flatMap(id => firstUndos.get(id)?.id ?? []);
    // Asked by event too, PostgreSQL may read all of the event's actions.
    const rows = await selectActions(db)
      .where(isAnyOf(db, 'action.id', [...ids, ...undoIds]))
      .execute();
    const byId = keyedBy(
      'id',
      rows.filter(row => row.eventId === eventId),
    );
    return ids.map(id => {
      const row = byId.get(id);
      if (row.undone) row.undo = byId.get(firstUndos.get(id)?.id);
      return lineOf(row);
    });
  }

  const ids = [];
  for (const time of Float64Array.from(idsByTime.keys()).sort()) {
    for (const id of [...new Set(idsByTime.get(time))].sort()) {
      ids.push(id);
      if (ids.length === SLICE_ACTIONS) yield await linesOf(ids.splice(0));
    }
  }
  yield await linesOf(ids);

  // What removed staff sent comes last. It is on no ticket until it is adopted.
  for (const { byUserId, byName } of await listHeld(db, eventId)) {
    const held = db
      .selectFrom('heldActions')
      .selectAll()
      .where(is => is.and({ eventId, byUserId }));
    for await (const rows of slicesOf(held, 'id')) {
      yield rows.map(({ action, ...row }) =>
        lineOf({ byName, flag: 'staff_removed', ...action, ...row }),
      );
    }
  }
}
