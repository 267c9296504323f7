// The words on a card's coloured top. `words` is what useDoorWords gives.
import { isGood, itemsOwed, standing } from '../../utils/visit/card';

const opensLater = ({ opensAt }, words) => opensAt && !words.isPast(opensAt);

export function titleOf({ headline, visit: { card } }, words) {
  const { t } = words;
  const [handout] = standing(card, 'handout');
  const owed = itemsOwed(card);
  if (headline === 'give_now' && handout) {
    return t('headlines.give_now', { what: words.what(handout) });
  }
  if (headline === 'give_now') return t('headlines.handed_out');
  if (headline === 'closed' && opensLater(card.hours, words)) {
    return t('headlines.not_open');
  }
  if (headline !== 'owed') return t(`headlines.${headline}`);
  return owed.length > 2
    ? t('headlines.owed', {
        count: owed.reduce((sum, item) => sum + item.owed, 0),
      })
    : words.owed(owed);
}

function whereToGo({ rightStations }, words) {
  const stations = rightStations.map(words.station).join(', ');
  return stations && words.t('details.sendTo', { stations });
}

function hoursOf({ hours }, words) {
  return opensLater(hours, words)
    ? words.t('details.opens', { time: words.clock(hours.opensAt) })
    : words.t('details.closedAt', { time: words.clock(hours.closesAt) });
}

const whenAndWho = ({ at, ...by }, words) => [words.when(at), words.who(by)];

function linesOf({ headline, visit, isEventCancelled, syncedAt }, words) {
  const { t } = words;
  const { card, refusal } = visit;
  switch (headline) {
    case 'refused':
    case 'not_saved':
      if (refusal.partly) return [t('details.partly')];
      return [
        [refusal.subject, words.why(refusal.reason)].filter(Boolean).join(': '),
      ];
    case 'checked_in':
      return whenAndWho(card.checkin, words);
    case 'all_given':
    case 'given_today': {
      const [last] = standing(card, 'handout').filter(({ action }) =>
        card.items.some(item => item.id === action.promoItemId),
      );
      return last ? whenAndWho({ ...last.action, here: last.here }, words) : [];
    }
    case 'wrong_station':
      return [whereToGo(card, words) || t('details.noStation')];
    case 'closed':
      return [hoursOf(card, words), whereToGo(card, words)];
    case 'leaving':
      return [!card.inside && t('details.notInside')];
    case 'cancelled':
      return [
        t(isEventCancelled ? 'details.eventCancelled' : 'details.cancelled'),
      ];
    case 'not_listed':
      return [t('details.not_listed', { ago: words.ago(syncedAt) })];
    default:
      return [t(`details.${headline}`, { defaultValue: '' })];
  }
}

export function detailOf(props, words) {
  const { card } = props.visit;
  const isOutside = props.job === 'items' && isGood(card) && !card.hasEntered;
  return [...linesOf(props, words), isOutside && words.t('details.notEntered')]
    .filter(Boolean)
    .join('\n');
}
