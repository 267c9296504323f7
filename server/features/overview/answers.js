// The overview's answers, as the API's description gives them.
import { boolean, number, object, string } from '../../../rules/fields.js';
import { all, event, listOf, numbers, reason, texts } from '../door/answers.js';

const arrivals = object({
  ...numbers('minutes outside'),
  bars: listOf({ ...texts('at'), ...numbers('count') }),
});
const stock = {
  ...texts('id name'),
  ...numbers('given owed'),
  left: number().nullable(),
};

export const summary = object({
  event,
  ...texts('role serverTime'),
  ...numbers('tickets checkedIn flagged walkUps'),
  arrivals,
  levels: listOf({ ...texts('id name'), ...numbers('tickets checkedIn left') }),
  stations: listOf({
    ...texts('id name entry'),
    ...numbers('entered today inside given'),
    capacity: number().nullable(),
    arrivals,
  }),
  days: listOf({ ...texts('date'), ...numbers('expected arrived noShows') }),
  promoItems: listOf({
    ...stock,
    variants: listOf(stock),
    questions: listOf({
      ...texts('id label'),
      answers: listOf({
        answer: string().nullable(),
        isOther: boolean().required(),
        ...numbers('given owed'),
      }),
    }),
  }),
  takings: listOf({
    ...texts('byUserId byName'),
    ...numbers('tickets'),
    levels: listOf({ ...texts('id name priceText'), ...numbers('tickets') }),
  }),
  devices: listOf({
    ...texts('deviceId userId byName role lastContactAt'),
    ...all(boolean().required(), 'listComplete outdated'),
    ...numbers('waiting'),
    stationId: string().nullable(),
  }),
  removedStaff: listOf({ ...texts('byUserId byName'), ...numbers('actions') }),
});

export const flags = object({
  flags: listOf({
    ...texts('id kind at deviceId stationId'),
    reason: reason.required(),
    ...all(boolean().required(), 'handled isFormerHolder'),
    count: number().nullable(),
    ...all(string().nullable(), 'ticketId holderName holderEmail levelName'),
    ...all(string().nullable(), 'itemName variantName stationName byName'),
    ...all(string().nullable(), 'checkedInAt checkedInByName'),
  }),
  cursor: string().nullable(),
});

export const mark = object({ ...texts('id'), handled: boolean().required() });
