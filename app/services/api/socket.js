import pLimit from 'p-limit';
import ReconnectingWebSocket from 'partysocket/ws';
import { api, socketUrl } from './client';
import './messageEvent';

// Counted in beats, so that a pause of the app is not taken for silence.
const BEAT_MS = 5000;
const BEATS_BEFORE_PING = 3;
const BEATS_BEFORE_REOPENING = 5;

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

/** Neither a browser nor a phone notices by itself that the network has gone. */
function startHeartbeat() {
  let silentBeats = 0;
  const timer = setInterval(() => {
    silentBeats = isSocketOpen() ? silentBeats + 1 : 0;
    if (silentBeats === BEATS_BEFORE_PING) sendOnSocket({ type: 'ping' });
    if (silentBeats === BEATS_BEFORE_REOPENING) reopenSocket();
  }, BEAT_MS);
  return {
    heard() {
      silentBeats = 0;
    },
    stop: () => clearInterval(timer),
  };
}

/** Keeps the socket connected, with backoff, until the result is called. */
export function connectSocket() {
  const opened = new ReconnectingWebSocket(socketUrl, [], {
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 10_000,
  });
  const heartbeat = startHeartbeat();
  const oneAtATime = pLimit(1);
  opened.onopen = () => {
    heartbeat.heard();
    emit({ type: 'open' });
  };
  opened.onclose = () => {
    emit({ type: 'close' });
    // A socket is not told why it was refused. If the session has ended, the
    // API client learns so from this call; any other failure is the network's.
    if (opened.shouldReconnect && oneAtATime.activeCount === 0) {
      oneAtATime(() => api.get('/me').catch(() => {}));
    }
  };
  opened.onmessage = ({ data }) => {
    heartbeat.heard();
    emit(JSON.parse(data));
  };
  socket = opened;
  return () => {
    heartbeat.stop();
    opened.close();
  };
}
