import { PROTOCOL } from '../../../rules/door/actions.js';
import { createRepeater } from '../repeater.js';

const REPORT_MS = 30_000;
const MIN_GAP_MS = 2000;

/**
 * Tells the organizer's overview how an open door stands. `read` gives
 * `{ listComplete, waiting, stationId }`, or null when there is nothing to tell.
 */
export function createReports(ports, { eventId, read }) {
  const { network, clock, deviceId } = ports;
  let last = {};
  return createRepeater(ports, async () => {
    const report = read();
    if (!report) return undefined;
    const text = JSON.stringify(report);
    const gap = text === last.text ? REPORT_MS : MIN_GAP_MS;
    const age = Math.abs(clock.now() - last.at);
    if (report.listComplete === last.listComplete && age < gap)
      return gap - age;
    await network.report(eventId, deviceId, { ...report, protocol: PROTOCOL });
    last = { ...report, text, at: clock.now() };
    return 0;
  });
}
