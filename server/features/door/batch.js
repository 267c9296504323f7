// A batch loads all that its actions touch, decides them one by one in memory,
// and stores the outcome with a few statements.
import {
  MAX_ACTIONS_PER_TICKET,
  orderedTime,
  refusalOf,
  stampsOf,
} from '../../../rules/door/arrival.js';
import { add } from '../../../rules/door/counts.js';
import { isPayment, scopeOf, step } from '../../../rules/door/fold.js';
import { insertMany, updateMany } from '../../platform/database/dialect.js';
import { pluck } from '../../platform/database/rows.js';
import { createNotices } from '../tickets/notices.js';
import { reflagRecord, updateActions } from './flags.js';
import { openOrders } from './payments.js';
import { actionsById, ticketsById } from './queries.js';
import {
  ACTIONS_PER_READ,
  NO_LIMIT,
  TooHeavy,
  sceneOf,
  stateOf,
} from './records.js';
import { recordsOfScans, sizeOf } from './scannedRecords.js';
import { openWalkUps } from './walkUps.js';

const newAction = (sent, eventId, { user, deviceId, receivedAt }) => ({
  id: sent.id,
  eventId,
  version: null,
  ticketId: null,
  registrationId: null,
  kind: sent.kind,
  codeHash: sent.codeHash,
  at: sent.at < receivedAt ? sent.at : receivedAt,
  stationId: sent.stationId ?? null,
  promoItemId: sent.promoItemId ?? null,
  variantId: sent.variantId ?? null,
  scope: scopeOf(eventId, sent),
  count: sent.count ?? null,
  levelId: null,
  countByLevel: null,
  paid: sent.paid ?? null,
  undoes: sent.undoes ?? null,
  byUserId: user.id,
  byName: user.displayName,
  deviceId,
  receivedAt,
  void: null,
  stamp: null,
  flag: null,
  undone: false,
  handled: false,
});

const isOfOrder = ({ kind }) => kind === 'pay' || kind === 'register';

async function loadRecords({ trx, eventId }, sent, limit) {
  const ids = sent.flatMap(({ id, undoes }) => (undoes ? [id, undoes] : id));
  const earlier = await actionsById(trx, eventId, ids);
  const scans = [...sent, ...earlier].map(action => ({
    codeHash: action.codeHash,
    scope: scopeOf(eventId, action),
  }));
  const records = await recordsOfScans(trx, eventId, scans, limit);
  const known = new Map();
  for (const action of earlier) {
    known.set(action.id, { action, record: records.get(action.codeHash) });
  }
  for (const record of new Set(records.values())) {
    for (const action of record.actions)
      known.set(action.id, { action, record });
  }
  return { records, known };
}

/** Throws TooHeavy if the actions are too much work for one commit. */
export async function openBatch(services, commit, setup, sent) {
  const { trx, eventId } = commit;
  const { rules } = setup;
  const codes = new Set(pluck(sent, 'codeHash'));
  if (codes.size > 2 * setup.perRead) throw new TooHeavy();
  const limit = sent.length > 1 ? ACTIONS_PER_READ : NO_LIMIT;
  const { records, known } = await loadRecords(commit, sent, limit);
  const paying = sent.filter(
    action =>
      isOfOrder(action) || known.get(action.undoes)?.action.registrationId,
  );
  const orders = await openOrders(
    commit,
    paying.flatMap(({ codeHash }) => records.get(codeHash).ticket ?? []),
    { limit, shared: action => known.get(action.id)?.action ?? action },
  );
  const registers = sent.filter(({ kind }) => kind === 'register');
  const walkUps = await openWalkUps(services, commit, setup, registers);
  const added = new Set();
  const altered = new Set();
  const changedRecords = new Set();
  const rejudged = [];

  function sceneFor(action, record, role) {
    const scene = sceneOf(rules, record);
    scene.role = role;
    if (action.kind === 'register')
      scene.placesLeft = walkUps.placesLeft(action);
    if (action.kind === 'pay' && record.ticket) {
      // Any ticket of the order may hold its payment.
      const { actions } = orders.of(record.ticket);
      const pay = actions.find(it => !it.undone && isPayment(it));
      scene.state = { ...scene.state, pay };
    }
    return scene;
  }

  /** Why an action cannot be stored even as done, or null. */
  function faultOf({ kind, undoes, live }, record) {
    const order = kind === 'pay' && record.ticket && orders.of(record.ticket);
    const size = Math.max(sizeOf(record), order?.actions?.length ?? 0);
    const isFull = size >= MAX_ACTIONS_PER_TICKET;
    if (kind !== 'undo') return isFull ? 'too_many_actions' : null;
    const target = known.get(undoes);
    if (target && (target.record !== record || target.action.kind === 'undo')) {
      return 'malformed';
    }
    // A queued undo may arrive ahead of the action that it names.
    if (!target && live) return 'unknown';
    const changesNothing = !target || target.action.undone;
    return isFull && changesNothing ? 'too_many_actions' : null;
  }

  /** Stamps an action, and ties it to its record's ticket and order. */
  function attach(action, { ticket }, stamps) {
    action.version = commit.touch();
    action.void = stamps.void ?? null;
    action.stamp = stamps.stamp ?? null;
    action.ticketId = ticket?.id ?? null;
    if (!ticket || !isOfOrder(action)) return;
    const order = orders.of(ticket);
    order.actions.push(action);
    action.registrationId = ticket.registrationId;
    action.levelId = ticket.levelId;
    // The phone took the scanned ticket to stand, whatever became of it since.
    const paidFor = order.tickets.filter(
      ({ id, status }) => status !== 'cancelled' || id === ticket.id,
    );
    action.count = paidFor.length;
    action.countByLevel = {};
    for (const { levelId } of paidFor) add(action.countByLevel, levelId, 1);
  }

  function makeTicket(record, register, sender) {
    const ticket = walkUps.add(register, sender.user);
    Object.assign(record, { ticket, stray: undefined, state: null });
    orders.addWalkUp(ticket);
    // What arrived ahead of the walk-up counts now. Its sender's right to take
    // money was judged then.
    for (const action of record.actions.filter(it => it.kind !== 'register')) {
      const { stamp } = action;
      const scene = sceneFor(action, record, 'organizer');
      attach(action, record, stamp ? { stamp } : stampsOf(scene, action));
      altered.add(action);
      rejudged.push({ eventId, id: action.id, handled: false });
    }
    record.state = null;
  }

  function takeBack({ action, record }) {
    Object.assign(action, { undone: true, flag: null });
    altered.add(action);
    record.state = null;
    if (action.kind !== 'register' || !action.ticketId) return;
    walkUps.withdraw(record.ticket);
  }

  function keep(action, record) {
    const entry = { action, record };
    record.actions.push(action);
    known.set(action.id, entry);
    added.add(action);
    changedRecords.add(record);
    if (action.kind === 'undo') {
      record.state = null;
      if (known.has(action.undoes)) takeBack(known.get(action.undoes));
    } else if (stateOf(rules, record).undone.has(action.id)) takeBack(entry);
    return entry;
  }

  /** Gives `{ record, action }` if it is stored, else `{ record, refusal }`. */
  function enter(sentAction, sender, role) {
    if (known.has(sentAction.id)) return known.get(sentAction.id);
    const { kind, live, codeHash } = sentAction;
    const record = records.get(codeHash);
    const fields =
      kind === 'register' && walkUps.problemsOf(sentAction, record);
    if (fields) return { refusal: 'malformed', fields };
    const fault = faultOf(sentAction, record);
    if (fault) return { record, refusal: fault };

    const action = newAction(sentAction, eventId, sender);
    if (kind === 'undo') {
      attach(action, record, {});
      return keep(action, record);
    }
    action.levelId = sentAction.levelId ?? null;
    const scene = sceneFor(action, record, role);
    if (live || action.at !== sentAction.at)
      action.at = orderedTime(scene, action);
    const refusal = live && refusalOf(scene, action);
    if (refusal) return { record, refusal };

    const stamps = stampsOf(scene, action);
    if (kind === 'register' && !stamps.void)
      makeTicket(record, sentAction, sender);
    attach(action, record, stamps);
    if (record.state) {
      step(rules, record.state, action);
      record.state.size += 1;
    }
    return keep(action, record);
  }

  /** For the tickets that a walk-up or a payment has rewritten. */
  async function readAgain(ticketIds) {
    if (ticketIds.length === 0) return;
    const tickets = await ticketsById(trx, ticketIds);
    for (const ticket of tickets) {
      const record = records.get(ticket.codeHash);
      if (record) Object.assign(record, { ticket, state: null });
    }
    await createNotices(services).changed(commit, tickets);
  }

  async function store() {
    const issuedIds = await walkUps.store();
    const payments = await orders.settle(rules);
    await readAgain([...issuedIds, ...payments.ticketIds]);
    for (const action of payments.actions) altered.add(action);
    for (const record of changedRecords) {
      // Flags depend on the order of the steps, so they need a fold by time.
      if (record.actions.length > 1) record.state = null;
      for (const action of reflagRecord(rules, record)) altered.add(action);
    }
    await insertMany(trx, 'doorActions', [...added], { except: 'byName' });
    await updateActions(
      trx,
      [...altered].filter(action => !added.has(action)),
    );
    // What the organizer handled was `unknown`, not the flag that it has now.
    await updateMany(trx, 'doorActions', rejudged, ['eventId', 'id']);
  }

  return { enter, store };
}
