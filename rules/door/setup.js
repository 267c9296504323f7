import { stationsOf } from '../stations.js';
import { readDays } from './days.js';

// A 0.1.0 server names no days, and has no rule that needs them.
const UTC_DAYS = [{ date: '1970-01-01', startsAt: '1970-01-01T00:00:00.000Z' }];

const byId = rows => new Map(rows.map(row => [row.id, row]));

/** The questions whose answers reach a door: its own, and the items' sizes. */
export const doorAnswerIds = ({ questions, promoItems }) => [
  ...new Set([
    ...questions.map(question => question.id),
    ...promoItems.flatMap(item => item.questionId ?? []),
  ]),
];

/** Indexes an event's set-up, as a page of its list has it, for the rules. */
export function prepare(setup) {
  const { levels = [], promoItems = [], days = UTC_DAYS } = setup;
  const event = setup.event ?? {};
  const stations = stationsOf({ id: event.id, stations: setup.stations ?? [] });
  const itemsById = byId(promoItems);
  return {
    event,
    levels,
    promoItems,
    stations,
    days: readDays(days),
    levelsById: byId(levels),
    stationsById: byId(stations),
    itemsById,
    limitsByLevel: new Map(
      levels.map(({ id, promoItemIds }) => [
        id,
        Object.fromEntries(
          promoItemIds.map(item => [item, itemsById.get(item)?.perTicket ?? 0]),
        ),
      ]),
    ),
  };
}

/** With no id, the main station. Undefined for one that was removed. */
export const stationOf = (rules, stationId) =>
  rules.stationsById.get(stationId ?? rules.event.id);

/** The size that a ticket's answer chooses, or null. */
export function chosenVariant({ variants, questionId }, ticket) {
  const answer = questionId && ticket.answers?.[questionId]?.toLowerCase();
  if (!answer) return null;
  return variants.find(({ name }) => name.toLowerCase() === answer) ?? null;
}
