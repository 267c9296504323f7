import { lookUp, pluck } from '../../platform/database/rows.js';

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

export async function* csvPages(db, event, pages) {
  for await (const attendees of pages) {
    const staffIds = pluck(attendees, 'checkedInBy').filter(Boolean);
    const staff = await lookUp(db, 'users', staffIds);
    yield attendees.map(attendee =>
      lineOf(event, {
        checkedInByName: staff.get(attendee.checkedInBy)?.displayName,
        ...attendee,
      }),
    );
  }
}
