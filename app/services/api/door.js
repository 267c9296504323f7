import { nextPaint } from '../../utils/nextPaint';
import { api } from './client';
import { onSocketTypes, sendOnSocket } from './socket';

// Tickets as lines, and new actions without their rows. A 0.1.0 server
// ignores it.
const form = 'slim';
const marksParam = marks => marks.join(',') || undefined;

/** The door engine's network. */
export const doorNetwork = {
  codes: (eventId, { cursor, marks }) =>
    api.get(`/events/${eventId}/codes`, {
      params: { cursor, marks: marksParam(marks), form },
    }),
  async lookup(eventId, codeHash, marks, has) {
    // The phone's own verdict is drawn first.
    await nextPaint();
    return api.get(`/events/${eventId}/codes/${codeHash}`, {
      params: { marks: marksParam(marks), form, has },
    });
  },
  send: body => api.post('/checkins', { ...body, form }),
  report: (eventId, deviceId, body) =>
    api.put(`/events/${eventId}/devices/${deviceId}`, body),

  /** Hears the event's messages, and `close`, until the result is called. */
  watch(eventId, listener) {
    const ask = () => sendOnSocket({ type: 'door.watch', eventId, form });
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
