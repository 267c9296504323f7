/* eslint-disable no-use-before-define -- the parts' events call parts made later */
import { logIfBug } from './failures.js';
import { readList } from './list/listStore.js';
import { createOpenList } from './list/openList.js';
import { createOutbox } from './outbox/outbox.js';
import { createRecorder } from './outbox/recorder.js';
import { createRepeater } from './repeater.js';
import { createApi } from './screen/api.js';
import { createSettings } from './screen/settings.js';
import { createSignal, createSnapshots } from './screen/snapshots.js';
import { doorKeys } from './stores/keys.js';
import { createWrites } from './stores/writes.js';
import { createConnection } from './sync/connection.js';
import { startDownload } from './sync/download.js';
import { createLookups } from './sync/lookups.js';
import { createMarks } from './sync/marks.js';
import { createReports } from './sync/reports.js';
import { createServerClock } from './sync/serverClock.js';
import { createUpload } from './sync/upload.js';

const NO_CODE_HASH = '0'.repeat(32);

/**
 * One user's door at one event: its parts, and every event between them. The
 * outbox is always loaded and sent; the list is in memory only while it is open.
 */
export function createDoor(ports, eventId) {
  const { user, clock, network, log } = ports;
  const keys = doorKeys(user.id, eventId);
  const interrupts = createSignal();
  const snapshots = createSnapshots(ports);
  const { onChange } = snapshots;
  const isRemoved = () => Boolean(settings.get('isRemoved'));
  let download = null;
  let isUnread = true;

  const writes = createWrites(ports, { onChange });
  const serverClock = createServerClock(clock);
  const settings = createSettings(ports, {
    keys,
    writes,
    serverClock,
    onChange,
  });
  const marks = createMarks(ports, { keys, writes });
  const outbox = createOutbox(ports, { eventId, keys, writes, marks, onEntry });
  const openList = createOpenList(ports, {
    keys,
    writes,
    outbox,
    marks,
    serverClock,
    onReady,
    onChange,
  });
  const { current } = openList;
  const connection = createConnection(ports, {
    marks,
    serverClock,
    onChange,
    onRestore,
    onRemoved,
    onBackOnline: sync,
  });
  const lookups = createLookups(ports, {
    eventId,
    connection,
    onChanges,
    onChange,
  });
  const upload = createUpload(ports, {
    eventId,
    outbox,
    connection,
    marks,
    writes,
    onChanges,
    isScanning: lookups.isScanning,
  });
  const recorder = createRecorder(ports, {
    outbox,
    writes,
    upload,
    onLateRefusal,
    onRemoved,
    onChange,
  });
  const reports = createReports(ports, { eventId, read: readReport });
  const { entryOf, ...api } = createApi(ports, {
    snapshots,
    openList,
    outbox,
    recorder,
    writes,
    settings,
    connection,
    lookups,
    serverClock,
    isUnread: () => isUnread,
  });

  const loading = createRepeater(ports, async () => {
    await Promise.all([outbox.load(), marks.load(), settings.load()]);
    isUnread = false;
    if (download) await current().overlay.refreshAll();
    upload.nudge();
  });
  const loaded = loading.run();
  snapshots.subscribe(reports.nudge);

  function onEntry({ action }) {
    if (download) current().overlay.refresh(action.codeHash);
    onChange();
  }

  async function onChanges(changes) {
    await current().take(changes);
    onChange();
    if (marks.areMany()) download?.nudge();
  }

  function onReady() {
    download ??= startDownload(ports, {
      eventId,
      connection,
      marks,
      serverClock,
      current,
      isRemoved,
      onAdmitted,
      onChange,
    });
  }

  function onLateRefusal(action, reason) {
    interrupts.emit({ entry: entryOf(action), reason });
  }

  function eraseList() {
    lookups.forget();
    return openList.erase();
  }

  async function onRestore(isCurrent) {
    // A closed door's list has the names of its walk-ups too.
    const needsNames =
      !download &&
      outbox.all().some(({ action }) => action.kind === 'register');
    const stored =
      needsNames && (await readList(ports, keys).catch(logIfBug(log)));
    if (!isCurrent()) return;
    connection.dropAnswersOnTheirWay();
    outbox.beginEra((stored || current()).list);
    marks.forget();
    eraseList();
    sync();
  }

  function onRemoved() {
    if (isRemoved()) return;
    connection.dropAnswersOnTheirWay();
    eraseList().then(ports.onRemoved);
    settings.set('isRemoved', true);
  }

  function onAdmitted() {
    if (isRemoved()) settings.set('isRemoved', null);
  }

  function readReport() {
    if (!download || isRemoved()) return null;
    const { list } = current();
    return {
      listComplete: list.head.isComplete,
      waiting: outbox.countWaiting(),
      stationId: settings.place(list.rules()).stationId,
    };
  }

  /** With no list to poll, any lookup tells of a restore or of being removed. */
  const checkStanding = () =>
    connection
      .call(sent => network.lookup(eventId, NO_CODE_HASH, sent), onAdmitted, {
        checksMarks: true,
      })
      .then(() => writes.write(), logIfBug(log));

  async function sync() {
    await loaded;
    await Promise.all([
      upload.run(),
      download ? download.run() : checkStanding(),
    ]);
  }

  function close() {
    download?.stop();
    download = null;
    openList.close();
  }

  return {
    api: { ...api, sync, onInterrupt: interrupts.on },
    ...{ loaded, outbox, isRemoved, eraseList, sync, close },
    isUnread: () => isUnread,
    open: () => openList.open(loaded),
    /** Takes what another browser tab has written to the outbox. */
    async hear(news) {
      await loaded;
      outbox.hear(news);
      onChange();
      upload.nudge();
    },
    stop() {
      close();
      [loading, upload, reports].forEach(repeater => repeater.stop());
    },
  };
}
