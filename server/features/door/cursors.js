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

/** A cursor is a follower's place (see changes.js) and a mark, as text. */
export const cursorAt = ({ position, readUpTo }, mark) =>
  `${position}${readUpTo > position ? `-${readUpTo}` : ''}.${mark}`;

export function readCursor(cursor) {
  if (!cursor) return { position: 0, mark: markOf(NO_COMMIT) };
  const [, position, readUpTo = 0, mark] =
    /^(\d{1,9})(?:-(\d{1,9}))?\.(.+)$/.exec(cursor) ?? [];
  if (!mark || Math.max(position, readUpTo) > versionOf(mark)) {
    throw cursorGone();
  }
  return { position: Number(position), readUpTo: Number(readUpTo), mark };
}
