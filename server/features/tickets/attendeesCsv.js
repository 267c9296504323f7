import { pageOfAttendees } from './attendees.js';
import { lookUp, pluck } from './queries.js';

// Small enough that a scan never waits long behind a page.
const LINES_PER_PAGE = 500;

const FIELDS = {
  ticketId: 'id',
  registrationId: 'registrationId',
  name: 'holderName',
  email: 'holderEmail',
  level: 'levelName',
  status: 'status',
  paymentStatus: 'paymentStatus',
  registeredAt: 'registeredAt',
  checkedInAt: 'checkedInAt',
  checkedInBy: 'checkedInByName',
};

// The prefix keeps a question such as "status" from passing for that column.
export const csvHeader = ({ questions, promoItems }) => [
  ...Object.keys(FIELDS),
  ...questions.map(({ label }) => `answer: ${label}`),
  ...promoItems.flatMap(({ name }) => [`given: ${name}`, `owed: ${name}`]),
];

const lineOf = ({ questions, promoItems }, attendee) => [
  ...Object.values(FIELDS).map(field => attendee[field]),
  ...questions.map(({ id }) => attendee.answers[id]),
  ...promoItems.flatMap(({ id }) => {
    const item = attendee.items.find(each => each.id === id);
    return [item?.given ?? 0, item?.owed ?? 0];
  }),
];

export async function* csvPages(db, event, filters) {
  let cursor;
  do {
    const limit = LINES_PER_PAGE;
    const page = await pageOfAttendees(db, event, filters, { cursor, limit });
    const staffIds = pluck(page.attendees, 'checkedInBy').filter(Boolean);
    const staff = await lookUp(db, 'users', staffIds);
    yield page.attendees.map(attendee =>
      lineOf(event, {
        ...attendee,
        checkedInByName: staff.get(attendee.checkedInBy)?.displayName,
      }),
    );
    ({ cursor } = page);
  } while (cursor);
}
