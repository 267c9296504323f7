import { mixed } from 'yup';
import { EVENT_LIMITS, sumOf } from './events.js';
import {
  boolean,
  email,
  id,
  listOf,
  object,
  pageQuery,
  problem,
  string,
  text,
} from './fields.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_ANSWER_LENGTH = 1000;
export const MAX_PAYMENTS_AT_ONCE = 500;
export const MAX_SEARCH_LENGTH = 200;
export const PAYMENT_STATUSES = ['pending', 'paid', 'waived'];
export const TICKET_STATUSES = ['valid', 'checked_in', 'cancelled'];

const asListed = (options, typed) =>
  options.find(option => option === typed) ??
  options.find(option => option.toLowerCase() === typed.toLowerCase()) ??
  typed;

function answerSchema({ options, required }) {
  const answer = text(MAX_ANSWER_LENGTH).transform(value => {
    if (value === '' || value === null) return undefined;
    return typeof value === 'string' ? asListed(options, value) : value;
  });
  const listed = options.length > 0 ? answer.oneOf(options) : answer;
  return required ? listed.required() : listed;
}

/** One attendee's answers, keyed by question id. Blank ones are left out. */
export const answersSchema = questions =>
  object(
    Object.fromEntries(
      questions.map(question => [question.id, answerSchema(question)]),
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

/** Both the level's quantity and the event's capacity bind. */
export function placesLeft({ capacity, levels }, level) {
  const room = capacity - sumOf(levels, 'sold');
  return Math.max(0, Math.min(level.quantity - level.sold, room));
}

export const paymentsSchema = object({
  registrationIds: listOf(id().required(), MAX_PAYMENTS_AT_ONCE)
    .min(1)
    .required(),
  paymentStatus: string().oneOf(PAYMENT_STATUSES).required(),
});

export const attendeeFilters = object({
  query: text(MAX_SEARCH_LENGTH),
  status: string().oneOf(TICKET_STATUSES),
  levelId: id(),
  paymentStatus: string().oneOf(PAYMENT_STATUSES),
  notArrived: boolean(),
  itemsOwed: boolean(),
});

export const attendeesQuery = attendeeFilters.concat(pageQuery);
