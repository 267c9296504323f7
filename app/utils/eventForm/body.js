import { getIn } from 'formik';
import { clashesIn } from '../../../rules/eventClashes';
import {
  EVENT_DEFAULTS,
  newEventSchema,
  zoneSchema,
} from '../../../rules/events';
import { check } from '../../../rules/fields';
import { fromWallTime, isWallTime, toWallTime } from '../../../rules/wallTime';
import { stepsOf } from './errors';
import { joinSizes, variantsOf } from './sizes';
import { isPlainDoor, stationName } from './stations';
import {
  partsOf,
  readClockTime,
  readCount,
  readOptionalCount,
  readTags,
} from './typed';

const OPTIONAL_TIMES = /(salesStartAt|salesEndAt|opensAt|closesAt)$/;

/** Reads the wall time at a path, and notes in `fields` those that name none. */
const timeReader = (values, stored, zone, fields) => path => {
  const wall = getIn(values, path);
  if (!wall && OPTIONAL_TIMES.test(path)) return null;
  if (!isWallTime(wall)) {
    fields[path] = { problem: wall ? 'invalid' : 'required' };
    return undefined;
  }
  // An untouched time keeps its seconds, and its side of a clock change.
  const [key, at, inRow] = stepsOf(path);
  const storedTime = inRow
    ? stored?.[key].find(row => row.id === values[key][at].id)?.[inRow]
    : stored?.[key];
  if (storedTime && toWallTime(storedTime, zone) === wall) return storedTime;
  const time = fromWallTime(wall, zone);
  if (!time) fields[path] = { problem: 'skipped_time' };
  return time;
};

// The form goes on naming a removed row, in case the server puts it back.
const among = (rows, ids) =>
  ids && ids.filter(id => rows.some(row => row.id === id));

function castStations({ stations, levels, promoItems }, readTime) {
  return (isPlainDoor(stations) ? [] : stations).map((station, at) => ({
    ...station,
    name: stationName(station),
    levelIds: among(levels, station.levelIds),
    promoItemIds: among(promoItems, station.promoItemIds),
    opensAt: readTime(`stations[${at}].opensAt`),
    closesAt: readTime(`stations[${at}].closesAt`),
    capacity: readOptionalCount(station.capacity),
  }));
}

function castValues(values, stored, readTime) {
  const items = values.promoItems.map(item => ({
    ...item,
    perTicket: readCount(item.perTicket),
    perDay: readOptionalCount(item.perDay),
    stock: readOptionalCount(item.stock),
    variants: variantsOf(item, stored),
  }));
  const questions = values.questions.map(question => ({
    ...question,
    required: question.required && !question.staffOnly,
    options: partsOf(question.options, '\n'),
  }));
  return {
    ...values,
    ...joinSizes(items, questions, stored),
    startAt: readTime('startAt'),
    endAt: readTime('endAt'),
    capacity: readOptionalCount(values.capacity),
    maxPerOrder: readCount(values.maxPerOrder) || EVENT_DEFAULTS.maxPerOrder,
    maxPerAccount: readOptionalCount(values.maxPerAccount),
    dayStartsAt:
      readClockTime(values.dayStartsAt.trim()) || EVENT_DEFAULTS.dayStartsAt,
    tags: readTags(values.tags),
    levels: values.levels.map((level, at) => ({
      ...level,
      quantity: readCount(level.quantity),
      salesStartAt: readTime(`levels[${at}].salesStartAt`),
      salesEndAt: readTime(`levels[${at}].salesEndAt`),
      promoItemIds: values.promoItems
        .filter(item => item.levelIds.includes(level.id))
        .map(item => item.id),
    })),
    stations: castStations(values, readTime),
    schedule: values.schedule.map((item, at) => ({
      ...item,
      room: item.room.trim() || null,
      startsAt: readTime(`schedule[${at}].startsAt`),
      endsAt: readTime(`schedule[${at}].endsAt`),
    })),
  };
}

/** What the server would take, and no organizer means. */
function slipsIn({ status, levels, stations, promoItems }) {
  const fields = {};
  const atLeastOne = { problem: 'too_few', limit: 1 };
  if (status === 'published' && levels.length === 0) fields.levels = atLeastOne;
  stations.forEach(({ levelIds }, at) => {
    if (levelIds?.length === 0) {
      fields[`stations[${at}].levelIds`] = { problem: 'none_chosen' };
    }
  });
  promoItems.forEach(({ perDay, perTicket }, at) => {
    if (perTicket && Number(perDay) > Number(perTicket)) {
      fields[`promoItems[${at}].perDay`] = { problem: 'above_total' };
    }
  });
  return fields;
}

function readInZone(values, stored) {
  const zone = check(zoneSchema, values);
  const timeFields = {};
  const readTime = timeReader(
    values,
    stored,
    zone.value?.timezone ?? 'UTC',
    timeFields,
  );
  const event = castValues(values, stored, readTime);
  const checked = check(newEventSchema, event);
  const fields = {
    ...slipsIn(event),
    ...clashesIn(event, stored),
    ...checked.fields,
    ...zone.fields,
    ...timeFields,
  };
  return Object.keys(fields).length > 0 ? { fields } : { body: checked.value };
}

export const isReadAsUtc = values => values.timezone === values.unknownZone;

/** Gives `{ body }` for the server, or all that is wrong as `{ fields }`. */
export function readValues(values, stored) {
  if (!isReadAsUtc(values)) return readInZone(values, stored);
  const read = readInZone({ ...values, timezone: 'UTC' }, stored);
  return read.body
    ? { body: { ...read.body, timezone: values.timezone } }
    : read;
}
