// The columns of both spreadsheet exports. Programs read the CSV, so a new
// column goes at the end.
import { stationsOf } from '../../../../rules/stations.js';
import { answersCheck } from '../answersCheck.js';
import { bare } from '../import/words.js';

const column = (header, read) => ({ header, read });
const time = (header, read) => ({ header, read, isTime: true });
const yesOrBlank = isSo => (isSo ? 'yes' : '');

const itemOf = ({ items }, id) => items.find(item => item.id === id);
const visitAt = ({ visits }, id) => visits.find(it => it.stationId === id);

function stationColumns({ id, name, entry }) {
  const label = name || 'main entrance';
  return [
    time(`entered: ${label}`, it => visitAt(it, id)?.enteredAt),
    entry !== 'once' &&
      column(`days: ${label}`, it => visitAt(it, id)?.days.join(' ')),
    entry === 'in_out' &&
      column(`inside: ${label}`, it => yesOrBlank(visitAt(it, id)?.isInside)),
  ].filter(Boolean);
}

function entrancesOf(event) {
  const entrances = stationsOf(event).filter(({ entry }) => entry !== 'none');
  // For one plain entrance, checkedInAt says it all.
  const isPlain = entrances.length === 1 && entrances[0].entry === 'once';
  return isPlain ? [] : entrances;
}

// Import goes by the header, and must not take the old answers for the new.
function answerHeader({ label, removed }, { questions }) {
  const isAskedAgain =
    removed &&
    questions.some(it => !it.removed && bare(it.label) === bare(label));
  return `answer: ${label}${isAskedAgain ? ' (removed)' : ''}`;
}

/** Each is `{ header, read(attendee), isTime? }`. */
export const exportColumns = event => [
  column('ticketId', it => it.id),
  column('registrationId', it => it.registrationId),
  column('name', it => it.holderName),
  column('email', it => it.holderEmail),
  column('level', it => it.levelName),
  column('status', it => it.status),
  column('paymentStatus', it => it.paymentStatus),
  time('registeredAt', it => it.registeredAt),
  time('checkedInAt', it => it.checkedInAt),
  column('checkedInBy', it => it.checkedInByName),
  // The prefix keeps a question such as "status" from passing for that column.
  ...event.questions.map(question =>
    column(answerHeader(question, event), it => it.answers[question.id]),
  ),
  ...event.promoItems.flatMap(({ id, name }) => [
    column(`given: ${name}`, it => itemOf(it, id)?.given ?? 0),
    column(`owed: ${name}`, it => itemOf(it, id)?.owed ?? 0),
  ]),
  column('reference', it => it.reference),
  column('price', it => it.priceText),
  column('ticketsInOrder', it => it.quantity),
  column('buyerName', it => it.buyer?.displayName),
  column('buyerEmail', it => it.buyer?.email),
  column('walkUp', it => yesOrBlank(it.isWalkUp)),
  time('paidAtDoorAt', it => it.paidAtDoor?.at),
  column('paidAtDoorTo', it => it.paidAtDoor?.byName),
  ...event.promoItems
    .filter(({ variants }) => variants.length > 0)
    .flatMap(({ id, name }) => [
      column(`size: ${name}`, it => itemOf(it, id)?.size),
      column(`given size: ${name}`, it =>
        itemOf(it, id)?.givenSizes.join(', '),
      ),
    ]),
  ...entrancesOf(event).flatMap(stationColumns),
  column('answersCheck', it => answersCheck(it.answers)),
];

export async function* linesOf(columns, pages) {
  for await (const attendees of pages) {
    yield attendees.map(attendee => columns.map(({ read }) => read(attendee)));
  }
}
