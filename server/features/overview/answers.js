// The overview's answers, as the API's description gives them.
import { number, object } from '../../../rules/fields.js';
import {
  all,
  counts,
  flag,
  listOf,
  optionalText,
  optionalTexts,
  texts,
} from '../../platform/answerFields.js';
import { event, reason } from '../door/answers.js';

const arrivals = object({
  ...counts('minutes outside'),
  bars: listOf({ ...texts('at'), ...counts('count') }),
});
const stock = {
  ...texts('id name'),
  ...counts('given owed'),
  left: number().nullable(),
};

export const summary = object({
  event,
  ...texts('role serverTime'),
  ...counts('tickets checkedIn flagged walkUps'),
  arrivals,
  levels: listOf({ ...texts('id name'), ...counts('tickets checkedIn left') }),
  stations: listOf({
    ...texts('id name entry'),
    ...counts('entered today inside given'),
    capacity: number().nullable(),
    arrivals,
  }),
  days: listOf({ ...texts('date'), ...counts('expected arrived noShows') }),
  promoItems: listOf({
    ...stock,
    variants: listOf(stock),
    questions: listOf({
      ...texts('id label'),
      answers: listOf({
        answer: optionalText(),
        isOther: flag(),
        ...counts('given owed'),
      }),
    }),
  }),
  takings: listOf({
    ...texts('byUserId byName'),
    ...counts('tickets'),
    levels: listOf({ ...texts('id name priceText'), ...counts('tickets') }),
  }),
  devices: listOf({
    ...texts('deviceId userId byName role lastContactAt'),
    ...all(flag(), 'listComplete outdated'),
    ...counts('waiting'),
    stationId: optionalText(),
  }),
  removedStaff: listOf({ ...texts('byUserId byName'), ...counts('actions') }),
});

export const flags = object({
  flags: listOf({
    ...texts('id kind at deviceId stationId'),
    reason: reason.required(),
    ...all(flag(), 'handled isFormerHolder'),
    count: number().nullable(),
    ...optionalTexts('ticketId holderName holderEmail levelName'),
    ...optionalTexts('itemName variantName stationName byName'),
    ...optionalTexts('checkedInAt checkedInByName'),
  }),
  cursor: optionalText(),
});

export const mark = object({ ...texts('id'), handled: flag() });
