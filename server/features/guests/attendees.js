import { isAnyOf } from '../../platform/database/dialect.js';
import {
  countWithin,
  fetchPage,
  readCursor,
} from '../../platform/database/paging.js';
import { keyedBy } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';
import { giveWay } from '../../platform/giveWay.js';
import { partsOf } from '../events/queries.js';
import { readHead } from '../tickets/marks.js';
import { selectTickets } from '../tickets/queries.js';
import { findAttendees } from './filters.js';
import { sliced } from './slices.js';
import { viewAttendees } from './views.js';

/** An event with its `levels`, `promoItems` and `questions`, removed ones too. */
export const withParts = async (db, event) => ({
  ...event,
  levels: await partsOf(db, 'levels', event.id),
  promoItems: await partsOf(db, 'promoItems', event.id),
  questions: await partsOf(db, 'questions', event.id),
});

const selectAttendees = db =>
  selectTickets(db).select([
    'registrations.createdAt',
    'registrations.paymentMark',
  ]);

async function readAttendees(services, event, ids) {
  const { db } = services;
  const rows = keyedBy(
    'id',
    await selectAttendees(db)
      .where(isAnyOf(db, 'tickets.id', ids))
      .execute(),
  );
  const inOrder = ids.flatMap(id => rows.get(id) ?? []);
  return viewAttendees(services, event, inOrder);
}

async function* pagesOf(services, event, ids) {
  for (const some of await sliced(services.db, event.id, ids)) {
    yield readAttendees(services, event, some);
    await giveWay();
  }
}

export async function readAttendee(services, event, ticketId) {
  const rows = await selectAttendees(services.db)
    .where('tickets.id', '=', ticketId)
    .where('tickets.eventId', '=', event.id)
    .execute();
  if (rows.length === 0) throw notFound('ticket');
  return (await viewAttendees(services, event, rows))[0];
}

// This needs no index, so a large event's first page does not wait for one.
async function pageOfEveryone(services, event, page) {
  const { db, eventIndex, log } = services;
  const { rows, cursor } = await fetchPage(
    selectAttendees(db).where('tickets.eventId', '=', event.id),
    {
      ...page,
      by: ['tickets.id'],
      order: 'desc',
      view: some => viewAttendees(services, event, some),
    },
  );
  const { total } = await readHead(db, event.id);
  // Whoever opens the list is about to search it.
  if (!page.cursor) {
    eventIndex.of(event.id).catch(err => log.error({ err }, 'Indexing failed'));
  }
  return { attendees: rows, cursor, total, isSimilar: false };
}

/** Where to go on after the ticket `last`, which may no longer pass. */
function placeAfter(ids, cursor, isRanked) {
  if (!cursor) return 0;
  const [last, place] = readCursor(cursor, 2);
  if (isRanked) return ids.indexOf(last) + 1 || Math.max(0, place - 1 || 0);
  return ids.findLastIndex(id => id >= last) + 1;
}

/**
 * A page of an event's tickets and the `total` that pass: a search's best
 * matches first, and otherwise the newest.
 */
export async function pageOfAttendees(services, event, filters, page) {
  if (!Object.values(filters).some(Boolean)) {
    return pageOfEveryone(services, event, page);
  }
  const { ids, isSimilar } = await findAttendees(services, event, filters);
  if (!filters.query) ids.reverse();
  const start = placeAfter(ids, page.cursor, Boolean(filters.query));
  const wanted = ids.slice(start, start + page.limit);
  const views = [];
  for await (const some of pagesOf(services, event, wanted)) {
    views.push(...some);
    if (countWithin(views) < views.length) break;
  }
  const attendees = views.slice(0, countWithin(views));
  const end = start + attendees.length;
  const key = JSON.stringify([ids[end - 1], String(end)]);
  return {
    attendees,
    cursor: end < ids.length ? Buffer.from(key).toString('base64url') : null,
    total: ids.length,
    isSimilar,
  };
}

/** The `total` that pass, and their `pages` in order of issue, read as needed. */
export async function allAttendees(services, event, filters) {
  const { ids } = await findAttendees(services, event, filters);
  if (filters.query) ids.sort();
  return { total: ids.length, pages: pagesOf(services, event, ids) };
}
