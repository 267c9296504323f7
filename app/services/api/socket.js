import ReconnectingWebSocket from 'partysocket/ws';
import { socketUrl } from './client';
import './messageEvent';

const listeners = new Map();
let socket = null;

const emit = message =>
  listeners.get(message.type)?.forEach(listener => listener(message));

/** Hears the server's messages of one type, and `open` and `close`. */
export function onSocket(type, listener) {
  if (!listeners.has(type)) listeners.set(type, new Set());
  listeners.get(type).add(listener);
  return () => listeners.get(type).delete(listener);
}

/** As `onSocket`, with a listener for each type. */
export function onSocketTypes(listenersByType) {
  const stops = Object.entries(listenersByType).map(pair => onSocket(...pair));
  return () => stops.forEach(stop => stop());
}

export const isSocketOpen = () =>
  socket?.readyState === ReconnectingWebSocket.OPEN;

/** Nothing is queued while it is closed: send again on `open`. */
export function sendOnSocket(message) {
  if (isSocketOpen()) socket.send(JSON.stringify(message));
}

/** For a socket that looks open and has stopped answering. */
export const reopenSocket = () => socket.reconnect();

/** Keeps the socket connected, with backoff, until the result is called. */
export function connectSocket() {
  const opened = new ReconnectingWebSocket(socketUrl, [], {
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 10_000,
  });
  opened.onopen = () => emit({ type: 'open' });
  opened.onclose = () => emit({ type: 'close' });
  opened.onmessage = ({ data }) => emit(JSON.parse(data));
  socket = opened;
  return () => opened.close();
}
