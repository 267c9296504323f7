// What screens read. Nothing here changes anything.
import { isByFormerHolder, sceneFault } from '../../../rules/door/arrival.js';
import { presenceAt, statusOf } from '../../../rules/door/fold.js';
import { stationOf } from '../../../rules/door/setup.js';
import {
  checklist,
  stationsFor,
  verdictAt,
} from '../../../rules/door/verdict.js';

/**
 * A code as this phone's station sees it. Search hits and companions are
 * summaries, which end at `items`.
 * @typedef {object} Card
 * @property {string} ref the code's hash, which commands take
 * @property {?object} ticket its Row, with the outbox counted in
 * @property {string} verdict the server's words, or `unchecked` while the list
 *   is incomplete
 * @property {object[]} items this station's checklist, with stock and sizes
 * @property {?object} checkin the entry here that makes the card amber
 * @property {?object} formerCodeUse an entry on a code that this one replaced
 * @property {?{count: number, price: string}} due its unpaid order's standing
 *   tickets, once the list has all of the order
 * @property {object[]} rightStations where to send someone who is turned away
 * @property {boolean} busy a command on it has no answer yet
 * @property {object[]} history its actions, newest first
 */

const MAX_RECENT = 100;
const STRAYS = ['other_event', 'unknown'];

const newestFirst = (a, b) => (a.action.at < b.action.at ? 1 : -1);

export function createCards(
  { deviceId },
  { current, placeNow, counts, status, outbox, lookups, settings, isBusy },
) {
  const sceneOf = (...given) => current().overlay.sceneOf(...given);
  const isHere = action =>
    Boolean(outbox.get(action.id)) || action.deviceId === deviceId;
  const whoAndWhen = action =>
    action && { at: action.at, byName: action.byName, here: isHere(action) };

  function entryOf(
    action,
    { rules, ticket, state } = sceneOf(action.codeHash),
  ) {
    const kept = outbox.get(action.id);
    const isListed = ticket?.actions.some(({ id }) => id === action.id);
    const isFormerHolder = Boolean(ticket) && isByFormerHolder(ticket, action);
    const item = rules.itemsById.get(action.promoItemId);
    const flag = state.flags.get(action.id) ?? null;
    const hasStation = rules.stations.length > 1 && action.kind !== 'undo';
    const { code, email, answers, name = null, ...shown } = action;
    return {
      action: shown,
      ref: action.codeHash,
      holderName: isFormerHolder ? null : (ticket?.holderName ?? name),
      isFormerHolder,
      itemName: item?.name ?? null,
      variantName:
        item?.variants?.find(({ id }) => id === action.variantId)?.name ?? null,
      stationName: hasStation
        ? (stationOf(rules, action.stationId)?.name ?? null)
        : null,
      here: isHere(action),
      pending: Boolean(kept) && !isListed && !outbox.isStored(kept),
      undone: state.undone.has(action.id),
      flag,
      isNewFlag:
        Boolean(flag) && !settings.get('seenFlags')?.includes(action.id),
    };
  }

  function withStock({ variantId, ...item }) {
    const stock = counts().promoItems.find(({ id }) => id === item.id);
    const variants = stock.variants.map(({ id, name, left, owed }) => ({
      ...{ id, name, left },
      isOwedToOthers:
        id !== variantId && left !== null && owed > 0 && left <= owed,
    }));
    const variant = variants.find(({ id }) => id === variantId) ?? null;
    return { ...item, left: stock.left, variant, variants };
  }

  function summaryOf(scene, place) {
    const { rules, ticket, state, codeHash } = scene;
    const { searchKey, ...row } = ticket ?? {};
    const { paymentStatus, checkin } = state;
    return {
      ref: codeHash,
      ticket: ticket && {
        ...row,
        paymentStatus,
        status: statusOf(state),
        checkedInAt: checkin?.at ?? null,
      },
      verdict: verdictAt(scene, codeHash, place),
      inside: presenceAt(rules, state, place.stationId, place.at).isInside,
      unpaid: paymentStatus === 'pending',
      items: checklist(scene, place).map(withStock),
    };
  }
  const summaryOfRow = place => row =>
    summaryOf(sceneOf(row.codeHash, row), place);

  /** A code that the list lacks is red only once the phone knows that it is bad. */
  function unlisted(
    { rules, codeHash, state, actions },
    { station, stationId, direction },
  ) {
    const { head } = current().list;
    const { verdict, isSilent, isFoyerCode } = lookups.of(codeHash);
    const isStray = STRAYS.includes(verdict);
    const notATicket =
      !isFoyerCode && !head.hasBarcodes && (head.isComplete || isStray);
    const lastMove = actions
      .filter(
        action =>
          ['checkin', 'exit'].includes(action.kind) &&
          !state.undone.has(action.id) &&
          (action.stationId ?? rules.event.id) === stationId,
      )
      .sort((a, b) => (a.at < b.at ? -1 : 1))
      .at(-1)?.kind;
    const { online, removed } = status();
    const isUnverifiable = !verdict && (!online || Boolean(isSilent));
    const mayTrust =
      station.entry !== 'none' && isUnverifiable && !notATicket && !removed;
    const ownVerdict = head.isComplete ? 'unknown' : 'unchecked';
    return {
      verdict: isStray ? verdict : ownVerdict,
      notATicket,
      canAdmitUnverified:
        mayTrust && direction === 'in' && lastMove !== 'checkin',
      canExitUnverified: mayTrust && direction === 'out' && lastMove !== 'exit',
    };
  }

  function orderDetails(scene, { unpaid }, place) {
    const { ticket, codeHash } = scene;
    const { list } = current();
    const mates = ticket ? list.matesOf(ticket) : [];
    const count = 1 + mates.filter(mate => mate.status !== 'cancelled').length;
    // A ticket that is not yet downloaded may be cancelled, or may stand.
    const isCountKnown =
      list.head.isComplete || 1 + mates.length >= ticket?.quantity;
    // A transferred ticket has left its order, and its old code speaks for nobody.
    const companions = ticket?.transferred
      ? []
      : mates.filter(mate => !mate.transferred);
    return {
      due:
        unpaid && ticket.quantity && isCountKnown
          ? { count, price: ticket.priceText }
          : null,
      canPay: unpaid && status().mayTakePayment && !sceneFault(scene, codeHash),
      orderMates: companions.map(summaryOfRow(place)),
    };
  }

  function card(ref) {
    const scene = sceneOf(ref);
    const { rules, ticket, state, actions, entries } = scene;
    const place = placeNow();
    const { station, stationId, at } = place;
    const summary = summaryOf(scene, place);
    const { verdict } = summary;
    const isTurnedAway = verdict === 'wrong_station' || verdict === 'closed';
    return {
      ...summary,
      ...orderDetails(scene, summary, place),
      ...(ticket
        ? {
            notATicket: false,
            canAdmitUnverified: false,
            canExitUnverified: false,
          }
        : unlisted(scene, place)),
      serverConfirmed: Boolean(lookups.of(ref).verdict),
      busy: entries.some(isBusy),
      level: rules.levelsById.get(ticket?.levelId) ?? null,
      doorAnswers: status()
        .questions.map(({ id, label }) => ({
          label,
          value: ticket?.answers[id],
        }))
        .filter(answer => answer.value),
      checkin: whoAndWhen(presenceAt(rules, state, stationId, at).blocking),
      hasEntered: Boolean(state.checkin),
      canLetInAgain: verdict === 'checked_in' && station.entry === 'in_out',
      rightStations: isTurnedAway
        ? stationsFor(rules, ticket.levelId, place)
        : [],
      hours:
        verdict === 'closed'
          ? { opensAt: station.opensAt, closesAt: station.closesAt }
          : null,
      formerCodeUse:
        verdict === 'replaced' ? null : whoAndWhen(state.formerCodeUse),
      history: actions.map(action => entryOf(action, scene)).sort(newestFirst),
    };
  }

  function search(text) {
    const { rows, more, similar } = current().list.search(text);
    return { hits: rows.map(summaryOfRow(placeNow())), more, similar };
  }

  /** This phone's latest actions, and the flagged ones on tickets that it met. */
  function recent() {
    const shown = new Map();
    const latest = outbox
      .latest(MAX_RECENT)
      .map(({ action }) => [action.codeHash, [action.id]]);
    for (const [codeHash, ids] of [
      ...latest,
      ...[...current().overlay.flagged].slice(-MAX_RECENT),
    ]) {
      const scene = sceneOf(codeHash);
      for (const action of scene.actions) {
        if (ids.includes(action.id))
          shown.set(action.id, entryOf(action, scene));
      }
    }
    return [...shown.values()].sort(newestFirst);
  }

  return { card, entryOf, search, recent };
}
