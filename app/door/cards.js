import { stillOwed } from '../../rules/fold.js';
import { verdictOf } from '../../rules/verdict.js';
import { searchRecords } from './search.js';

/** The ref of scanned text that is no ticket code. Any other is a code hash. */
export const NOT_A_TICKET = 'not-a-ticket';

const MAX_RECENT = 100;
const newestFirst = (a, b) => (a.action.at < b.action.at ? 1 : -1);

/** What the screen reads. Nothing here changes anything. */
export function createCards(ports, { outbox, link, lookups, busy, ...parts }) {
  const list = () => parts.view().list;
  const isCounting = () => parts.view().isCounting();
  const fold = codeHash => parts.view().ledger.fold(codeHash);
  const itemWithId = id => list().head.promoItems.find(item => item.id === id);
  const isHere = action =>
    Boolean(outbox.get(action.id)) || action.deviceId === ports.deviceId;

  function verdictFor({ codeHash, row, state }) {
    const { event, isComplete } = list().head;
    if (row) {
      return verdictOf({ event: event ?? {}, ticket: row, codeHash, state });
    }
    if (codeHash === NOT_A_TICKET) return 'unknown';
    const { verdict } = lookups.of(codeHash);
    if (verdict === 'other_event' || verdict === 'unknown') return verdict;
    return isComplete && !parts.view().isDamaged() ? 'unknown' : 'unchecked';
  }

  function entryOf(action, { row, state } = fold(action.codeHash)) {
    const kept = outbox.get(action.id);
    const isOnRow = row?.actions.some(({ id }) => id === action.id);
    return {
      action,
      ref: action.codeHash,
      holderName: row?.holderName ?? null,
      itemName: itemWithId(action.promoItemId)?.name ?? null,
      here: isHere(action),
      pending: Boolean(kept) && !isOnRow && !outbox.isStored(kept),
      undone: state.undone.has(action.id),
      flag: state.flags.get(action.id) ?? null,
    };
  }

  const summaryOf = ({ row }) => ({
    ref: row.codeHash,
    ticket: row,
    verdict: verdictFor(fold(row.codeHash)),
  });

  function ticketDetails({ record, row, limits, state }) {
    const { levels, promoItems, questions } = list().head;
    return {
      level: levels.find(level => level.id === row?.levelId) ?? null,
      unpaid: row?.paymentStatus === 'pending',
      doorAnswers: questions
        .map(({ id, label }) => ({ label, value: row?.answers[id] }))
        .filter(answer => answer.value),
      items: promoItems
        .filter(({ id }) => row && (limits[id] || state.given[id]))
        .map(({ id, name }) => ({
          id,
          name,
          limit: limits[id] ?? 0,
          given: state.given[id] ?? 0,
          owed: stillOwed(state, limits, id),
        })),
      orderMates: list()
        .inOrder(row?.registrationId)
        .filter(mate => mate !== record)
        .map(summaryOf),
    };
  }

  function card(ref) {
    const folded = fold(ref);
    const { row, state, actions, entries } = folded;
    const lookup = lookups.of(ref);
    const notATicket = ref === NOT_A_TICKET;
    const isUnverifiable =
      !row && !lookup.verdict && (!link.isOnline || Boolean(lookup.isSilent));
    const wasAdmitted = actions.some(
      ({ id, kind }) => kind === 'checkin' && !state.undone.has(id),
    );
    return {
      verdict: verdictFor(folded),
      notATicket,
      serverConfirmed: Boolean(lookup.verdict),
      canAdmitUnverified:
        isUnverifiable && !notATicket && !wasAdmitted && !parts.isRemoved(),
      busy: entries.some(({ action }) => busy.has(action.id)),
      ticket: row,
      checkin: state.checkin && {
        at: state.checkin.at,
        byName: state.checkin.byName,
        here: isHere(state.checkin),
      },
      history: actions.map(one => entryOf(one, folded)).sort(newestFirst),
      ...ticketDetails(folded),
    };
  }

  function recent() {
    const shown = new Map();
    const show = (codeHash, ids) => {
      const folded = fold(codeHash);
      for (const action of folded.actions) {
        if (ids.includes(action.id)) {
          shown.set(action.id, entryOf(action, folded));
        }
      }
    };
    for (const { action } of outbox.latest(MAX_RECENT)) {
      show(action.codeHash, [action.id]);
    }
    const flagged = [...parts.view().ledger.flagged].slice(-MAX_RECENT);
    for (const [codeHash, ids] of flagged) show(codeHash, ids);
    return [...shown.values()].sort(newestFirst);
  }

  return {
    card,
    entryOf,
    recent: () => (isCounting() ? [] : recent()),
    search: text =>
      isCounting() ? [] : searchRecords(list().keyIndex, text).map(summaryOf),
  };
}
