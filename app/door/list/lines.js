// A ticket is held and stored as two lines of text, which are parsed only when
// it is looked at. As objects, a large list would fill a phone's memory and
// take seconds to open.
//
//   ticket   <hashes> TAB <order> TAB <search key> TAB <JSON of the rest>
//   actions  <version>, then for each: SPACE id,time,who,what,hash,undoes
const NONE = [];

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

/**
 * What many lines have in common, such as a level and price or who acted, is
 * written as its place in `parts`. A new field goes in a part, or at the end of
 * the JSON, so that older lines still read.
 */
export function createLineFormat(parts) {
  const places = new Map(parts.map((part, at) => [JSON.stringify(part), at]));
  function placeOf(part) {
    const json = JSON.stringify(part);
    if (!places.has(json)) places.set(json, parts.push(JSON.parse(json)) - 1);
    return places.get(json);
  }

  function ticketLine(row) {
    const { levelId, status, paymentStatus, paymentMark } = row;
    const { transferred, priceText, quantity } = row;
    const json = JSON.stringify([
      placeOf({
        levelId,
        status,
        paymentStatus,
        paymentMark,
        transferred,
        priceText,
        quantity,
      }),
      Object.keys(row.answers).map(id => [placeOf(id), row.answers[id]]),
      ...[
        row.id,
        row.ticketVersion,
        row.holderName,
        row.holderEmail,
        row.reference,
      ],
    ]);
    const hashes = [row.codeHash, row.barcodeHash, ...row.formerCodeHashes];
    return [hashes.join(' '), row.registrationId, row.searchKey, json].join(
      '\t',
    );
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
    const who = placeOf({ byUserId, byName, deviceId });
    const hash = codeHash === row.codeHash ? '' : codeHash;
    return [id, Date.parse(at).toString(36), who, placeOf(what), hash, undoes];
  }

  function readAction(text, row) {
    const [id, time, who, what, hash, undoes] = text.split(',');
    const at = new Date(parseInt(time, 36)).toISOString();
    const own = { id, at, codeHash: hash || row.codeHash };
    return { ...own, ...parts[who], ...parts[what], ...(undoes && { undoes }) };
  }

  return {
    ticketLine,
    actionsLine: row =>
      [row.version, ...row.actions.map(one => actionText(one, row))].join(' '),

    read(line, actionsLine) {
      const { otherHashes, ...handles } = handlesOf(line);
      const json = JSON.parse(line.slice(line.lastIndexOf('\t')));
      const [part, answers, id, ticketVersion, ...texts] = json;
      const [holderName, holderEmail, reference] = texts;
      const [version, ...actions] = actionsLine.split(' ');
      return {
        ...{ id, ticketVersion, holderName, holderEmail, reference },
        ...handles,
        ...parts[part],
        barcodeHash: otherHashes[0] || null,
        formerCodeHashes: otherHashes.slice(1),
        answers: Object.fromEntries(answers.map(([at, it]) => [parts[at], it])),
        version: Number(version),
        actions: actions.map(text => readAction(text, handles)),
      };
    },
  };
}
