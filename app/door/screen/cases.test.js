// The shared table of cases, against a phone whose actions never get through.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NODE_PORTS, storeInMemory } from '../../../e2e/support/enginePorts.js';
import { ANSWERS, CASES, SETUP } from '../../../rules/door/cases.js';
import { prepare } from '../../../rules/door/setup.js';
import { walkUpTicket } from '../../../rules/door/walkUp.js';
import { hashTicketCode } from '../../../rules/ticketCode.js';
import { until } from '../../../server/testing/until.js';
import { openDoors } from '../doors.js';
import { failure } from '../failures.js';

const eventId = SETUP.event.id;
const noNetwork = () => Promise.reject(failure('no_network'));

function orderFor({ level, size = 1, isUnpaid }) {
  return Array.from({ length: size }, (_, at) => ({
    ...walkUpTicket(prepare(SETUP), {
      id: randomUUID(),
      codeHash: hashTicketCode(`${at}`),
      levelId: level.id,
      answers: ANSWERS,
    }),
    ...{
      version: at + 1,
      ticketVersion: at + 1,
      registrationId: 'order',
      quantity: size,
    },
    paymentStatus: isUnpaid ? 'pending' : 'paid',
  }));
}

async function openPhone(t, tickets) {
  const phone = { now: Date.parse(SETUP.event.startAt), role: 'staff' };
  const doors = await openDoors({
    ...NODE_PORTS,
    user: { id: 'sam' },
    store: storeInMemory(),
    clock: { ...NODE_PORTS.clock, now: () => phone.now },
    tabs: {
      ...NODE_PORTS.tabs,
      listen(listener) {
        phone.hear = listener;
        return () => {};
      },
    },
    network: {
      codes: async () => ({
        ...SETUP,
        tickets,
        role: phone.role,
        position: 9,
        serverTime: new Date(phone.now).toJSON(),
      }),
      ...{ send: noNetwork, report: noNetwork, watch: () => () => {} },
    },
  });
  t.after(doors.close);
  const { door } = doors.open(eventId);
  await until('the door has its list', () => door.status().listComplete);
  return Object.assign(phone, { door });
}

function scan(card, { verdict, owed, paymentStatus }) {
  assert.equal(card.verdict, verdict);
  if (paymentStatus) assert.equal(card.ticket.paymentStatus, paymentStatus);
  if (owed)
    assert.deepEqual(
      Object.fromEntries(card.items.map(item => [item.id, item.owed])),
      owed,
    );
}

const COMMANDS = {
  checkin: (door, ref) => door.checkIn(ref),
  exit: (door, ref) => door.exit(ref),
  pay: (door, ref) => door.pay(ref),
  handout: (door, ref, step) =>
    door.handOut(ref, step.promoItemId, step.count, step.variantId),
  undo: (door, ref, { undoes }) =>
    door.undo(
      door.card(ref).history.find(({ action }) => action.id === undoes),
    ),
};

/** Gives the id of the action, unless the phone refused it. */
async function act(phone, codeHash, { isDone, reason, ...step }) {
  const { door, role } = phone;
  const idsOf = () =>
    door.card(codeHash).history.map(({ action }) => action.id);
  if (!isDone) {
    const before = idsOf();
    assert.equal(
      (await COMMANDS[step.kind](door, codeHash, step)).reason,
      reason,
      JSON.stringify(step),
    );
    return idsOf().find(id => !before.includes(id));
  }
  // What broke a rule reaches an outbox from another user of the phone.
  const action = { ...step, id: randomUUID(), codeHash };
  await phone.hear({ eventId, entries: [{ action, role, userId: 'tia' }] });
  const { flag } = door
    .card(codeHash)
    .history.find(entry => entry.action.id === action.id);
  assert.equal(flag, reason ?? null, JSON.stringify(step));
  return action.id;
}

for (const { name, steps, flags = {}, ...order } of CASES) {
  test(name, async t => {
    const tickets = orderFor(order);
    const phone = await openPhone(t, tickets);
    const { door } = phone;
    const ids = [];
    for (const step of steps) {
      phone.now = Date.parse(step.at);
      phone.role = step.byOrganizer ? 'organizer' : 'staff';
      await door.sync();
      door.setStation(step.stationId ?? eventId);
      const { codeHash } = tickets[step.on ?? 0];
      ids.push(
        step.kind
          ? await act(phone, codeHash, { ...step, undoes: ids[step.undoes] })
          : scan(door.card(codeHash), step),
      );
    }
    const raised = tickets
      .flatMap(({ codeHash }) => door.card(codeHash).history)
      .filter(({ flag }) => flag);
    assert.deepEqual(
      Object.fromEntries(
        raised.map(({ action, flag }) => [ids.indexOf(action.id), flag]),
      ),
      flags,
    );
  });
}
