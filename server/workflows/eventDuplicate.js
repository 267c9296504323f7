import { v7 as newId } from 'uuid';
import { newEventSchema } from '../../rules/events.js';
import {
  fromWallTime,
  shiftWall,
  toWallTime,
  wallAsUtc,
} from '../../rules/wallTime.js';
import { createEvent } from '../features/events/create.js';
import { readEvent } from '../features/events/store.js';
import { copyStaff } from '../features/staff/copy.js';
import { fieldConflict } from '../platform/errors.js';
import { scansFirst } from '../platform/giveWay.js';
import { readLongInput } from '../platform/input.js';

const HOUR_MS = 3_600_000;

/** Moves times as the venue's clocks show them, so a 9:00 talk stays at 9:00. */
function timeShifter({ startAt, timezone }, newStart) {
  const wallOf = time => toWallTime(time, timezone);
  const ms = wallAsUtc(wallOf(newStart)) - wallAsUtc(wallOf(startAt));
  const moved = (time, by) =>
    fromWallTime(shiftWall(wallOf(time), by), timezone);
  // A time that the clocks skip goes on by the hour that they skip.
  return time => time && (moved(time, ms) ?? moved(time, ms + HOUR_MS));
}

/** A body for `POST /events`, and each old id's new one. */
async function copyOf(event, { id, startAt }) {
  const newIds = new Map([[event.id, id]]);
  const renew = old => {
    if (old && !newIds.has(old)) newIds.set(old, newId());
    return old && newIds.get(old);
  };
  const shift = timeShifter(event, startAt);
  const copyRow = row => ({ ...row, id: renew(row.id) });
  async function copyRows(rows, changes) {
    const copies = [];
    for (const row of rows) {
      // Moving a time is slow, and an event may have over a thousand.
      await scansFirst();
      copies.push({ ...copyRow(row), ...changes(row) });
    }
    return copies;
  }
  const body = {
    ...event,
    id,
    status: 'draft',
    featured: false,
    featuredRequested: false,
    capacity: event.hasOwnCapacity ? event.capacity : null,
    startAt,
    endAt: shift(event.endAt),
    questions: event.questions.map(copyRow),
    levels: await copyRows(event.levels, level => ({
      promoItemIds: level.promoItemIds.map(renew),
      salesStartAt: shift(level.salesStartAt),
      salesEndAt: shift(level.salesEndAt),
    })),
    promoItems: await copyRows(event.promoItems, item => ({
      variants: item.variants.map(copyRow),
      questionId: renew(item.questionId),
    })),
    stations: await copyRows(event.stations, station => ({
      levelIds: station.levelIds?.map(renew),
      promoItemIds: station.promoItemIds?.map(renew),
      opensAt: shift(station.opensAt),
      closesAt: shift(station.closesAt),
    })),
    schedule: await copyRows(event.schedule, session => ({
      startsAt: shift(session.startsAt),
      endsAt: shift(session.endsAt),
    })),
  };
  return { body, newIds };
}

/** Makes `user` a draft with an event's set-up and staff, and none of its guests. */
export async function duplicateEvent(services, user, eventId, given) {
  const { id = newId(), startAt } = given;
  if (id === eventId) throw fieldConflict({ id: { problem: 'id_taken' } });
  const event = await readEvent(services.db, eventId);
  const { body, newIds } = await copyOf(event, { id, startAt });
  // The schema drops what a new event does not take, such as secrets and sales.
  const value = await readLongInput(newEventSchema, body);
  return createEvent(services, user, value, (trx, copy) =>
    copyStaff(trx, { from: eventId, to: copy, newIds }),
  );
}
