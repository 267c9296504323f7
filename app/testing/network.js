// The phone's network: real HTTP and WebSockets, which a test can cut.
import axios, { AxiosError } from 'axios';
import NodeWebSocket from 'ws';
import { api } from '../services/api/client';

const sockets = new Set();
let isOnline = true;

export function setOnline(next) {
  isOnline = next;
  if (!isOnline) sockets.forEach(socket => socket.terminate());
}

const overHttp = axios.getAdapter('http');
api.defaults.proxy = false;
api.defaults.adapter = config =>
  isOnline
    ? overHttp(config)
    : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

global.WebSocket = class extends NodeWebSocket {
  constructor(...args) {
    super(...args);
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    // Node throws an error that nobody hears; a phone does not.
    this.on('error', () => {});
    if (!isOnline) this.terminate();
  }
};
