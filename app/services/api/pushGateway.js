import { api } from './client';
import { onSocket } from './socket';

/** The app's end of the PushGateway. Only the server sends. */
export const pushGateway = {
  /** Gives the signed-in user's push token. */
  register: async () => (await api.post('/me/push-token')).token,
  /** `handler` gets each Notification, until the result is called. */
  onReceive: handler =>
    onSocket('notification', ({ notification }) => handler(notification)),
};
