import { LRUCache } from 'lru-cache';
import { doorAnswerIds, prepare } from '../../../rules/door/setup.js';
import { stationsOf } from '../../../rules/stations.js';
import { prepared } from '../../platform/database/prepared.js';
import { notFound } from '../../platform/errors.js';
import { findEvent, partsOf } from '../events/queries.js';
import { listDays } from './days.js';

const FEATURES = ['stations', 'walkUps', 'payments', 'slim'];

/** Reading this many changes holds the thread, and so every scan, a few ms. */
export const CHANGES_PER_READ = 500;
// Typed answers are what makes a ticket large, so more of them mean fewer a read.
const TYPED_ANSWERS_OF_A_SMALL_TICKET = 3;

function changesPerRead({ questions }) {
  const typed = questions.filter(({ options }) => options.length === 0);
  const size = Math.ceil(typed.length / TYPED_ANSWERS_OF_A_SMALL_TICKET);
  return Math.ceil(CHANGES_PER_READ / Math.max(1, size));
}

const pick = keys => row =>
  Object.fromEntries(keys.split(' ').map(key => [key, row[key]]));
const ofEvent = pick(
  'id organizerId title status startAt endAt timezone updatedAt dayStartsAt staffTakePayment capacity',
);
const ofLevel = pick('id name promoItemIds atDoor free priceText quantity');
const ofItem = pick('id name perTicket perDay stock variants questionId');
const ofQuestion = pick('id label kind options');

/**
 * What a door knows of an event with its parts: `shown` goes on each page of
 * the list, and `questions` are those whose answers staff may see.
 */
export function setupOf(event) {
  const shown = {
    features: FEATURES,
    event: ofEvent(event),
    stations: stationsOf(event),
    days: listDays(event),
    levels: event.levels.map(ofLevel),
    promoItems: event.promoItems.map(ofItem),
    questions: event.questions.filter(it => it.showAtDoor).map(ofQuestion),
  };
  const answerIds = doorAnswerIds(shown);
  return {
    shown,
    event: shown.event,
    rules: prepare(shown),
    perRead: changesPerRead(event),
    questions: event.questions.filter(({ id }) => answerIds.includes(id)),
  };
}

/** Not cached, so it is safe in a commit whose edit may yet be rolled back. */
export const readSetup = async (db, eventId) =>
  setupOf({
    ...(await findEvent(db, eventId)),
    levels: await partsOf(db, 'levels', eventId),
    promoItems: await partsOf(db, 'promoItems', eventId),
    questions: await partsOf(db, 'questions', eventId),
  });

const setups = new LRUCache({
  max: 500,
  // The largest event's is a few hundred times the size of a usual one's.
  maxSize: 16_000_000,
  sizeCalculation: ({ shown }) => JSON.stringify(shown).length,
});

const editsOf = prepared((db, eventId) =>
  db
    .selectFrom('events')
    .select(['status', 'updatedAt'])
    .where('id', '=', eventId),
);

/** Every edit gives an event a later `updatedAt`, which ends its cached set-up. */
export async function loadSetup(db, eventId) {
  const [edit] = await editsOf(db, eventId);
  if (!edit) throw notFound('event');
  const key = `${eventId} ${edit.updatedAt} ${edit.status}`;
  if (!setups.has(key)) setups.set(key, await readSetup(db, eventId));
  return setups.get(key);
}
