import { mixed } from 'yup';
import {
  EVENT_LIMITS,
  MAX_SECRET_LENGTH,
  TICKED,
  askedOf,
  sumOf,
} from './events.js';
import { boolean, email, id, listOf, object, problem, text } from './fields.js';
import { saleFault } from './sales.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_ANSWER_LENGTH = 1000;
const MAX_PRICE_LENGTH = 80;
export const PAYMENT_STATUSES = ['pending', 'paid', 'waived'];
export const TICKET_STATUSES = ['valid', 'checked_in', 'cancelled'];

const asListed = (options, typed) =>
  options.find(option => option === typed) ??
  options.find(option => option.toLowerCase() === typed.toLowerCase()) ??
  typed;

// As programs and spreadsheets spell a tick box.
const YES = /^(y|yes|s[ií]|x|1|true|verdadero)$/i;
const NO = /^(n|no|0|false|falso)$/i;

function asTick(typed) {
  if (NO.test(typed)) return undefined;
  return YES.test(typed) ? TICKED : typed;
}

function answerSchema({ kind, options }, isRequired) {
  const isTickBox = kind === 'tickBox';
  const answer = text(MAX_ANSWER_LENGTH).transform(value => {
    if (value === '' || value === null) return undefined;
    if (typeof value !== 'string') return value;
    return isTickBox ? asTick(value) : asListed(options, value);
  });
  const allowed = isTickBox ? [TICKED] : options;
  const listed = allowed.length > 0 ? answer.oneOf(allowed) : answer;
  return isRequired ? listed.required() : listed;
}

/**
 * One attendee's answers, keyed by question id. Blank ones are left out. The
 * organizer may also answer what attendees are not asked, and need answer none.
 */
export const answersSchema = (questions, { byOrganizer = false } = {}) =>
  object(
    Object.fromEntries(
      (byOrganizer ? questions : askedOf(questions)).map(question => [
        question.id,
        answerSchema(question, question.required && !byOrganizer),
      ]),
    ),
  );

/** Answers as they arrive, before the event's questions are at hand. */
export const uncheckedAnswers = () =>
  mixed(value => value instanceof Object && !Array.isArray(value)).typeError(
    problem('invalid'),
  );

const attendeeList = (answers, max) =>
  listOf(
    object({
      name: text(MAX_NAME_LENGTH).required(),
      email: email().required(),
      answers,
    }).required(),
    max,
  )
    .min(1)
    .required();

/** The registration form of an event, as `GET /events/:id` gives it. */
export const attendeesSchema = ({ questions, maxPerOrder }) =>
  object({ attendees: attendeeList(answersSchema(questions), maxPerOrder) });

export const registrationSchema = object({
  id: id().required(),
  eventId: id().required(),
  levelId: id().required(),
  secret: text(MAX_SECRET_LENGTH).nullable(),
  // The price that the buyer saw. If the level's differs now, nothing is issued.
  priceText: text(MAX_PRICE_LENGTH),
  free: boolean(),
  attendees: attendeeList(
    uncheckedAnswers().nullable(),
    EVENT_LIMITS.maxPerOrder,
  ),
});

const detailsOf = (levelId, name, address, answers = {}) => [
  levelId,
  name,
  address,
  Object.entries(answers)
    .filter(([, answer]) => answer)
    .sort(),
];

/** False when an order's id had been registered before, with other details. */
export function isIssuedAs({ levelId, attendees }, tickets) {
  const asked = attendees.map(each =>
    detailsOf(levelId, each.name, each.email, each.answers),
  );
  const issued = tickets.map(each =>
    detailsOf(each.levelId, each.holderName, each.holderEmail, each.answers),
  );
  return JSON.stringify(asked) === JSON.stringify(issued);
}

/** Why nobody can register for this event, or null. */
export function registrationFault(event, now = Date.now()) {
  if (event.status === 'cancelled') return 'event_cancelled';
  if (event.status !== 'published') return 'not_published';
  return Date.parse(event.endAt) <= now ? 'event_over' : null;
}

/** Why a level cannot be ordered now, or null. It has its `remaining` places. */
export const levelFault = (level, now = Date.now()) =>
  saleFault(level, now) ?? (level.remaining === 0 ? 'sold_out' : null);

/** Why none of the levels that a client was given can be ordered, or null. */
export function orderFault(event, now = Date.now()) {
  const faults = event.levels.map(level => levelFault(level, now));
  if (faults.length === 0) faults.push('no_levels');
  return (
    registrationFault(event, now) ??
    [null, 'sales_not_started', 'sold_out', 'sales_ended', 'no_levels'].find(
      fault => faults.includes(fault),
    )
  );
}

/** What a buyer confirms. A free level's price text does not count. */
export const priceOf = ({ free, priceText }) => ({
  free,
  priceText: free ? '' : priceText,
});

/** Whether a level's price differs from what was given of a `priceOf`. */
export const isRepriced = (level, seen) =>
  Object.entries(priceOf(level)).some(
    ([key, value]) => seen[key] !== undefined && seen[key] !== value,
  );

/** Both the level's quantity and the event's capacity bind. */
export function placesLeft({ capacity, levels }, level) {
  const room = capacity - sumOf(levels, 'sold');
  return Math.max(0, Math.min(level.quantity - level.sold, room));
}
