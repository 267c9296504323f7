// What the editor's fields hold: text as it is typed, and wall times.
import { nameKey } from '../../../rules/eventClashes';
import { EVENT_DEFAULTS, zoneSchema } from '../../../rules/events';
import { check } from '../../../rules/fields';
import { stationsOf } from '../../../rules/stations';
import { toWallTime } from '../../../rules/wallTime';
import { NEW_QUESTION } from './sizes';
import { countText, sizesText } from './typed';

const pick = (source, keys) =>
  Object.fromEntries(keys.map(key => [key, source[key]]));

const AS_STORED = [
  ...['id', 'title', 'description', 'coverUrl', 'paymentInstructions'],
  ...['venueName', 'address', 'city', 'lat', 'lng', 'timezone'],
  ...['transferAllowed', 'featuredRequested', 'unlisted'],
  ...['dayStartsAt', 'staffTakePayment'],
];

const itemValues = ({ id, name, variants, ...item }, levels) => ({
  id,
  name,
  perTicket: countText(item.perTicket),
  perDay: countText(item.perDay),
  stock: countText(item.stock),
  sizes: sizesText(variants.map(variant => variant.name)),
  sizeStocks: Object.fromEntries(
    variants.map(variant => [nameKey(variant.name), countText(variant.stock)]),
  ),
  questionId: variants.length > 0 ? item.questionId : NEW_QUESTION,
  levelIds: levels
    .filter(level => level.promoItemIds.includes(id))
    .map(level => level.id),
});

/** An old phone lacks new zones. It shows such an event's times in UTC. */
export const zoneToShow = event =>
  check(zoneSchema, event).fields ? 'UTC' : event.timezone;

export function valuesOf(event) {
  const { levels, timezone } = event;
  const zone = zoneToShow(event);
  const wall = time => (time ? toWallTime(time, zone) : '');
  return {
    ...pick(event, AS_STORED),
    // False while the pin or the zone has yet to follow a change of place.
    isPlaced: true,
    // While the event stays in this zone, times are in UTC.
    unknownZone: zone === timezone ? null : timezone,
    startAt: wall(event.startAt),
    endAt: wall(event.endAt),
    capacity: event.hasOwnCapacity ? countText(event.capacity) : '',
    maxPerOrder: countText(event.maxPerOrder),
    maxPerAccount: countText(event.maxPerAccount),
    tags: event.tags.join(', '),
    levels: levels.map(level => ({
      ...pick(level, ['id', 'name', 'priceText', 'free', 'sold']),
      ...pick(level, ['atDoor', 'hidden']),
      quantity: countText(level.quantity),
      salesStartAt: wall(level.salesStartAt),
      salesEndAt: wall(level.salesEndAt),
    })),
    promoItems: event.promoItems.map(item => itemValues(item, levels)),
    stations: stationsOf(event).map(station => ({
      ...pick(station, ['id', 'name', 'entry', 'levelIds', 'promoItemIds']),
      isMain: station.id === event.id,
      opensAt: wall(station.opensAt),
      closesAt: wall(station.closesAt),
      capacity: countText(station.capacity),
    })),
    schedule: event.schedule.map(item => ({
      ...pick(item, ['id', 'title']),
      room: item.room ?? '',
      startsAt: wall(item.startsAt),
      endsAt: wall(item.endsAt),
    })),
    questions: event.questions.map(question => ({
      ...pick(question, ['id', 'label', 'kind', 'required']),
      ...pick(question, ['showAtDoor', 'staffOnly']),
      options: question.options.join('\n'),
    })),
  };
}

/** For each list, a new row's fields, given the form's values. */
const BLANK_ROWS = {
  levels: () => ({
    name: '',
    quantity: '',
    priceText: '',
    free: false,
    atDoor: false,
    hidden: false,
    salesStartAt: '',
    salesEndAt: '',
  }),
  promoItems: ({ levels }) => ({
    ...itemValues({ name: '', perTicket: 1, variants: [] }, []),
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
    kind: 'text',
    options: '',
    required: false,
    showAtDoor: false,
    staffOnly: false,
  }),
};

export const blankRow = (list, id, values) => ({
  ...BLANK_ROWS[list](values),
  id,
  isNew: true,
});

export const blankValues = ({ id, timezone, levelId, levelName }) => ({
  ...valuesOf({ ...EVENT_DEFAULTS, id, lat: null, lng: null, timezone }),
  levels: [{ ...blankRow('levels', levelId), name: levelName }],
});
