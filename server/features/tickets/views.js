// What a ticket and a transfer look like to each person who may see them. No
// view names the account behind another person's address.
import { askedOf } from '../../../rules/events.js';
import { admits, gives, stationsOf } from '../../../rules/stations.js';
import {
  changeFault,
  offerExpiry,
  ticketStatus,
  transferFault,
  transferStatus,
} from '../../../rules/tickets.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { keyedBy, lookUp, pluck } from '../../platform/database/rows.js';
import { giveWay } from '../../platform/giveWay.js';
import { isChosenBy } from './owners.js';
import { countStanding, offersOn } from './queries.js';

export const eventSummary = event => ({
  id: event.id,
  title: event.title,
  coverUrl: event.coverUrl,
  venueName: event.venueName,
  address: event.address,
  city: event.city,
  startAt: event.startAt,
  endAt: event.endAt,
  timezone: event.timezone,
  status: event.status,
  transferAllowed: event.transferAllowed,
  paymentInstructions: event.paymentInstructions,
});

export const transferView = (transfer, user) => ({
  ...transfer,
  fromUserId: transfer.fromUserId === user.id ? user.id : null,
  status: transferStatus(transfer),
  expiresAt: offerExpiry(transfer),
});

const ticketIds = ({ id, registrationId, eventId, levelId }) => ({
  id,
  registrationId,
  eventId,
  levelId,
});

/** All that a buyer learns of a ticket that has gone to someone else. */
export const transferredView = ticket => ({
  ...ticketIds(ticket),
  transferred: true,
});

/** The organizer's view, which holds no code. */
export const attendeeView = (ticket, { event, level }) => ({
  // Node 20 is many times slower to build an object that starts with a spread.
  levelName: level.name,
  ...ticketIds(ticket),
  holderName: ticket.holderName,
  holderEmail: ticket.holderEmail,
  answers: ticket.answers,
  status: ticketStatus({ event, ticket }),
  paymentStatus: ticket.paymentStatus,
  reference: ticket.reference,
  priceText: ticket.priceText,
  quantity: ticket.quantity,
  transferred: ticket.transferred,
  checkedInAt: ticket.checkedInAt ?? null,
  checkedInBy: ticket.checkedInBy ?? null,
});

/** Where the ticket enters or collects. An event with one entrance lists none. */
function stationsView(event, { levelId, items }) {
  if (event.stations.length === 0) return [];
  return stationsOf(event)
    .filter(station => admits(station, levelId))
    .map(station => ({
      id: station.id,
      name: station.name,
      entry: station.entry,
      opensAt: station.opensAt,
      closesAt: station.closesAt,
      itemIds: pluck(items, 'id').filter(id => gives(station, id)),
    }))
    .filter(({ entry, itemIds }) => entry !== 'none' || itemIds.length > 0);
}

const itemView = (item, { variants }) => ({
  id: item.id,
  name: item.name,
  limit: item.limit,
  perDay: item.perDay ?? null,
  left: item.owedInAll,
  variantName: variants.find(({ id }) => id === item.variantId)?.name ?? null,
});

/** The view of someone whom the ticket `belongsTo`. */
function ownerView(
  ticket,
  user,
  { event, level, offer, questions, items, standingQuantity },
) {
  const canChange = !changeFault({ event, ticket });
  const staffOnly = pluck(
    questions.filter(it => it.staffOnly),
    'id',
  );
  return {
    code: ticket.code,
    ...attendeeView(ticket, { event, level }),
    holderUserId: ticket.holderEmail === user.email ? user.id : null,
    answers: Object.fromEntries(
      Object.entries(ticket.answers).filter(([id]) => !staffOnly.includes(id)),
    ),
    standingQuantity,
    event: eventSummary(event),
    stations: stationsView(event, ticket),
    items: ticket.items.map(item => itemView(item, items.get(item.id))),
    transfer: offer ? transferView(offer, user) : null,
    chosen: isChosenBy(ticket, user),
    canTransfer: !offer && !transferFault({ event, ticket }),
    canCancel: canChange,
    canEditAnswers: canChange && askedOf(questions).length > 0,
  };
}

/** Gives a function from one of these tickets to its `{ event, level }`. */
export async function loadSettings(db, tickets) {
  const events = await lookUp(db, 'events', pluck(tickets, 'eventId'));
  const levels = await lookUp(db, 'levels', pluck(tickets, 'levelId'));
  return ticket => ({
    event: events.get(ticket.eventId),
    level: levels.get(ticket.levelId),
  });
}

async function questionsByEvent(db, eventIds) {
  const byEvent = new Map(eventIds.map(id => [id, []]));
  const questions = await db
    .selectFrom('questions')
    .select(['id', 'eventId', 'staffOnly', 'removed'])
    .where(isAnyOf(db, 'eventId', [...byEvent.keys()]))
    .execute();
  for (const question of questions)
    byEvent.get(question.eventId).push(question);
  return byEvent;
}

/** An event's rules take milliseconds to prepare, so doors get a turn between two. */
export async function withDoorRecords({ doorRecord }, db, tickets) {
  const recorded = [];
  for (const eventId of new Set(pluck(tickets, 'eventId'))) {
    if (recorded.length > 0) await giveWay();
    const ofEvent = tickets.filter(ticket => ticket.eventId === eventId);
    recorded.push(...(await doorRecord.of(db, ofEvent)));
  }
  return recorded;
}

/** Gives `{ owner(ticket, user), manager(ticket) }` for any of these tickets. */
export async function loadViews(services, db, tickets) {
  const recorded = await withDoorRecords(services, db, tickets);
  const byId = keyedBy('id', recorded);
  const settingOf = await loadSettings(db, tickets);
  const offers = keyedBy('ticketId', await offersOn(db, pluck(tickets, 'id')));
  const questions = await questionsByEvent(db, pluck(tickets, 'eventId'));
  const standing = await countStanding(db, pluck(tickets, 'registrationId'));
  const itemIds = pluck(pluck(recorded, 'items').flat(), 'id');
  const items = await lookUp(db, 'promoItems', itemIds);
  return {
    manager: ticket => attendeeView(byId.get(ticket.id), settingOf(ticket)),
    owner: (ticket, user) =>
      ownerView(byId.get(ticket.id), user, {
        items,
        standingQuantity: standing.get(ticket.registrationId) ?? 0,
        offer: offers.get(ticket.id),
        questions: questions.get(ticket.eventId),
        ...settingOf(ticket),
      }),
  };
}
