import { logIfBug } from '../failures.js';
import { FROM_THE_START } from '../list/listStore.js';
import { createRepeater } from '../repeater.js';
import { nextTurn } from '../stores/reading.js';

const POLL_MS = 3000;
// Pushes bring the changes; this poll notices a socket that died in silence.
const POLL_WHILE_PUSHED_MS = 15_000;
const PROGRESS_MS = 1000;

/** A push leaves the set-up out unless it has changed. */
function takeSetup({ list, overlay }, page) {
  const { event, levels, promoItems, questions, stations, days, features } =
    page;
  const setup = {
    event,
    levels,
    promoItems,
    questions,
    stations,
    days,
    features,
  };
  const { cursor, setup: before } = list.head;
  if (!event || JSON.stringify(setup) === JSON.stringify(before)) return null;
  // An upgraded server has more to say of each row. The old ones serve meanwhile.
  const isUpgraded = cursor && `${features}` !== `${before.features}`;
  list.updateHead({ setup, ...(isUpgraded && FROM_THE_START) });
  return overlay.refreshAll();
}

/**
 * Takes a page of the changes above position `from`. Gives false when the list
 * has not reached `from`: its rows are good, but its cursor would skip some.
 */
export async function takePage(copy, page, { from, isPolled }) {
  const { head, updateHead } = copy.list;
  const { cursor, position, total, more, serverTime: syncedAt } = page;
  const isNext = from <= head.position && position >= head.position;
  const recount = isNext && takeSetup(copy, page);
  const followsOn = from <= head.position;
  await Promise.all([copy.take(page), recount]);
  if (!followsOn) return false;
  if (isPolled) updateHead({ role: page.role });
  // A late push says nothing of the rows that have changed since, which a
  // download under way has yet to reach. Only its own last page ends it.
  if (isPolled && !more && !head.isComplete)
    updateHead({ isComplete: true, syncedAt });
  if (position < head.position) return true;
  updateHead({ cursor, position, total });
  if (!more && head.isComplete) updateHead({ syncedAt });
  return true;
}

/** Keeps an open door's list up to date, by polls and by the socket's pushes. */
export function startDownload(
  ports,
  {
    eventId,
    connection,
    marks,
    serverClock,
    current,
    isRemoved,
    onAdmitted,
    onChange,
  },
) {
  const { network, clock, log } = ports;
  let isPushed = false;
  let pushMark = null;
  let mustWatchAgain = true;
  let unwatch;

  const fetchPage = cursor =>
    connection.call(
      sent => network.codes(eventId, { cursor, marks: sent }),
      page => page,
      { checksMarks: true },
    );

  /** Gives whether the list is now level with the server. */
  async function catchUp(copy, isWanted) {
    let from = copy.list.head.position;
    let page = await fetchPage(copy.list.head.cursor);
    let shownAt = -Infinity;
    onAdmitted();
    while (page && isWanted()) {
      // The next page's request leaves first, to download while this is taken in.
      const next = page.more && fetchPage(page.cursor);
      Promise.resolve(next).catch(() => {});
      if (next) await nextTurn(clock);
      const followsOn = await takePage(copy, page, { from, isPolled: true });
      // Drawing the progress at every page would slow a long download.
      if (!next || Math.abs(clock.now() - shownAt) > PROGRESS_MS) {
        shownAt = clock.now();
        onChange();
      }
      const saved = copy.save();
      if (!followsOn) return false;
      if (!next) await saved;
      from = page.position;
      page = await next;
    }
    return isWanted();
  }

  const polls = createRepeater(ports, async () => {
    const copy = current();
    mustWatchAgain ||= isRemoved();
    // Cards and counts also change with the hour, network or not.
    const isLevel = await catchUp(copy, () => copy === current()).finally(
      onChange,
    );
    // eslint-disable-next-line no-use-before-define -- each calls the other
    if (mustWatchAgain && !polls.isStopped()) watch();
    if (!isLevel || marks.areMany()) return 0;
    return isPushed ? POLL_WHILE_PUSHED_MS : POLL_MS;
  });

  async function takePush(push) {
    serverClock.observe(push.serverTime);
    connection.noteReach(true);
    marks.take(push.mark, [pushMark]);
    pushMark = push.mark;
    const followsOn = await takePage(current(), push, { from: push.from });
    onChange();
    if (!followsOn || push.more) polls.run();
  }

  function hear(message) {
    if (message.type === 'door.changes') {
      if (!isRemoved()) takePush(message).catch(logIfBug(log));
      return;
    }
    isPushed = message.type === 'door.watching';
    mustWatchAgain = message.type === 'door.stale';
    pushMark = null;
    polls.run();
  }

  function watch() {
    mustWatchAgain = false;
    unwatch?.();
    unwatch = network.watch(eventId, hear);
  }

  watch();
  polls.run();
  return {
    ...polls,
    stop() {
      unwatch();
      polls.stop();
    },
  };
}
