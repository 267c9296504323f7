import { api } from './api';
import { onSocket, sendOnSocket } from './socket';

const DOOR_MESSAGES = ['door.watching', 'door.changes', 'door.stale'];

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
    const stops = [
      onSocket('open', ask),
      onSocket('close', listener),
      ...DOOR_MESSAGES.map(type => onSocket(type, hear)),
    ];
    ask();
    return () => {
      stops.forEach(stop => stop());
      sendOnSocket({ type: 'door.leave', eventId });
    };
  },
};
