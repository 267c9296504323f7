import { addTally, countedBy, tallyOf } from '../../../rules/door/counts.js';
import { foldTicket } from '../../../rules/door/fold.js';
import { prepare } from '../../../rules/door/setup.js';
import { guestKey } from '../../../rules/search/keys.js';
import { createSearchIndex } from '../../../rules/search/searchIndex.js';
import { createLineFormat, handlesOf } from './lines.js';

/** A ticket keeps its place for good, so a change rewrites one stored block. */
export const TICKETS_PER_BLOCK = 100;

const emptyHead = () => ({
  ...{ cursor: null, position: 0, isComplete: false, syncedAt: null, total: 0 },
  ...{ role: null, setup: {}, hasBarcodes: false, parts: [] },
  // The sum of the first `counted` tickets' tallies.
  ...{ totals: {}, counted: 0 },
});

/** Copies of a row come in any order. Each part is taken from the newer. */
function merge(held, sent) {
  const [older, newer] =
    sent.version < held.version ? [sent, held] : [held, sent];
  const actions = new Map(
    [...older.actions, ...newer.actions].map(action => [action.id, action]),
  );
  return {
    ...(older.ticketVersion > newer.ticketVersion ? older : newer),
    version: newer.version,
    actions: [...actions.values()],
  };
}

/** An event's tickets as the server last told them, in memory. */
export function createList({ toAscii }, head = emptyHead()) {
  const lines = { tickets: [], actions: [] };
  const unsaved = { tickets: new Set(), actions: new Set() };
  const format = createLineFormat(head.parts);
  const placeByHash = new Map();
  const placesByOrder = new Map();
  const searchIndex = createSearchIndex(toAscii);
  let rules = prepare(head.setup);

  const rowAt = place =>
    lines.tickets[place]
      ? format.read(lines.tickets[place], lines.actions[place])
      : null;
  const withHash = codeHash => rowAt(placeByHash.get(codeHash));

  function index(place, { codeHash, otherHashes, registrationId, searchKey }) {
    placeByHash.set(codeHash, place);
    for (const hash of otherHashes) if (hash) placeByHash.set(hash, place);
    const places = placesByOrder.get(registrationId);
    if (!places) placesByOrder.set(registrationId, [place]);
    else if (!places.includes(place)) places.push(place);
    searchIndex.set(place, searchKey);
  }

  function setLine(kind, place, line) {
    if (lines[kind][place] === line) return false;
    lines[kind][place] = line;
    unsaved[kind].add(Math.floor(place / TICKETS_PER_BLOCK));
    return true;
  }

  const count = (row, sign) =>
    addTally(
      head.totals,
      tallyOf(rules, row, foldTicket(rules, row, row.actions)),
      sign,
    );

  function replace(place, held, row) {
    const isEdited = setLine('tickets', place, format.ticketLine(row));
    const isActedOn = setLine('actions', place, format.actionsLine(row));
    if (!isEdited && !isActedOn) return null;
    if (isEdited) index(place, handlesOf(lines.tickets[place]));
    head.hasBarcodes ||= Boolean(row.barcodeHash);
    if (!held && head.counted === place) head.counted += 1;
    if (place < head.counted) {
      if (held) count(held, -1);
      count(row, 1);
    }
    return row;
  }

  // A 0.1.0 server leaves out these three, and there only a transfer gave a new code.
  const completed = row => ({
    ...row,
    ticketVersion: row.ticketVersion ?? row.version,
    transferred: row.transferred ?? row.formerCodeHashes.length > 0,
    searchKey:
      row.searchKey ??
      guestKey(
        {
          name: row.holderName,
          emails: [row.holderEmail],
          terms: Object.values(row.answers),
        },
        toAscii,
      ),
    status: row.status === 'cancelled' ? row.status : 'valid',
  });

  const forgetCounts = () => Object.assign(head, { totals: {}, counted: 0 });

  return {
    head,
    lines,
    /** The numbers of the blocks that differ from the store's. */
    unsaved,
    rules: () => rules,
    size: () => lines.tickets.length,
    withHash,
    forgetCounts,

    /** The order's other tickets, transferred ones too. */
    matesOf({ id, registrationId }) {
      const places = placesByOrder.get(registrationId) ?? [];
      if (places.length < 2) return [];
      return places
        .map(rowAt)
        .filter(row => row.id !== id && row.registrationId === registrationId);
    },

    search(text) {
      const { places, isCut, isSimilar } = searchIndex.search(text);
      return { rows: places.map(rowAt), more: isCut, similar: isSimilar };
    },

    updateHead(changes) {
      Object.assign(head, changes);
      if (!changes.setup) return;
      const before = rules;
      rules = prepare(head.setup);
      if (countedBy(before) !== countedBy(rules)) forgetCounts();
    },

    /** Takes a whole row. Gives it as it is now held, or null if nothing changed. */
    put(sent) {
      const known = [sent.codeHash, ...sent.formerCodeHashes].find(hash =>
        placeByHash.has(hash),
      );
      const place = placeByHash.get(known) ?? lines.tickets.length;
      const held = rowAt(place);
      const row = completed(sent);
      return replace(place, held, held ? merge(held, row) : row);
    },

    /** The same for one action. A row that is not here yet will bring it. */
    putAction(action) {
      const place = placeByHash.get(action.codeHash);
      const held = rowAt(place);
      if (held?.id !== action.ticketId) return null;
      const { version } = action;
      return replace(
        place,
        held,
        merge(held, { ...held, version, actions: [action] }),
      );
    },

    /** Appends a ticket's stored lines. */
    restore(ticket, actions) {
      lines.actions.push(actions);
      index(lines.tickets.push(ticket) - 1, handlesOf(ticket));
    },

    /** Each step adds one more ticket to the totals. */
    *countTheRest() {
      for (; head.counted < lines.tickets.length; yield) {
        count(rowAt(head.counted), 1);
        head.counted += 1;
      }
    },
  };
}
