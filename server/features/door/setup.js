import { LRUCache } from 'lru-cache';
import { limitsByLevel } from '../../../rules/fold.js';
import { prepared } from '../../platform/database/prepared.js';
import { notFound } from '../../platform/errors.js';
import { partsOf } from '../events/queries.js';

const pick =
  (...keys) =>
  row =>
    Object.fromEntries(keys.map(key => [key, row[key]]));

// Every edit of an event gives it a later `updatedAt`, which is in the key.
const partsByEdit = new LRUCache({ max: 500 });

const eventsWithId = prepared((db, eventId) =>
  db
    .selectFrom('events')
    .select([
      'id',
      'organizerId',
      'title',
      'status',
      'startAt',
      'endAt',
      'timezone',
      'updatedAt',
    ])
    .where('id', '=', eventId),
);

async function readEvent(db, eventId) {
  const [event] = await eventsWithId(db, eventId);
  if (!event) throw notFound('event');
  return event;
}

async function readParts(db, eventId) {
  const levels = await partsOf(db, 'levels', eventId);
  const promoItems = await partsOf(db, 'promoItems', eventId);
  const questions = await partsOf(db, 'questions', eventId);
  return {
    limits: limitsByLevel({ levels, promoItems }),
    levels: levels.map(pick('id', 'name', 'promoItemIds')),
    promoItems: promoItems.map(pick('id', 'name', 'perTicket')),
    questions: questions
      .filter(question => question.showAtDoor)
      .map(pick('id', 'label')),
  };
}

/** What a door knows of its event. Only answers marked for it reach staff. */
export async function loadSetup(db, eventId) {
  const event = await readEvent(db, eventId);
  const edit = `${eventId} ${event.updatedAt}`;
  const parts = partsByEdit.get(edit) ?? (await readParts(db, eventId));
  partsByEdit.set(edit, parts);
  return { event, ...parts };
}

/** The same, uncached, for a commit whose edit may yet be rolled back. */
export const readSetup = async (trx, eventId) => ({
  event: await readEvent(trx, eventId),
  ...(await readParts(trx, eventId)),
});
