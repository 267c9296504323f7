// 53100 is PostgreSQL's disk_full.
const FULL_CODE = /^(SQLITE_FULL|53100|ENOSPC|EDQUOT)$/;
// On a full disk PostgreSQL 15 may refuse a connection so, as an internal error.
const FULL_MESSAGE = /^could not write init file/;
const AWAY_CODES = [
  /^SQLITE_(BUSY|CANTOPEN|IOERR|READONLY)/,
  // PostgreSQL: no connection, no resources, stopping or starting, failed I/O.
  /^(08...|53...|57P0[1-3]|58030)$/,
  /^E(AI_AGAIN|CONNREFUSED|CONNRESET|(HOST|NET)UNREACH|NOTFOUND|PIPE|TIMEDOUT)$/,
];
// The pg package gives its own errors no code.
const AWAY_MESSAGE =
  /^(Connection terminated|Client .* is not queryable|timeout (exceeded when trying to connect|expired))/;

/**
 * `storage_full` or `unavailable` if the error is the storage's and no fault of
 * the request, which may then be sent again. Otherwise null.
 */
export function outageOf(error) {
  const { code, message } = error ?? {};
  if (FULL_CODE.test(code) || FULL_MESSAGE.test(message)) return 'storage_full';
  const isAway =
    AWAY_CODES.some(pattern => pattern.test(code)) ||
    AWAY_MESSAGE.test(message);
  return isAway ? 'unavailable' : null;
}
