import { api } from './client';
import { onSocketTypes, sendOnSocket } from './socket';

const marksParam = marks => marks.join(',') || undefined;

/** The door engine's network. */
export const doorNetwork = {
  codes: (eventId, { cursor, marks }) =>
    api.get(`/events/${eventId}/codes`, {
      params: { cursor, marks: marksParam(marks) },
    }),
  lookup: (eventId, codeHash, marks) =>
    api.get(`/events/${eventId}/codes/${codeHash}`, {
      params: { marks: marksParam(marks) },
    }),
  send: body => api.post('/checkins', body),
  report: (eventId, deviceId, body) =>
    api.put(`/events/${eventId}/devices/${deviceId}`, body),

  /** Hears the event's messages, and `close`, until the result is called. */
  watch(eventId, listener) {
    const ask = () => sendOnSocket({ type: 'door.watch', eventId });
    const hear = message => message.eventId === eventId && listener(message);
    const stopHearing = onSocketTypes({
      open: ask,
      close: listener,
      'door.watching': hear,
      'door.changes': hear,
      'door.stale': hear,
    });
    ask();
    return () => {
      stopHearing();
      sendOnSocket({ type: 'door.leave', eventId });
    };
  },
};
