import { addTally, countedBy, tallyOf } from '../../../rules/door/counts.js';
import { foldTicket } from '../../../rules/door/fold.js';
import {
  createLineFormat,
  handlesOf,
  likenessOf,
} from '../../../rules/door/lines.js';
import { prepare } from '../../../rules/door/setup.js';
import { guestKey, hasTable } from '../../../rules/search/keys.js';
import { createSearchIndex } from '../../../rules/search/searchIndex.js';
import { createPlaceIndex } from './placeIndex.js';

/** A ticket keeps its place for good, so a change rewrites one stored block. */
export const TICKETS_PER_BLOCK = 100;
const COUNTING_STEP = { tickets: 1000, folds: 20 };

const emptyHead = () => ({
  ...{ cursor: null, position: 0, isComplete: false, syncedAt: null, total: 0 },
  ...{ role: null, setup: {}, hasBarcodes: false, parts: {} },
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
  const byHash = createPlaceIndex();
  const byOrder = createPlaceIndex();
  const searchIndex = createSearchIndex(toAscii);
  let lastSearch = null;
  let rules = prepare(head.setup);

  const rowAt = place =>
    lines.tickets[place]
      ? format.read(lines.tickets[place], lines.actions[place])
      : null;
  const size = () => lines.tickets.length;
  const placeOf = hash =>
    byHash
      .placesOf(hash)
      .findLast(place => handlesOf(lines.tickets[place]).hashes.includes(hash));
  /** Where the ticket that has or had one of these codes is, or else goes. */
  const placeFor = codeHashes =>
    codeHashes.map(placeOf).find(place => place !== undefined) ?? size();

  function index(place, { hashes, registrationId, searchKey }) {
    for (const hash of hashes) if (hash) byHash.add(hash, place);
    byOrder.add(registrationId, place);
    searchIndex.set(place, searchKey);
    lastSearch = null;
    head.hasBarcodes ||= Boolean(hashes[1]);
  }

  function setLine(kind, place, line) {
    if (lines[kind][place] === line) return false;
    lines[kind][place] = line;
    unsaved[kind].add(Math.floor(place / TICKETS_PER_BLOCK));
    return true;
  }

  const count = (row, times) =>
    addTally(
      head.totals,
      tallyOf(rules, row, foldTicket(rules, row, row.actions)),
      times,
    );

  function replace(place, held, row) {
    const [ticket, actions] = format.write(row);
    const isEdited = setLine('tickets', place, ticket);
    const isActedOn = setLine('actions', place, actions);
    if (!isEdited && !isActedOn) return null;
    if (isEdited) index(place, handlesOf(ticket));
    if (!held && head.counted === place) head.counted += 1;
    if (place < head.counted) {
      if (held) count(held, -1);
      count(row, 1);
    }
    return row.codeHash;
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
  });

  /** Takes a whole row. Gives its code's hash, or null if nothing changed. */
  function put(sent) {
    const place = placeFor([sent.codeHash, ...sent.formerCodeHashes]);
    const held = rowAt(place);
    const row = completed(sent);
    return replace(place, held, held ? merge(held, row) : row);
  }

  const forgetCounts = () => Object.assign(head, { totals: {}, counted: 0 });

  return {
    head,
    lines,
    /** The numbers of the blocks that differ from the store's. */
    unsaved,
    rules: () => rules,
    size,
    withHash: codeHash => rowAt(placeOf(codeHash)),
    put,
    forgetCounts,

    /** The order's other tickets, transferred ones too. */
    matesOf({ codeHash, registrationId }) {
      const own = placeOf(codeHash);
      return byOrder
        .placesOf(registrationId)
        .filter(place => place !== own)
        .map(rowAt)
        .filter(row => row.registrationId === registrationId);
    },

    search(text) {
      // An open search is read again after every check-in, at any door.
      const asked = `${hasTable(toAscii)} ${text}`;
      if (lastSearch?.asked !== asked)
        lastSearch = { asked, ...searchIndex.search(text) };
      const { places, isCut, isSimilar } = lastSearch;
      return { rows: places.map(rowAt), more: isCut, similar: isSimilar };
    },

    updateHead(changes) {
      Object.assign(head, changes);
      if (!changes.setup) return;
      const before = rules;
      rules = prepare(head.setup);
      if (countedBy(before) !== countedBy(rules)) forgetCounts();
    },

    /** As `put`, for its lines. A new ticket is not parsed until it is counted. */
    putLines([ticket, actions]) {
      const handles = handlesOf(ticket);
      const [codeHash, , ...formerCodeHashes] = handles.hashes;
      const place = placeFor([codeHash, ...formerCodeHashes]);
      if (place < size()) return put(format.read(ticket, actions));
      setLine('tickets', place, ticket);
      setLine('actions', place, actions);
      index(place, handles);
      return codeHash;
    },

    /** As `put`, for one action. A row that is not here yet will bring it. */
    putAction(action) {
      const place = placeOf(action.codeHash);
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

    /** Each step adds some tickets to the totals. Like ones share a fold. */
    *countTheRest() {
      for (; head.counted < size(); yield) {
        const end = Math.min(head.counted + COUNTING_STEP.tickets, size());
        const groups = new Map();
        while (head.counted < end && groups.size < COUNTING_STEP.folds) {
          const place = head.counted;
          const key =
            likenessOf(lines.tickets[place], lines.actions[place]) ?? place;
          if (groups.has(key)) groups.get(key).times += 1;
          else groups.set(key, { place, times: 1 });
          head.counted += 1;
        }
        groups.forEach(({ place, times }) => count(rowAt(place), times));
      }
    },
  };
}
