// A ticket is sent, held and stored as two lines of text, which are parsed only
// when it is looked at. As objects, a large list would fill a phone's memory and
// take many seconds to download or open.
//
//   ticket   hashes;order;search key;id;version;name;e-mail;reference[part;answers]
//   actions  version, then for each: SPACE id,time,who,what,hash,undoes
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// The separators, and all that is not ASCII: one such letter would make
// JavaScript hold every line of its block at two bytes a letter.
const UNSAFE = /[^ -$&-:<-Z^-~]+/g;
// An escaped letter takes six bytes, so a long text keeps its letters.
const LONG_TEXT = 300;
const UNSAFE_IF_LONG = /[^ -$&-:<-Z^-\ud7ff\ue000-\uffff]+/g;
const escaped = text =>
  text?.replace(text.length > LONG_TEXT ? UNSAFE_IF_LONG : UNSAFE, escape) ??
  '';
const unescaped = text => (text.includes('%') ? unescape(text) : text);

/**
 * What a ticket is found by. Opening a door reads this much of every line.
 * `hashes` are its code's, then its barcode's or '', then its former codes'.
 */
export function handlesOf(line) {
  const order = line.indexOf(';') + 1;
  const key = line.indexOf(';', order) + 1;
  const hashes = line.slice(0, order - 1);
  return {
    hashes: hashes.includes(' ') ? hashes.split(' ') : [hashes],
    registrationId: line.slice(order, key - 1),
    searchKey: unescaped(line.slice(key, line.indexOf(';', key))),
  };
}

/** A text that tickets with the same tally share. Null for one with actions. */
export const likenessOf = (line, actionsLine) =>
  actionsLine.includes(' ') ? null : line.slice(line.lastIndexOf('['));

const nameOf = json =>
  parseInt(bytesToHex(sha256(utf8ToBytes(json))).slice(0, 11), 16).toString(36);

/**
 * What many lines have in common, such as a level and price or who acted, is
 * kept once in `parts`, under a name made from its content. So the server's
 * lines and a phone's agree. A new field goes in a part, so older lines still read.
 */
export function createLineFormat(parts) {
  const names = new Map();
  function share(part) {
    const json = JSON.stringify(part);
    let name = names.get(json);
    if (!name) {
      name = nameOf(json);
      names.set(json, name);
      parts[name] = JSON.parse(json);
    }
    return name;
  }

  function ticketLine(row) {
    let shared = share({
      levelId: row.levelId,
      // The actions say whether it is checked in.
      status: row.status === 'cancelled' ? row.status : 'valid',
      paymentStatus: row.paymentStatus,
      paymentMark: row.paymentMark,
      transferred: row.transferred,
      priceText: row.priceText,
      quantity: row.quantity,
    });
    for (const [id, answer] of Object.entries(row.answers)) {
      if (answer) shared += `;${share(id)};${escaped(answer)}`;
    }
    const hashes = [row.codeHash, row.barcodeHash, ...row.formerCodeHashes];
    return [
      hashes.join(' ').trimEnd(),
      row.registrationId,
      escaped(row.searchKey),
      row.id,
      row.ticketVersion,
      escaped(row.holderName),
      escaped(row.holderEmail),
      `${escaped(row.reference)}[${shared}]`,
    ].join(';');
  }

  function actionText(action, row) {
    const {
      id,
      at,
      codeHash,
      undoes,
      ticketId,
      version,
      byUserId,
      byName,
      deviceId,
      ...what
    } = action;
    const who = share({ byUserId, byName, deviceId });
    const hash = codeHash === row.codeHash ? '' : codeHash;
    return [id, Date.parse(at).toString(36), who, share(what), hash, undoes];
  }

  function readAction(text, codeHash) {
    const [id, time, who, what, hash, undoes] = text.split(',');
    const at = new Date(parseInt(time, 36)).toISOString();
    const own = { id, at, codeHash: hash || codeHash };
    return Object.assign(own, parts[who], parts[what], undoes && { undoes });
  }

  return {
    /** Gives a Row's two lines. */
    write: row => [
      ticketLine(row),
      [row.version, ...row.actions.map(one => actionText(one, row))].join(' '),
    ],

    read(line, actionsLine) {
      const [own, shared] = line.slice(0, -1).split('[');
      const [hashes, registrationId, searchKey, id, ticketVersion, ...texts] =
        own.split(';').map(unescaped);
      const [holderName, holderEmail, reference] = texts;
      const [codeHash, barcodeHash, ...formerCodeHashes] = hashes.split(' ');
      const [part, ...pairs] = shared.split(';');
      const answers = {};
      for (let at = 0; at < pairs.length; at += 2) {
        answers[parts[pairs[at]]] = unescaped(pairs[at + 1]);
      }
      const [version, ...actions] = actionsLine.split(' ');
      return {
        id,
        version: Number(version),
        ticketVersion: Number(ticketVersion),
        codeHash,
        barcodeHash: barcodeHash || null,
        formerCodeHashes,
        holderName,
        holderEmail,
        answers,
        registrationId,
        reference,
        searchKey,
        actions: actions.map(text => readAction(text, codeHash)),
        ...parts[part],
      };
    },
  };
}
