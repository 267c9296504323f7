import { addDays } from 'date-fns/addDays';
import { nanoid } from 'nanoid';
import { v7 as newId } from 'uuid';
import { joinPath } from '../../../rules/staff.js';
import { isAnyOf } from '../../platform/database/dialect.js';
import { findRow } from '../../platform/database/rows.js';
import { Refusal, conflict, notFound } from '../../platform/errors.js';
import { findEvent } from '../events/queries.js';
import { checkAccess } from './access.js';
import { requireOpenEvent } from './invitations.js';
import { requireStation } from './members.js';

// One for each station and one for the event, twice over.
const MAX_JOIN_CODES = 102;

const view = ({ publicUrl }, { eventId, ...joinCode }) => ({
  ...joinCode,
  url: new URL(joinPath(joinCode.code), publicUrl).href,
});

export async function listJoinCodes({ config, db }, eventId) {
  const rows = await db
    .selectFrom('joinCodes')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('expiresAt', '>', new Date().toISOString())
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map(row => view(config, row));
}

export async function makeJoinCode(services, event, stationId = null) {
  const { config, db } = services;
  requireOpenEvent(event);
  requireStation(event, stationId);
  if ((await listJoinCodes(services, event.id)).length >= MAX_JOIN_CODES) {
    const message = `An event has ${MAX_JOIN_CODES} join codes at most. Withdraw one.`;
    throw conflict('too_many_join_codes', message);
  }
  const row = {
    id: newId(),
    eventId: event.id,
    code: nanoid(),
    stationId,
    expiresAt: addDays(new Date(), 1).toISOString(),
  };
  await db.insertInto('joinCodes').values(row).execute();
  return view(config, row);
}

/** Gives `{ joinCode, event }` for a code that can still be used. */
export async function findJoinCode(db, code) {
  const joinCode = await findRow(db, 'joinCodes', code, 'code');
  if (!joinCode || joinCode.expiresAt <= new Date().toISOString()) {
    const message = 'This QR has expired or was withdrawn. Ask for a new one.';
    throw new Refusal(404, 'join_code_gone', message);
  }
  const event = await findEvent(db, joinCode.eventId);
  requireOpenEvent(event);
  return { joinCode, event };
}

/** The requests that still wait go with their code, which clears a flood. */
const erase = (db, ids) =>
  db.transaction().execute(async trx => {
    await trx
      .deleteFrom('joinCodes')
      .where(isAnyOf(trx, 'id', ids))
      .execute();
    await trx
      .deleteFrom('staffRoles')
      .where('status', '=', 'waiting')
      .where(isAnyOf(trx, 'joinCodeId', ids))
      .execute();
  });

export async function withdrawJoinCode({ config, db }, user, id) {
  const joinCode = await findRow(db, 'joinCodes', id);
  if (!joinCode) throw notFound('join code');
  await checkAccess(db, joinCode.eventId, user, 'manage');
  await erase(db, [id]);
  return view(config, joinCode);
}

/** A day after they expire, so that the last to scan can still be accepted. */
export async function eraseExpiredJoinCodes(db) {
  const rows = await db
    .selectFrom('joinCodes')
    .select('id')
    .where('expiresAt', '<', addDays(new Date(), -1).toISOString())
    .limit(1000)
    .execute();
  if (rows.length > 0)
    await erase(
      db,
      rows.map(row => row.id),
    );
}
