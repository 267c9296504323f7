// What each kind of notice to a whole event says, in the app and by mail.
import { placeChanged, placeOf, timeChanged } from '../../rules/notices.js';
import { whenOf } from '../platform/timeSpan.js';

function moveText({ before, after }) {
  if (!placeChanged(before, after)) return 'events:newTime';
  return timeChanged(before, after) ? 'events:moved' : 'events:newPlace';
}

const KINDS = {
  broadcast: ({ title }) => ({
    kind: 'broadcast',
    text: 'notifications:broadcast',
    values: { title },
    hasOwnBody: true,
    mail: { mayUnsubscribe: true },
  }),
  news: (fanOut, event) => ({
    kind: 'news',
    text: 'notifications:news',
    values: { event: event.title },
    hasOwnBody: true,
    mail: { mayUnsubscribe: true },
  }),
  reminder: (fanOut, event) => ({
    kind: 'reminder',
    text: 'notifications:reminder',
    values: { event: event.title, when: whenOf(event) },
    mail: { mayUnsubscribe: true, expiresAt: event.startAt },
  }),
  move: ({ move }, event) => ({
    kind: 'news',
    text: moveText(move),
    values: {
      event: event.title,
      oldTime: whenOf(move.before),
      newTime: whenOf(move.after),
      oldPlace: placeOf(move.before),
      newPlace: placeOf(move.after),
    },
    mail: { calendar: 'current' },
    skipsActor: true,
  }),
  cancellation: (fanOut, event) => ({
    kind: 'registration',
    text: 'events:cancelled',
    values: { event: event.title },
    // It has no row among the fan-outs: the cancelling of tickets carries it.
    mail: { calendar: 'cancelled', fanOutId: undefined },
    skipsActor: true,
  }),
};

/** The notices for `people`, who are as `peopleOf` gives them. */
export function noticesOf(people, { fanOut, event, sender, actor = sender }) {
  const { mail, skipsActor, ...notice } = KINDS[fanOut.kind](fanOut, event);
  return people
    .filter(({ to }) => to.email && !(skipsActor && to.id === actor?.id))
    .map(({ to, isAsked, passesCaps, wantsMail }) => ({
      ...notice,
      to,
      targetType: 'event',
      targetId: event.id,
      sourceId: fanOut.id,
      mail: wantsMail && {
        by: sender,
        isAsked,
        passesCaps,
        aboutId: fanOut.id,
        fanOutId: fanOut.id,
        eventId: event.id,
        path: `/app/events/${event.id}`,
        ...mail,
      },
    }));
}
