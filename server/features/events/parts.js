import { isAnyOf } from '../../platform/database/dialect.js';
import { fieldConflict } from '../../platform/errors.js';
import { partsOf } from './queries.js';

/** An event's lists, with the columns that an organizer sets. */
const LISTS = {
  levels: {
    table: 'levels',
    columns: [
      ...['name', 'quantity', 'priceText', 'free', 'promoItemIds'],
      ...['atDoor', 'hidden', 'secret', 'salesStartAt', 'salesEndAt'],
    ],
    // Only a new row takes these: sales keep `sold` from then on.
    initial: { sold: 0 },
  },
  promoItems: {
    table: 'promoItems',
    columns: ['name', 'perTicket', 'perDay', 'stock', 'variants', 'questionId'],
  },
  questions: {
    table: 'questions',
    columns: [
      ...['label', 'kind', 'required', 'options'],
      ...['showAtDoor', 'staffOnly', 'removed'],
    ],
  },
  schedule: {
    table: 'scheduleItems',
    columns: ['title', 'startsAt', 'endsAt', 'room'],
  },
};

export const toColumns = (source, columns) =>
  Object.fromEntries(
    columns.map(name => [
      name,
      Array.isArray(source[name]) ? JSON.stringify(source[name]) : source[name],
    ]),
  );

export async function readParts(db, eventId) {
  const parts = {};
  for (const [list, { table }] of Object.entries(LISTS)) {
    const rows = await partsOf(db, table, eventId);
    parts[list] = rows.map(({ position, ...row }) => row);
  }
  const { questions } = parts;
  return {
    ...parts,
    questions: questions.filter(question => !question.removed),
    removedQuestions: questions.filter(question => question.removed),
  };
}

/** Gives the ids written: a row of another event is left alone, in one step. */
async function upsertRows(trx, { table, columns, initial }, eventId, rows) {
  const values = rows
    .map((row, position) => ({
      ...toColumns(row, ['id', ...columns]),
      ...initial,
      eventId,
      position,
    }))
    // One order for all, so that two events that claim an id cannot deadlock.
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const given = ({ ref }) =>
    Object.fromEntries(
      ['position', ...columns].map(name => [name, ref(`excluded.${name}`)]),
    );
  const written = await trx
    .insertInto(table)
    .values(values)
    .onConflict(taken =>
      taken
        .column('id')
        .doUpdateSet(given)
        .where(`${table}.eventId`, '=', eventId),
    )
    .returning('id')
    .execute();
  return new Set(written.map(row => row.id));
}

/** Makes the stored lists those of `event`. */
export async function writeParts(trx, event) {
  const { questions, removedQuestions = [] } = event;
  const lists = { ...event, questions: [...questions, ...removedQuestions] };
  for (const [list, shape] of Object.entries(LISTS)) {
    const rows = lists[list];
    const ids = rows.map(row => row.id);
    await trx
      .deleteFrom(shape.table)
      .where('eventId', '=', event.id)
      .where(({ not }) => not(isAnyOf(trx, 'id', ids)))
      .execute();
    const written =
      rows.length > 0 && (await upsertRows(trx, shape, event.id, rows));
    const at = ids.findIndex(id => !written.has(id));
    if (at >= 0) {
      throw fieldConflict({ [`${list}[${at}].id`]: { problem: 'id_taken' } });
    }
  }
}
