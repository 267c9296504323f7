import { createCourier } from './courier.js';
import { createFollower } from './follower.js';
import { doorKeys } from './keys.js';
import { createLink } from './link.js';
import { createLookups } from './lookups.js';
import { createMarks } from './marks.js';
import { createOutbox } from './outbox.js';
import { createSaver } from './saver.js';
import { createServerClock } from './serverClock.js';
import { createShelf } from './shelf.js';

/**
 * The moving parts of one user's door at one event. The outbox is always
 * loaded and sent; the list is in memory and followed only while it is open.
 */
export function createCore(ports, eventId, onChange) {
  const keys = doorKeys(ports.user.id, eventId);
  const saver = createSaver(ports, onChange);
  const core = { eventId, keys, saver, onChange };
  let shelf = null;
  let loading = null;
  let leaving = null;
  let follower = null;
  let isRemoved = false;

  function shelve(next) {
    shelf?.close();
    shelf = next;
    onChange();
  }

  function putAway(last) {
    const saved = last.save().then(() => {
      last.close();
      if (leaving?.shelf === last) leaving = null;
    });
    leaving = { shelf: last, saved };
  }

  function dropUnreadable(unreadable) {
    saver.noteFailure(true);
    if (unreadable === (loading ?? shelf)) core.eraseList();
  }

  async function loadList() {
    const next = createShelf(ports, core);
    loading = next;
    try {
      await Promise.all([core.loaded, leaving?.saved]);
      // An erasure that is still deferred must not be read past.
      await saver.write();
      if (!saver.isClearing(keys.head)) await next.load();
    } catch {
      dropUnreadable(next);
    }
    if (loading !== next) return;
    loading = null;
    shelve(next);
    next.count().catch(() => dropUnreadable(next));
    follower ??= createFollower(ports, core);
  }

  Object.assign(core, {
    serverClock: createServerClock(ports.clock),
    marks: createMarks(ports, keys, saver),
    shelf: () => shelf,
    isRemoved: () => isRemoved,

    eraseList() {
      leaving?.shelf.close();
      saver.deferClear(keys.head);
      saver.deferClear(keys.chunks);
      if (shelf || loading) {
        loading = null;
        shelve(createShelf(ports, core));
        shelf.ledger.recountOutbox().then(onChange);
        follower ??= createFollower(ports, core);
      }
      core.lookups.forget();
      return saver.write();
    },
    onRestore() {
      core.outbox.beginEra();
      core.marks.forget();
      core.eraseList();
      core.sync();
    },
    onRemoved() {
      if (isRemoved) return;
      isRemoved = true;
      core.eraseList();
    },
    onAdmitted() {
      if (isRemoved) onChange();
      isRemoved = false;
    },
    onEntry({ action }) {
      shelf?.ledger.recount(action.codeHash);
      onChange();
    },
    onDelivered() {
      follower?.noteDelivery();
      onChange();
    },
    onBackOnline: () => core.sync(),

    async sync() {
      await core.loaded;
      const { courier } = core;
      const check = follower ? follower.poll : courier.touchBase;
      await Promise.all([courier.send(), check()]);
    },
    open: loadList,
    close() {
      follower?.stop();
      follower = null;
      loading = null;
      if (shelf) putAway(shelf);
      shelf = null;
      onChange();
    },
  });
  core.outbox = createOutbox(ports, core);
  core.link = createLink(ports, core);
  core.courier = createCourier(ports, core);
  core.lookups = createLookups(ports, core);
  core.blank = createShelf(ports, core);
  core.loaded = Promise.all([core.outbox.load(), core.marks.load()])
    .catch(() => saver.noteFailure(true))
    .then(core.courier.nudge);
  return core;
}
