import { setImmediate as nextTurn } from 'node:timers/promises';
import { scopeOf } from '../../../rules/door/fold.js';
import { rowTag, verdictAt } from '../../../rules/door/verdict.js';
import { may } from '../../../rules/roles.js';
import { pluck } from '../../platform/database/rows.js';
import { notStaff, rolesAt } from '../staff/roles.js';
import { knownMarks, markOf, readHead } from '../tickets/marks.js';
import { cursorGone } from './cursors.js';
import { sceneOf } from './records.js';
import { wireRow } from './rows.js';
import { completeRecords, recordsOfScans, sizeOf } from './scannedRecords.js';
import { loadSetup } from './setup.js';

const lacksRow = ({ has }, record) =>
  record.ticket && has !== rowTag(record.ticket.version, sizeOf(record));

/** Gives an answer or an Error for each lookup. */
async function lookUpAll(db, eventId, lookups) {
  const setup = await loadSetup(db, eventId);
  const roles = await rolesAt(db, setup.event, pluck(lookups, 'userId'));
  const known = await knownMarks(db, eventId, pluck(lookups, 'marks').flat());
  const isStaff = ({ userId }) => may(roles.get(userId), 'workDoor');
  const scans = lookups.filter(isStaff).map(({ codeHash, stationId, has }) => ({
    codeHash,
    has,
    scope: has ? scopeOf(eventId, { kind: 'checkin', stationId }) : null,
  }));
  const records = await recordsOfScans(db, eventId, scans);
  const recordOf = ({ codeHash }) => records.get(codeHash);
  const behind = scans.filter(scan => lacksRow(scan, recordOf(scan)));
  await completeRecords(db, behind.map(recordOf));
  const mark = markOf(await readHead(db, eventId));
  const at = new Date().toISOString();
  return lookups.map(lookup => {
    const { codeHash, stationId, marks, form } = lookup;
    if (!isStaff(lookup)) return notStaff();
    if (!marks.every(each => known.has(each))) return cursorGone();
    const record = recordOf(lookup);
    const scene = sceneOf(setup.rules, record);
    return {
      verdict: verdictAt(scene, codeHash, { stationId, at }),
      ticket: lacksRow(lookup, record)
        ? wireRow(record, setup, form)
        : undefined,
      mark,
      serverTime: at,
    };
  });
}

/**
 * Gives `lookUp(eventId, { userId, codeHash, stationId, has, marks, form })`.
 * Every scan makes one, so those that arrive together share their queries.
 */
export function createLookups(db) {
  const gathering = new Map();

  async function answerSoon(eventId, lookups) {
    await nextTurn();
    gathering.delete(eventId);
    return lookUpAll(db, eventId, lookups);
  }

  return async (eventId, lookup) => {
    if (!gathering.has(eventId)) {
      const lookups = [];
      gathering.set(eventId, {
        lookups,
        answers: answerSoon(eventId, lookups),
      });
    }
    const { lookups, answers } = gathering.get(eventId);
    const place = lookups.push(lookup) - 1;
    const answer = (await answers)[place];
    if (answer instanceof Error) throw answer;
    return answer;
  };
}
