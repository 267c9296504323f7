import { openDoors } from '../../app/door/doors.js';
import { failure } from '../../app/door/failures.js';
import { openSqliteStore } from '../../app/door/stores/sqliteStore.js';
import { openDatabaseAsync } from '../../app/testing/expoSqlite.cjs';
import { until } from '../../server/testing/until.js';
import { NODE_PORTS } from './enginePorts.js';

/**
 * The native app's door engine on a SQLite file, once it has its list. It is
 * offline while `phone.api`, an `apiClient`, is null.
 */
export async function openNativeDoor({ file, user, eventId, api = null }) {
  const db = await openDatabaseAsync(file);
  const phone = { api };
  async function call(verb, route, sent) {
    if (!phone.api) throw failure('no_network');
    const { status, body } = await phone.api[verb](route, sent).catch(cause => {
      throw failure('no_network', cause);
    });
    if (status < 300) return body;
    throw Object.assign(new Error(body.message), { status, word: body.error });
  }
  function get(route, { cursor, marks }) {
    const query = Object.entries({
      cursor,
      marks: marks.join(','),
      form: 'slim',
    });
    const given = new URLSearchParams(query.filter(([, value]) => value));
    return call('get', `/events/${eventId}/${route}?${given}`);
  }
  const doors = await openDoors({
    ...NODE_PORTS,
    user,
    store: openSqliteStore(async () => db),
    network: {
      codes: (id, query) => get('codes', query),
      lookup: (id, codeHash, marks) => get(`codes/${codeHash}`, { marks }),
      send: body => call('post', '/checkins', { ...body, form: 'slim' }),
      report: (id, deviceId, body) =>
        call('put', `/events/${id}/devices/${deviceId}`, body),
      watch: () => () => {},
    },
  });
  const { door } = doors.open(eventId);
  const close = () => doors.close();
  await until('the door has its list', () => door.status().listComplete).catch(
    error => {
      close();
      throw error;
    },
  );
  return Object.assign(phone, { door, db, close });
}
