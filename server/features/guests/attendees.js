import { setImmediate as nextTurn } from 'node:timers/promises';
import { limitsByLevel, stillOwed } from '../../../rules/fold.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { fetchPage, readCursor } from '../../platform/database/paging.js';
import { keyedBy, pluck } from '../../platform/database/rows.js';
import { partsOf } from '../events/queries.js';
import { readHead } from '../tickets/marks.js';
import { itemsGivenOn, selectTickets } from '../tickets/queries.js';
import { attendeeView } from '../tickets/views.js';

// Small enough that a scan never waits long behind a page.
const EXPORTED_PER_PAGE = 500;

/** An event with its `levels`, `promoItems` and `questions`. */
export const withParts = async (db, event) => ({
  ...event,
  levels: await partsOf(db, 'levels', event.id),
  promoItems: await partsOf(db, 'promoItems', event.id),
  questions: await partsOf(db, 'questions', event.id),
});

const selectAttendees = db =>
  selectTickets(db).select('registrations.createdAt');

const selectListed = (db, ids) =>
  selectAttendees(db).where(isAnyOf(db, 'tickets.id', ids));

async function viewsOf(db, event, rows) {
  const levels = keyedBy('id', event.levels);
  const limitsOf = limitsByLevel(event);
  const givenOn = await itemsGivenOn(db, pluck(rows, 'id'));
  return rows.map(row => {
    const view = attendeeView(row, { event, level: levels.get(row.levelId) });
    const given = givenOn.get(row.id) ?? {};
    const limits = view.status === 'cancelled' ? {} : limitsOf.get(row.levelId);
    const items = event.promoItems
      .filter(({ id }) => given[id] || limits[id])
      .map(({ id, name }) => ({
        id,
        name,
        given: given[id] ?? 0,
        owed: stillOwed({ given }, limits, id),
      }));
    return { registeredAt: row.createdAt, items, ...view };
  });
}

const findIds = async ({ rosterOf }, event, filters) =>
  (await rosterOf(event)).find(event, filters);

async function everyone({ db, log, rosterOf }, event, page) {
  // Whoever opens the list is about to search it.
  if (!page.cursor) {
    rosterOf(event).catch(err => log.error({ err }, 'Reading a roster failed'));
  }
  return {
    query: selectAttendees(db).where('tickets.eventId', '=', event.id),
    total: (await readHead(db, event.id)).total,
  };
}

async function thosePassing(source, event, filters, { cursor, limit }) {
  const [last] = cursor ? readCursor(cursor, 1) : [];
  const ids = await findIds(source, event, filters);
  const end = ids.findLastIndex(id => !last || id < last) + 1;
  // One more than a page tells whether another follows.
  const next = ids.slice(Math.max(0, end - limit - 1), end);
  return { query: selectListed(source.db, next), total: ids.length };
}

/** A page of an event's tickets, newest first, and the `total` that pass. */
export async function pageOfAttendees(source, event, filters, page) {
  const { query, total } = Object.values(filters).some(Boolean)
    ? await thosePassing(source, event, filters, page)
    : await everyone(source, event, page);
  const paging = { ...page, by: ['tickets.id'], order: 'desc' };
  const { rows, cursor } = await fetchPage(query, paging);
  return { attendees: await viewsOf(source.db, event, rows), cursor, total };
}

async function* pagesOf(db, event, ids) {
  for (let at = 0; at < ids.length; at += EXPORTED_PER_PAGE) {
    const rows = await selectListed(db, ids.slice(at, at + EXPORTED_PER_PAGE))
      .orderBy('tickets.id')
      .execute();
    yield await viewsOf(db, event, rows);
    await nextTurn();
  }
}

/** All tickets that pass, in order of issue, as an async iterable of pages. */
export const allAttendees = async (source, event, filters) =>
  pagesOf(source.db, event, await findIds(source, event, filters));
