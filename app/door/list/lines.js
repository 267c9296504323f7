// A ticket is held and stored as two lines of text, which are parsed only when
// it is looked at. As objects, a large list would fill a phone's memory and
// take seconds to open.

// Add new fields at the end: a shorter, older line then still reads.
const FIELDS = [
  'id',
  'ticketVersion',
  'holderName',
  'holderEmail',
  'answers',
  'levelId',
  'status',
  'paymentStatus',
  'paymentMark',
  'transferred',
  'reference',
  'priceText',
  'quantity',
];
const NONE = [];

/** `<hashes> TAB <order> TAB <search key> TAB <the other fields as JSON>` */
export const ticketLine = row =>
  [
    [row.codeHash, row.barcodeHash, ...row.formerCodeHashes].join(' '),
    row.registrationId,
    row.searchKey,
    JSON.stringify(FIELDS.map(field => row[field])),
  ].join('\t');

/** What a ticket is found by. Opening a door reads this much of every line. */
export function handlesOf(line) {
  const endOfCode = line.indexOf(' ');
  const endOfHashes = line.indexOf('\t');
  const endOfOrder = line.indexOf('\t', endOfHashes + 1);
  const others = line.slice(endOfCode + 1, endOfHashes);
  return {
    codeHash: line.slice(0, endOfCode),
    otherHashes: others ? others.split(' ') : NONE,
    registrationId: line.slice(endOfHashes + 1, endOfOrder),
    searchKey: line.slice(endOfOrder + 1, line.indexOf('\t', endOfOrder + 1)),
  };
}

export function readTicketLine(line) {
  const { otherHashes, ...row } = handlesOf(line);
  row.barcodeHash = otherHashes[0] || null;
  row.formerCodeHashes = otherHashes.slice(1);
  JSON.parse(line.slice(line.lastIndexOf('\t'))).forEach((value, at) => {
    row[FIELDS[at]] = value;
  });
  return row;
}

/**
 * An action line is the row's version, then `id,time,who,what,hash,undoes` for
 * each action. Few people do few kinds of thing, so `who` and `what` are places
 * in `parts`, which the whole list shares.
 */
export function createActionLines(parts) {
  const places = new Map(parts.map((part, at) => [JSON.stringify(part), at]));
  function placeOf(part) {
    const json = JSON.stringify(part);
    if (!places.has(json)) places.set(json, parts.push(JSON.parse(json)) - 1);
    return places.get(json);
  }

  function pack(action, row) {
    const {
      id,
      at,
      codeHash,
      undoes,
      byUserId,
      byName,
      deviceId,
      ticketId,
      version,
      ...what
    } = action;
    const who = { byUserId, byName, deviceId };
    const hash = codeHash === row.codeHash ? '' : codeHash;
    return [
      id,
      Date.parse(at).toString(36),
      placeOf(who),
      placeOf(what),
      hash,
      undoes,
    ];
  }

  function unpack(text, row) {
    const [id, time, who, what, hash, undoes] = text.split(',');
    const at = new Date(parseInt(time, 36)).toISOString();
    const codeHash = hash || row.codeHash;
    return {
      id,
      at,
      codeHash,
      ...parts[who],
      ...parts[what],
      ...(undoes && { undoes }),
    };
  }

  return {
    write: row =>
      [row.version, ...row.actions.map(one => pack(one, row))].join(' '),
    read(line, row) {
      const [version, ...actions] = line.split(' ');
      return {
        version: Number(version),
        actions: actions.map(text => unpack(text, row)),
      };
    },
  };
}
