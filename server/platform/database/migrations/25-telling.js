import { sql } from 'kysely';
import { createIndex, createTable } from '../columns.js';
import { storedByKey, textType } from '../dialect.js';

const addColumn = (db, table, name, type, fallback) =>
  db.schema
    .alterTable(table)
    .addColumn(name, type === 'text' ? textType(db) : type, column =>
      fallback === undefined ? column : column.notNull().defaultTo(fallback),
    )
    .execute();

const sparseIndex = (db, table, column) =>
  createIndex(db, table, column)
    .where(sql.ref(column), 'is not', null)
    .execute();

async function extendNotifications(db) {
  // `wording` is `{ text, values }`, from which it is worded for each reader.
  await addColumn(db, 'notifications', 'wording', 'json');
  // The text names whoever has this address, and is erased with them.
  await addColumn(db, 'notifications', 'namedEmail', 'text');
  await sparseIndex(db, 'notifications', 'namedEmail');

  await addColumn(db, 'fanOuts', 'sentBy', 'text');
  await addColumn(db, 'fanOuts', 'audience', 'text', 'all');
  // Only a move has it: the event's time and place before and after.
  await addColumn(db, 'fanOuts', 'move', 'json');

  // The tickets that stood until their event was cancelled.
  await createTable(db, 'formerTickets', { id: 'text key' })
    .modifyEnd(storedByKey(db))
    .execute();
  await sql`insert into "formerTickets" (id)
    select tickets.id from events
    join tickets on tickets."eventId" = events.id
    where events.status = 'cancelled'`.execute(db);

  // What numbers an event's calendar entries: see workflows/calendar.js.
  await createTable(db, 'eventMoves', {
    eventId: 'text key',
    count: 'integer',
    switches: 'integer',
  }).execute();
}

async function extendMail(db) {
  // See platform/mailQueue.js for the stages.
  await addColumn(db, 'queuedMails', 'stage', 'text', 'retry');
  await addColumn(db, 'queuedMails', 'causedBy', 'text', '');
  await addColumn(db, 'queuedMails', 'expiresAt', 'text');
  await addColumn(db, 'queuedMails', 'details', 'json');
  await createIndex(db, 'queuedMails', 'stage', 'causedBy', 'dueAt').execute();
  await createIndex(db, 'queuedMails', 'stage', 'dueAt').execute();
  await sparseIndex(db, 'queuedMails', 'expiresAt');
  await createIndex(db, 'queuedMails', 'to').execute();

  // The last day's mails that count towards the caps.
  await createTable(db, 'countedMails', {
    id: 'text key',
    causedBy: 'text',
    mailbox: 'text',
    isAsked: 'boolean',
    expiresAt: 'text',
  }).execute();
  await createIndex(db, 'countedMails', 'mailbox', 'causedBy').execute();
  await createIndex(db, 'countedMails', 'causedBy', 'isAsked').execute();
  await createIndex(db, 'countedMails', 'expiresAt').execute();

  // An id is the hash of a source and an address that it has mailed.
  await createTable(db, 'mailedOnce', {
    id: 'text key',
    expiresAt: 'text',
  }).execute();
  await createIndex(db, 'mailedOnce', 'expiresAt').execute();

  // An id is the hash of a ticket's code that was mailed. Until it is
  // spent, a pass holds the id of the mail that gave it.
  await createTable(db, 'mailedCodes', {
    id: 'text key',
    moveTold: 'boolean',
    endPass: 'text?',
    newCodePass: 'text?',
  })
    .modifyEnd(storedByKey(db))
    .execute();
  await sparseIndex(db, 'mailedCodes', 'endPass');
  await sparseIndex(db, 'mailedCodes', 'newCodePass');
  // Until now, every ticket was mailed.
  await sql`insert into "mailedCodes" (id, "moveTold", "endPass", "newCodePass")
    select tickets."codeHash", false, tickets.id, tickets.id from events
    join tickets on tickets."eventId" = events.id
    where events."endAt" > ${new Date().toISOString()}
    and tickets.status != 'cancelled'`.execute(db);

  // An id is the secret in the link that unsubscribes.
  await createTable(db, 'subscriptions', {
    id: 'text key',
    mailbox: 'text',
    eventId: 'text',
    isOn: 'boolean',
  }).execute();
  await createIndex(db, 'subscriptions', 'mailbox', 'eventId')
    .unique()
    .execute();
}

export async function up(db) {
  await extendNotifications(db);
  await extendMail(db);
}
