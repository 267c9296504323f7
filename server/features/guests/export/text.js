import {
  PAYMENT_STATUSES,
  TICKET_STATUSES,
} from '../../../../rules/registrations.js';
import { translate } from '../../../platform/texts.js';

const WORDS = [
  ...TICKET_STATUSES,
  ...PAYMENT_STATUSES,
  'erased',
  'given',
  'owed',
];

// A typed line break must not pass for another attendee.
const oneLine = text => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** A numbered list in the organizer's language, from pages of attendees. */
export async function* textPages(event, pages, locale) {
  // Looked up once: an export has many lines.
  const words = Object.fromEntries(
    WORDS.map(word => [word, translate(locale, `attendees:${word}`)]),
  );
  const paragraphOf = (attendee, number) => {
    const { holderName, holderEmail, levelName, answers } = attendee;
    const lines = [
      `${number}. ${holderName || words.erased}`,
      holderEmail,
      `${levelName} · ${words[attendee.status]} · ${words[attendee.paymentStatus]} · ${attendee.reference}`,
      ...event.questions.map(
        ({ id, label }) => answers[id] && `${label}: ${answers[id]}`,
      ),
      ...attendee.items.map(
        ({ name, given, owed }) =>
          `${name}: ${words.given} ${given}, ${words.owed} ${owed}`,
      ),
    ];
    return `\n${lines.filter(Boolean).map(oneLine).join('\n   ')}\n`;
  };

  yield `${oneLine(event.title)}\n`;
  let written = 0;
  for await (const attendees of pages) {
    const first = written + 1;
    yield attendees.map((each, at) => paragraphOf(each, first + at)).join('');
    written += attendees.length;
  }
}
