import { stationOf } from '../../../rules/door/setup.js';
import { parse } from '../stores/reading.js';

const NAMES = ['station', 'seenFlags', 'isRemoved'];

/** What a door remembers beside its list and its outbox. */
export function createSettings(
  { store },
  { keys, writes, serverClock, onChange },
) {
  const values = {};
  return {
    get: name => values[name],
    set(name, value) {
      values[name] = value;
      writes.defer(keys[name], value);
      writes.write();
      onChange();
    },
    async load() {
      const texts = await Promise.all(NAMES.map(name => store.get(keys[name])));
      NAMES.forEach((name, at) => {
        if (!(name in values)) values[name] = parse(texts[at]);
      });
    },
    /** Where and when staff scan. A station that is gone leaves the main one. */
    place(rules) {
      const { id, direction } = values.station ?? {};
      const station = stationOf(rules, id) ?? stationOf(rules);
      return {
        station,
        stationId: station.id,
        isPicked: station.id === id,
        direction:
          station.entry === 'in_out' && direction === 'out' ? 'out' : 'in',
        at: new Date(serverClock.now()).toISOString(),
      };
    },
  };
}
