// What the editor's fields hold: text as it is typed, and wall times.
import { EVENT_DEFAULTS, sumOf, zoneSchema } from '../../../rules/events';
import { check } from '../../../rules/fields';
import { toWallTime } from '../wallTime';

const pick = (source, keys) =>
  Object.fromEntries(keys.map(key => [key, source[key]]));

const AS_STORED = [
  ...['title', 'description', 'coverUrl', 'paymentInstructions'],
  ...['venueName', 'address', 'city', 'lat', 'lng', 'timezone'],
  ...['transferAllowed', 'featuredRequested'],
];

export function valuesOf(event) {
  const { levels, capacity, timezone } = event;
  const unknownZone = check(zoneSchema, event).fields ? timezone : null;
  const wall = time =>
    time ? toWallTime(time, unknownZone ? 'UTC' : timezone) : '';
  return {
    ...pick(event, AS_STORED),
    // False while the pin or the zone has yet to follow a change of place.
    isPlaced: true,
    // An old phone lacks new zones. While this one stays, times are in UTC.
    unknownZone,
    startAt: wall(event.startAt),
    endAt: wall(event.endAt),
    capacity: capacity === sumOf(levels, 'quantity') ? '' : String(capacity),
    maxPerOrder: String(event.maxPerOrder),
    tags: event.tags.join(', '),
    levels: levels.map(level => ({
      ...pick(level, ['id', 'name', 'priceText', 'free', 'sold']),
      quantity: String(level.quantity),
    })),
    promoItems: event.promoItems.map(({ id, name, perTicket }) => ({
      id,
      name,
      perTicket: String(perTicket),
      levelIds: levels
        .filter(level => level.promoItemIds.includes(id))
        .map(level => level.id),
    })),
    schedule: event.schedule.map(item => ({
      ...pick(item, ['id', 'title']),
      room: item.room ?? '',
      startsAt: wall(item.startsAt),
      endsAt: wall(item.endsAt),
    })),
    questions: event.questions.map(question => ({
      ...pick(question, ['id', 'label', 'required', 'showAtDoor']),
      options: question.options.join('\n'),
    })),
  };
}

/** For each list, a new row's fields, given the form's values. */
const BLANK_ROWS = {
  levels: () => ({ name: '', quantity: '', priceText: '', free: false }),
  promoItems: ({ levels }) => ({
    name: '',
    perTicket: '1',
    levelIds: levels.map(level => level.id),
  }),
  schedule: ({ schedule, startAt }) => ({
    title: '',
    room: '',
    startsAt: schedule.at(-1)?.endsAt ?? startAt,
    endsAt: '',
  }),
  questions: () => ({
    label: '',
    options: '',
    required: false,
    showAtDoor: false,
  }),
};

export const blankRow = (list, id, values) => ({
  ...BLANK_ROWS[list](values),
  id,
  isNew: true,
});

export const blankValues = ({ timezone, levelId, levelName }) => ({
  ...valuesOf({
    ...EVENT_DEFAULTS,
    capacity: 0,
    lat: null,
    lng: null,
    timezone,
  }),
  levels: [{ ...blankRow('levels', levelId), name: levelName }],
});
