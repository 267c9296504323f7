import { hashScanned, readTicketCode } from '../../../rules/ticketCode.js';
import { createCards } from './cards.js';
import { createCommands } from './commands.js';
import { eventStatus } from './status.js';

/** The `door` that screens use: snapshots to read, and commands. */
export function createApi(
  ports,
  {
    snapshots: { stable, subscribe },
    openList,
    outbox,
    recorder,
    writes,
    settings,
    connection,
    lookups,
    serverClock,
    isUnread,
  },
) {
  const { current } = openList;
  const placeNow = () => settings.place(current().list.rules());
  const counts = stable(() => current().overlay.counts(serverClock.now()));
  const flagIds = () => [...current().overlay.flagged.values()].flat();

  const ownStatus = stable(() => ({
    ...eventStatus({
      list: current().list,
      place: placeNow(),
      counts: counts(),
    }),
    online: connection.isOnline(),
    removed: Boolean(settings.get('isRemoved')),
  }));
  const shared = { current, placeNow, counts, outbox, status: ownStatus };
  const cards = createCards(ports, {
    ...shared,
    lookups,
    settings,
    isBusy: recorder.isBusy,
  });
  const card = stable(cards.card);

  const status = stable(() => {
    const seen = new Set(settings.get('seenFlags'));
    return {
      ...ownStatus(),
      ready: openList.isReady(),
      counting: current().overlay.isCounting(),
      storeFailed: writes.hasFailed() || openList.isUnread() || isUnread(),
      waiting: outbox.countWaiting(),
      flagged: flagIds().filter(id => !seen.has(id)).length,
      unsettled: outbox
        .asking()
        .filter(entry => !recorder.isBusy(entry))
        .map(({ action, byName }) => cards.entryOf({ ...action, byName })),
    };
  });

  return {
    ...createCommands(ports, { ...shared, card, recorder, serverClock }),
    ...{ status, card, subscribe },
    entryOf: cards.entryOf,
    search: stable(cards.search),
    recent: stable(cards.recent),
    now: serverClock.now,
    refOf: hashScanned,
    scan(text) {
      const ref = hashScanned(text);
      lookups.start(ref, {
        isFoyerCode: Boolean(readTicketCode(text)),
        row: current().list.withHash(ref),
      });
      return ref;
    },
    setStation: id => settings.set('station', { id, direction: 'in' }),
    setDirection: direction =>
      settings.set('station', { id: placeNow().stationId, direction }),
    markFlagsSeen() {
      if (status().flagged === 0) return;
      const seen = new Set([
        ...(settings.get('seenFlags') ?? []),
        ...flagIds(),
      ]);
      settings.set('seenFlags', [...seen]);
    },
  };
}
