import { clashesIn } from '../../../rules/eventClashes';
import {
  EVENT_DEFAULTS,
  newEventSchema,
  zoneSchema,
} from '../../../rules/events';
import { check } from '../../../rules/fields';
import { fromWallTime, isWallTime, toWallTime } from '../wallTime';

const partsOf = (typed, separator) =>
  typed
    .split(separator)
    .map(part => part.trim())
    .filter(Boolean);

const readTags = typed => partsOf(typed.toLowerCase(), /[,;，、]|(?:^|\s)#/);

// As a number, "1.000" would be one place rather than a thousand.
const readCount = typed =>
  /^\d{1,3}([.,\s]\d{3})+$/.test(typed.trim())
    ? typed.replace(/\D/g, '')
    : typed.trim();

/** Reads wall times in `zone`, and notes in `fields` those that name none. */
const timeReader = (zone, fields) => (path, wall, storedTime) => {
  if (!isWallTime(wall)) {
    fields[path] = { problem: wall ? 'invalid' : 'required' };
    return undefined;
  }
  // An untouched time keeps its seconds, and its side of a clock change.
  if (storedTime && toWallTime(storedTime, zone) === wall) return storedTime;
  const time = fromWallTime(wall, zone);
  if (!time) fields[path] = { problem: 'skipped_time' };
  return time;
};

function castValues(values, stored, readTime) {
  const storedItems = new Map(stored?.schedule.map(item => [item.id, item]));
  return {
    ...values,
    startAt: readTime('startAt', values.startAt, stored?.startAt),
    endAt: readTime('endAt', values.endAt, stored?.endAt),
    capacity: readCount(values.capacity) || null,
    maxPerOrder: readCount(values.maxPerOrder) || EVENT_DEFAULTS.maxPerOrder,
    tags: readTags(values.tags),
    levels: values.levels.map(level => ({
      ...level,
      quantity: readCount(level.quantity),
      promoItemIds: values.promoItems
        .filter(item => item.levelIds.includes(level.id))
        .map(item => item.id),
    })),
    promoItems: values.promoItems.map(item => ({
      ...item,
      perTicket: readCount(item.perTicket),
    })),
    schedule: values.schedule.map((item, at) => {
      const read = key =>
        readTime(
          `schedule[${at}].${key}`,
          item[key],
          storedItems.get(item.id)?.[key],
        );
      return {
        ...item,
        room: item.room.trim() || null,
        startsAt: read('startsAt'),
        endsAt: read('endsAt'),
      };
    }),
    questions: values.questions.map(question => ({
      ...question,
      options: partsOf(question.options, '\n'),
    })),
  };
}

function readInZone(values, stored) {
  const zone = check(zoneSchema, values);
  const timeFields = {};
  const readTime = timeReader(zone.value?.timezone ?? 'UTC', timeFields);
  const event = castValues(values, stored, readTime);
  const checked = check(newEventSchema, event);
  const fields = {
    ...clashesIn({ stations: [], ...event }, stored),
    ...checked.fields,
    ...zone.fields,
    ...timeFields,
  };
  if (values.status === 'published' && values.levels.length === 0) {
    fields.levels = { problem: 'too_few', limit: 1 };
  }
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
