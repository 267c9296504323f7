import { Refusal } from '../../platform/errors.js';
import { NO_COMMIT, knownMarks, markOf, versionOf } from '../tickets/marks.js';

export const cursorGone = () =>
  new Refusal(
    410,
    'cursor_gone',
    'The server does not know this cursor. Send your actions again and download the list afresh.',
  );

export async function requireMarks(db, eventId, marks) {
  const known = await knownMarks(db, eventId, marks);
  if (!marks.every(mark => known.has(mark))) throw cursorGone();
}

export const cursorAt = (position, mark) => `${position}.${mark}`;

export function readCursor(cursor) {
  if (!cursor) return { position: 0, mark: markOf(NO_COMMIT) };
  const [, position, mark] = /^(\d{1,9})\.(.+)$/.exec(cursor) ?? [];
  if (!mark || Number(position) > versionOf(mark)) throw cursorGone();
  return { position: Number(position), mark };
}
