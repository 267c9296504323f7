// How a ticket is put into words, on screen and on paper.
import i18next from '../locales';
import { formatDay, formatDayAndTime, formatTime } from './dates';
import { stationName } from './stationName';

const t = (key, values) => i18next.t(`tickets:${key}`, values);
const joined = (parts, separator) => parts.filter(Boolean).join(separator);

export const placeOf = ({ venueName, city }) => joined([venueName, city], ', ');

export const addressOf = ({ venueName, address, city }) =>
  joined([venueName, address, !address.includes(city) && city], ', ');

/** A price is text, so an order's total is left to the reader. */
export const timesPrice = (quantity, priceText) =>
  priceText && quantity > 1 ? `${quantity} × ${priceText}` : priceText;

export const priceOfOrder = ({ standingQuantity, priceText, transferred }) =>
  timesPrice(transferred ? 1 : standingQuantity, priceText);

export const paymentLine = (status, price) =>
  joined([t(`payment.${status}`), status !== 'waived' && price], ' · ');

function hoursOf({ opensAt, closesAt }, timezone) {
  if (opensAt && closesAt) {
    const isOneDay =
      formatDay(opensAt, timezone) === formatDay(closesAt, timezone);
    const end = (isOneDay ? formatTime : formatDayAndTime)(closesAt, timezone);
    return `${formatDayAndTime(opensAt, timezone)} – ${end}`;
  }
  const [key, time] = opensAt ? ['from', opensAt] : ['until', closesAt];
  return (
    time && t(`stations.${key}`, { time: formatDayAndTime(time, timezone) })
  );
}

/** How often and when a ticket is valid at a station. */
export const stationTerms = (station, { timezone }) =>
  joined([t(`stations.${station.entry}`), hoursOf(station, timezone)], '\n');

export const itemName = ({ name, variantName }) =>
  joined([name, variantName], ' · ');

/** What is left of an item, and where it is given. */
export function itemTerms({ id, left, limit, perDay }, stations) {
  if (left === 0) return t('items.collected');
  const desks = stations.filter(({ itemIds }) => itemIds.includes(id));
  return joined(
    [
      limit > 1 ? t('items.leftOf', { left, limit }) : t('items.left'),
      perDay && t('items.perDay', { perDay }),
      desks.map(stationName).join(', '),
    ],
    ' · ',
  );
}

const plainName = name =>
  name
    .normalize('NFD')
    .replace(/[\s\u0300-\u036f]/g, '')
    .toLowerCase();

/** One of these tickets in this name, whatever its case, accents and spaces. */
export const heldInName = (tickets, name) =>
  tickets.find(({ holderName }) => plainName(holderName) === plainName(name));
