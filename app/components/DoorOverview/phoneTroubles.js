const SILENT_AFTER_MS = 3 * 60_000;

export const isSilent = ({ lastContactAt }, now) =>
  Date.parse(now) - Date.parse(lastContactAt) > SILENT_AFTER_MS;

/** False for an event with one entrance, which a ticket enters once. */
export const usesStations = stations =>
  stations.length > 1 || stations[0].entry !== 'once';

/** The phones that may know less than the server, or more. */
export function phonesBehind({
  devices,
  event,
  checkedIn,
  serverTime,
  stations,
}) {
  // Before the first guest and after the end, a phone is rightly put away.
  const isRunning = checkedIn > 0 && serverTime < event.endAt;
  return devices.filter(
    device =>
      device.role !== 'removed' &&
      (device.waiting > 0 ||
        !device.listComplete ||
        (device.outdated && usesStations(stations)) ||
        (isRunning && isSilent(device, serverTime))),
  );
}
