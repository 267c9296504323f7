// A move's mail takes the place of an earlier move's that waits at a cap, and
// then tells of both.
import { placeChanged, timeChanged } from '../../rules/notices.js';
import { keyedBy, pluck } from '../platform/database/rows.js';
import { CAPPED_STAGES } from '../platform/mailCaps.js';
import { noticesOf } from './fanOutNotices.js';

/** Gives, by address, the first move that its withdrawn mail told of. */
async function withdrawEarlier({ mailQueue }, trx, fanOut, addresses) {
  const earlier = keyedBy(
    'id',
    await trx
      .selectFrom('fanOuts')
      .select(['id', 'move'])
      .where('eventId', '=', fanOut.eventId)
      .where('kind', '=', 'move')
      .where('id', '<', fanOut.id)
      .execute(),
  );
  if (earlier.size === 0) return new Map();
  // One that has passed the caps stays, since this one may not pass them.
  const waiting = (await mailQueue.unsentTo(trx, addresses)).filter(
    it => earlier.has(it.aboutId) && CAPPED_STAGES.includes(it.stage),
  );
  await mailQueue.drop(trx, pluck(waiting, 'id'));
  return new Map(
    waiting.map(({ to, aboutId, details }) => [
      to,
      earlier.get(details.firstMoveId ?? aboutId),
    ]),
  );
}

/** As `noticesOf`, and for a move it withdraws the mails that these replace. */
export async function replacingNoticesOf(services, trx, people, about) {
  const { fanOut } = about;
  const notices = noticesOf(people, about);
  if (fanOut.kind !== 'move') return notices;
  const addresses = notices.filter(it => it.mail).map(({ to }) => to.email);
  const firstMoves = await withdrawEarlier(services, trx, fanOut, addresses);
  return notices.flatMap(notice => {
    const { to, mail } = notice;
    const first = firstMoves.get(to.email);
    if (!first) return notice;
    const { before } = first.move;
    const { after } = fanOut.move;
    if (!timeChanged(before, after) && !placeChanged(before, after))
      return notice;
    const both = { ...fanOut, move: { before, after } };
    const [{ text, values }] = noticesOf([{ to }], { ...about, fanOut: both });
    return [
      { ...notice, mail: null },
      {
        to,
        text,
        values,
        sourceId: fanOut.id,
        mail: { ...mail, firstMoveId: first.id },
      },
    ];
  });
}
