import { joinSchema, messageSchema } from '../../../rules/chat.js';
import { object } from '../../../rules/fields.js';
import { BUS_GAP } from '../../platform/database/bus.js';
import { Refusal } from '../../platform/errors.js';
import { findStanding, requireMember, selectMembers } from './access.js';
import { MEMBER_CHANGED, MUTE_CHANGED, joinGroup } from './membership.js';
import { postMessage } from './messages.js';
import { createRooms } from './rooms.js';

/** A refusal names the group and the message, so that the sender can mark it. */
const answering = handle => async (client, sent) => {
  try {
    await handle(client, sent);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { groupId, id } = sent;
    const { word, message } = error;
    client.send(
      word === 'muted'
        ? { type: 'muted', groupId, id, muted: true }
        : { type: 'error', groupId, id, error: word, message },
    );
  }
};

/** The chat's side of the socket. docs/messages.md has the protocol. */
export function serveChat(services) {
  const { db, bus, sockets } = services;
  const rooms = createRooms(services);
  // By user id, a Map from each socket to `{ groupIds, watchesInbox }`.
  const listeners = new Map();

  sockets.onConnect(client => {
    const userId = client.user.id;
    const own = listeners.get(userId) ?? new Map();
    const groupIds = new Set();
    listeners.set(userId, own.set(client, { groupIds, watchesInbox: false }));
    client.onClose(() => {
      groupIds.forEach(groupId => rooms.leave(client, groupId));
      own.delete(client);
      if (own.size === 0) listeners.delete(userId);
    });
  });

  // Gives nothing once the socket has closed.
  const stateOf = client => listeners.get(client.user.id)?.get(client);

  function listen(client, group) {
    if (stateOf(client)?.groupIds.add(group.id)) rooms.enter(client, group);
  }

  async function watchInbox(client) {
    const state = stateOf(client);
    if (!state) return;
    state.watchesInbox = true;
    const groups = await selectMembers(db)
      .select(['groups.id', 'lastSeq'])
      .where('groupMembers.userId', '=', client.user.id)
      .execute();
    groups.forEach(group => listen(client, group));
    client.send({ type: 'inbox.changed' });
  }

  async function join(client, { groupId }) {
    const userId = client.user.id;
    listen(client, await joinGroup(services, userId, groupId));
    // Read after listening: each later message is pushed, so none falls between.
    const { lastSeq, muted } = await requireMember(db, groupId, userId);
    client.send({ type: 'joined', groupId, lastSeq, muted });
  }

  async function post(client, sent) {
    const userId = client.user.id;
    // The sender's receipt is the message itself, in its place among the rest.
    listen(client, await requireMember(db, sent.groupId, userId));
    const earlier = await postMessage(services, userId, sent);
    if (earlier) client.send({ type: 'message', ...earlier });
  }

  const toSocketsOfMember =
    tell =>
    async ({ groupId, userId }) => {
      if (!listeners.has(userId)) return;
      const standing = await findStanding(db, groupId, userId);
      if (!standing) return;
      listeners
        .get(userId)
        ?.forEach((state, client) => tell(client, state, standing));
    };

  sockets.on('join', joinSchema, answering(join));
  sockets.on('message', messageSchema, answering(post));
  sockets.on('inbox.watch', object(), watchInbox);

  bus.subscribe(
    MEMBER_CHANGED,
    toSocketsOfMember((client, { groupIds, watchesInbox }, group) => {
      if (!group.isIn) {
        groupIds.delete(group.id);
        rooms.leave(client, group.id);
      } else if (watchesInbox && group.isEntitled) listen(client, group);
      if (watchesInbox) client.send({ type: 'inbox.changed' });
    }),
  );
  bus.subscribe(
    MUTE_CHANGED,
    toSocketsOfMember((client, { groupIds }, { id: groupId, muted }) => {
      if (groupIds.has(groupId)) client.send({ type: 'muted', groupId, muted });
    }),
  );
  bus.subscribe(BUS_GAP, async () => {
    for (const own of [...listeners.values()]) {
      for (const [client, { watchesInbox }] of own) {
        if (watchesInbox) await watchInbox(client);
      }
    }
  });
}
