import { createRepeater } from './repeater.js';

const POLL_MS = 3000;
// Pushes bring the changes; this poll notices a socket that died in silence.
const POLL_WHILE_PUSHED_MS = 15_000;
const REPORT_MS = 30_000;
const MIN_REPORT_GAP_MS = 2000;

/** Keeps an open door's list up to date, and tells the server how it fares. */
export function createFollower(ports, parts) {
  const { network, clock } = ports;
  const { eventId, link, marks, outbox, serverClock, shelf } = parts;
  let isPushed = false;
  let pushMark = null;
  let mustWatchAgain = false;
  let unwatch;
  let reported = {};

  const reports = createRepeater(ports, async () => {
    const body = {
      listComplete: shelf().list.head.isComplete,
      waiting: outbox.countWaiting(),
    };
    const age = Math.abs(clock.now() - reported.at);
    const isSame =
      body.listComplete === reported.listComplete &&
      body.waiting === reported.waiting;
    if (parts.isRemoved() || (isSame && age < REPORT_MS)) return undefined;
    if (
      body.listComplete === reported.listComplete &&
      age < MIN_REPORT_GAP_MS
    ) {
      return MIN_REPORT_GAP_MS - age;
    }
    await network.report(eventId, ports.deviceId, body);
    reported = { ...body, at: clock.now() };
    return undefined;
  });

  const polls = createRepeater(ports, async () => {
    const polled = shelf();
    const { cursor, position } = polled.list.head;
    mustWatchAgain ||= parts.isRemoved();
    const page = await link.call(
      sent => network.codes(eventId, { cursor, marks: sent }),
      answer =>
        polled
          .takePage(answer, position, { isPolled: true })
          .then(() => answer),
      { checksMarks: true },
    );
    parts.onAdmitted();
    // eslint-disable-next-line no-use-before-define -- each calls the other
    if (mustWatchAgain) watch();
    reports.nudge();
    // The next page downloads while this one is stored.
    const saved = polled.save();
    if (!page.more) await saved;
    if (page.more || marks.areMany() || polled !== shelf()) return 0;
    return isPushed ? POLL_WHILE_PUSHED_MS : POLL_MS;
  });

  async function takePush(push) {
    serverClock.observe(push.serverTime);
    link.noteReach(true);
    marks.take(push.mark, [pushMark]);
    pushMark = push.mark;
    const followsOn = await shelf().takePage(push, push.from);
    if (!followsOn || push.more) polls.run();
  }

  function hear(message) {
    if (message.type === 'door.changes') {
      if (!parts.isRemoved()) takePush(message);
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
    poll: polls.run,
    noteDelivery() {
      reports.nudge();
      if (marks.areMany()) polls.nudge();
    },
    stop() {
      unwatch();
      unwatch = null;
      mustWatchAgain = false;
      polls.stop();
      reports.stop();
    },
  };
}
