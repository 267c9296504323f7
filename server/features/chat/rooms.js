import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import { MAX_MESSAGES_PER_PAGE } from '../../../rules/chat.js';
import { BUS_GAP } from '../../platform/database/bus.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { frameOf } from '../../platform/sockets.js';
import { membersAmong, notRegistered } from './access.js';
import { MESSAGES_ERASED } from './erase.js';
import { MESSAGE_POSTED, pageOfMessages } from './messages.js';

// Messages that come faster than this share a push, and its access check.
const PUSH_GAP_MS = 100;
const RETRY_MS = 1000;
// A crowd is served in short turns, so that a scan never waits for all of it.
const CHECKS_PER_TURN = 250;
const SENDS_PER_TURN = 250;

/** Pushes each group's new messages, in order, to this process's sockets. */
export function createRooms({ db, bus, log }) {
  const rooms = new Map();

  function leave(client, groupId) {
    const room = rooms.get(groupId);
    room?.clients.delete(client);
    if (room?.clients.size === 0) rooms.delete(groupId);
  }

  function enter(client, { id: groupId, lastSeq }) {
    const room = rooms.get(groupId) ?? { groupId, lastSeq, clients: new Set() };
    rooms.set(groupId, room);
    room.clients.add(client);
  }

  async function readersAmong(groupId, clients) {
    const userIds = [...new Set(clients.map(({ user }) => user.id))];
    const readers = [];
    while (userIds.length > 0) {
      const some = userIds.splice(0, CHECKS_PER_TURN);
      readers.push(...(await membersAmong(db, groupId, some)));
      await nextTurn();
    }
    return new Set(readers);
  }

  function dismiss(client, groupId) {
    const { word: error, message } = notRegistered();
    leave(client, groupId);
    client.send({ type: 'error', error, message, groupId });
  }

  async function push(room) {
    const { groupId } = room;
    const { messages, more } = await pageOfMessages(db, groupId, {
      after: room.lastSeq,
      limit: MAX_MESSAGES_PER_PAGE,
    });
    if (messages.length === 0) return;
    // Checked after reading: whoever lost access before a message never gets it.
    const clients = [...room.clients];
    const readers = await readersAmong(groupId, clients);
    room.lastSeq = messages.at(-1).seq;
    room.isBehind ||= more;

    const frames = messages.map(message =>
      frameOf({ type: 'message', ...message }),
    );
    let sends = 0;
    for (const client of clients) {
      if (readers.has(client.user.id)) frames.forEach(it => client.send(it));
      else if (room.clients.has(client)) dismiss(client, groupId);
      sends += frames.length;
      if (sends >= SENDS_PER_TURN) {
        sends = 0;
        await nextTurn();
      }
    }
  }

  async function wake({ groupId }) {
    const room = rooms.get(groupId);
    if (!room) return;
    room.isBehind = true;
    if (room.isPushing) return;
    room.isPushing = true;
    while (room.isBehind && room.clients.size > 0) {
      room.isBehind = false;
      try {
        await push(room);
        await pause(PUSH_GAP_MS);
      } catch (err) {
        log.warn({ err }, 'A push to a group failed');
        room.isBehind = true;
        await pause(RETRY_MS);
      }
    }
    room.isPushing = false;
  }

  async function wakeThoseBehind() {
    const groups = await db
      .selectFrom('groups')
      .select(['id as groupId', 'lastSeq'])
      .where(isAnyOf(db, 'id', [...rooms.keys()]))
      .execute();
    groups
      .filter(group => group.lastSeq > rooms.get(group.groupId)?.lastSeq)
      .forEach(wake);
  }

  bus.subscribe(MESSAGE_POSTED, wake);
  bus.subscribe(MESSAGES_ERASED, groupIds => {
    for (const groupId of groupIds) {
      const frame = frameOf({ type: 'erased', groupId });
      rooms.get(groupId)?.clients.forEach(client => client.send(frame));
    }
  });
  bus.subscribe(BUS_GAP, wakeThoseBehind);
  return { enter, leave };
}
