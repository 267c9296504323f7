import { sql } from 'kysely';
import { createIndex } from '../columns.js';
import { insertNew, textType } from '../dialect.js';

// `[type, default]`. A column with no default, or in NULLABLE, takes null.
const COLUMNS = {
  events: {
    stations: ['json', '[]'],
    dayStartsAt: ['text', '04:00'],
    staffTakePayment: ['boolean', false],
    maxPerAccount: ['integer', 20],
    unlisted: ['boolean', false],
    hasOwnCapacity: ['boolean', true],
    saveId: ['text'],
    mayBeDraft: ['boolean', false],
  },
  levels: {
    atDoor: ['boolean', false],
    hidden: ['boolean', false],
    secret: ['text'],
    salesStartAt: ['text'],
    salesEndAt: ['text'],
  },
  promoItems: {
    perDay: ['integer'],
    stock: ['integer'],
    variants: ['json', '[]'],
    questionId: ['text'],
  },
  questions: {
    kind: ['text', 'text'],
    staffOnly: ['boolean', false],
    removed: ['boolean', false],
  },
};
const NULLABLE = ['maxPerAccount'];

// Each holds all that a search tests, so one that finds nothing reads no row.
const COVERING = {
  events_by_start: ['featured', 'startAt', 'id', 'endAt', 'lat', 'lng'],
  events_by_place: ['lat', 'lng', 'endAt'],
};

const LOST_LABELS = { en: 'Removed question', es: 'Pregunta eliminada' };
const AFTER_THE_ASKED = 100;

async function addColumns(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [name, [type, initial]] of Object.entries(columns)) {
      await db.schema
        .alterTable(table)
        .addColumn(name, type === 'text' ? textType(db) : type, column => {
          if (initial === undefined) return column;
          const filled = column.defaultTo(initial);
          return NULLABLE.includes(name) ? filled : filled.notNull();
        })
        .execute();
    }
  }
}

/** Removing a question used to delete its row, and leave its answers behind. */
export async function restoreAnsweredQuestions(db) {
  const { rows } = await sql`
    select answered.id, "eventId", locale
    from (
      select distinct answer.key as id, "eventId"
      from tickets, json_each(tickets.answers) as answer
    ) as answered
    join events on events.id = "eventId"
    join users on users.id = "organizerId"
    where not exists (select 1 from questions where id = answered.id)
    order by answered.id`.execute(db);
  const counts = new Map();
  const questions = rows.map(({ id, eventId, locale }) => {
    const count = (counts.get(eventId) ?? 0) + 1;
    counts.set(eventId, count);
    return {
      id,
      eventId,
      position: AFTER_THE_ASKED + count,
      label: `${LOST_LABELS[locale] ?? LOST_LABELS.en} ${count}`,
      required: false,
      options: [],
      showAtDoor: false,
      removed: true,
    };
  });
  await insertNew(db, 'questions', questions);
}

/** A draft could be cancelled, and nothing but a ticket shows that it was none. */
export const markCancelledDrafts = db =>
  sql`update events set "mayBeDraft" = true where status = 'cancelled'
    and not exists (select 1 from tickets where "eventId" = events.id)`.execute(
    db,
  );

export async function up(db) {
  await addColumns(db);
  await sql`
    update events set "hasOwnCapacity" = false where capacity =
      (select coalesce(sum(quantity), 0) from levels where "eventId" = events.id)
  `.execute(db);
  for (const [name, columns] of Object.entries(COVERING)) {
    await db.schema.dropIndex(name).execute();
    await db.schema
      .createIndex(name)
      .on('events')
      .columns(['status', 'unlisted', ...columns, 'searchKey'])
      .execute();
  }
  await createIndex(db, 'favorites', 'eventId').execute();
  await restoreAnsweredQuestions(db);
  await markCancelledDrafts(db);
}
