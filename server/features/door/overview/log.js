import { isAnyOf } from '../../../platform/database/dialect.js';
import { namedActions } from './actions.js';
import { wallClock } from './wallClock.js';

export const SLICE_ACTIONS = 500;

const yesOrNo = isSo => (isSo ? 'yes' : 'no');

const COLUMNS = {
  localTime: (action, clock) => clock(action.at),
  kind: action => action.kind,
  holderName: action => action.holderName,
  holderEmail: action => action.holderEmail,
  level: action => action.levelName,
  item: action => action.itemName,
  count: action => action.count,
  by: action => action.byName,
  flag: action => action.reason,
  handled: action => action.reason && yesOrNo(action.handled),
  undoneBy: ({ undo }) => undo?.byName,
  undoneAt: ({ undo }, clock) => undo && clock(undo.at),
  at: action => action.at,
  receivedAt: action => action.receivedAt,
  id: action => action.id,
  undoes: action => action.undoes,
  ticketId: action => action.ticketId,
  deviceId: action => action.deviceId,
};

export const LOG_HEADER = Object.keys(COLUMNS);

const outlineAfter = (db, eventId, id) =>
  db
    .selectFrom('doorActions')
    .select(['id', 'at', 'undoes', 'void'])
    .where('eventId', '=', eventId)
    .where('id', '>', id)
    .orderBy('id')
    .limit(SLICE_ACTIONS)
    .execute();

/** The lines of the whole log, oldest first, in pages for `sendCsv`. */
export async function* logPages(db, event) {
  // An index on time would slow every check-in, so a first pass finds the order.
  const idsByTime = new Map();
  const firstUndos = new Map();
  let outline = await outlineAfter(db, event.id, '');
  while (outline.length > 0) {
    for (const action of outline) {
      const time = Date.parse(action.at);
      if (!idsByTime.has(time)) idsByTime.set(time, []);
      idsByTime.get(time).push(action.id);
      const other = firstUndos.get(action.undoes);
      if (action.undoes && !action.void && (!other || action.at < other.at)) {
        firstUndos.set(action.undoes, action);
      }
    }
    // An empty page gives the doors their turn.
    yield [];
    outline = await outlineAfter(db, event.id, outline.at(-1).id);
  }

  const clock = wallClock(event.timezone);
  async function linesOf(ids) {
    const undoIds = ids.flatMap(id => firstUndos.get(id)?.id ?? []);
    // Asked by event too, PostgreSQL may read all of the event's actions.
    const actions = await namedActions(db)
      .select(['action.eventId', 'receivedAt', 'undoes', 'undone'])
      .where(isAnyOf(db, 'action.id', [...ids, ...undoIds]))
      .execute();
    const byId = new Map(
      actions
        .filter(action => action.eventId === event.id)
        .map(action => [action.id, action]),
    );
    return ids.map(id => {
      const action = byId.get(id);
      if (action.undone) action.undo = byId.get(firstUndos.get(id)?.id);
      return Object.values(COLUMNS).map(cell => cell(action, clock));
    });
  }

  const ids = [];
  for (const time of Float64Array.from(idsByTime.keys()).sort()) {
    for (const id of idsByTime.get(time)) {
      ids.push(id);
      if (ids.length === SLICE_ACTIONS) yield await linesOf(ids.splice(0));
    }
  }
  yield await linesOf(ids);
}
