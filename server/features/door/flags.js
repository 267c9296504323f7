// An action's `flag` and `undone` cache the fold, for the organizer's lists.
import { updateMany } from '../../platform/database/dialect.js';
import { keyedBy } from '../../platform/database/rows.js';
import { outlinesBetween, ticketsById } from './queries.js';
import { leadingRecordsOf, stateOf } from './records.js';
import { readSetup } from './setup.js';

const ACTIONS_PER_STEP = 1000;

/** Brings these actions' flags up to `state`, and gives those that changed. */
export const reflag = (actions, { flags }) =>
  actions.filter(action => {
    const before = action.flag;
    action.flag = flags.get(action.id) ?? null;
    return action.flag !== before;
  });

/** The same for a record. Payments are left to their order's fold. */
export const reflagRecord = (rules, record) =>
  reflag(
    record.actions.filter(action => !action.registrationId),
    stateOf(rules, record),
  );

const CHANGEABLE =
  'eventId id version ticketId registrationId levelId count countByLevel void stamp flag undone';

export function updateActions(trx, actions) {
  const columns = CHANGEABLE.split(' ');
  const rows = actions.map(action =>
    Object.fromEntries(columns.map(column => [column, action[column]])),
  );
  return updateMany(trx, 'doorActions', rows, ['eventId', 'id']);
}

/** Folds records again under new rules. Phones do the same by themselves. */
export const refold = ({ trx }, rules, records) =>
  updateActions(
    trx,
    records.flatMap(record => reflagRecord(rules, record)),
  );

/**
 * One step of clearing the flags that an edit has made right, among the actions
 * with versions from `after` to `upTo`. Gives how far it came, or null at the end.
 */
export async function refoldFlagged(commit, after, upTo) {
  const { trx, eventId } = commit;
  const some = await outlinesBetween(
    trx,
    eventId,
    after,
    upTo,
    ACTIONS_PER_STEP,
  );
  const flagged = some.filter(({ flag, ticketId }) => flag && ticketId);
  const ids = [...new Set(flagged.map(({ ticketId }) => ticketId))];
  if (ids.length > 0) {
    const tickets = keyedBy('id', await ticketsById(trx, ids));
    const records = await leadingRecordsOf(
      trx,
      ids.map(id => tickets.get(id)),
    );
    await refold(commit, (await readSetup(trx, eventId)).rules, records);
    const next = flagged.find(it => it.ticketId === ids[records.length]);
    if (next) return next.version - 1;
  }
  return some.length === ACTIONS_PER_STEP ? some.at(-1).version : null;
}
