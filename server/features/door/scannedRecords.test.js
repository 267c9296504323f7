import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_ACTIONS_PER_TICKET } from '../../../rules/door/arrival.js';
import { scopeOf } from '../../../rules/door/fold.js';
import { rowTag } from '../../../rules/door/verdict.js';
import { pluck } from '../../platform/database/rows.js';
import { action, outcomes, seedDoor } from '../../testing/door.js';
import { startServer } from '../../testing/server.js';
import { recordsOfScans, sizeOf } from './scannedRecords.js';

const server = await startServer();
after(server.close);

const give = ({ event, ticket }, item) =>
  action('handout', ticket, { promoItemId: event[item].id });
const idsOf = actions => pluck(actions, 'id').sort();

test('a scan reads its own scope’s actions and the undos, and counts the rest', async () => {
  const door = await seedDoor(server);
  const { codeHash } = door.ticket;
  const [shirt, drink] = [give(door, 'shirt'), give(door, 'drink')];
  const undo = action('undo', door.ticket, { undoes: drink.id });
  await door.send(action('checkin', door.ticket), shirt, drink, undo);

  const scans = [{ codeHash, scope: scopeOf(door.event.id, shirt) }];
  const records = await recordsOfScans(server.db, door.event.id, scans);
  assert.deepEqual(idsOf(records.get(codeHash).actions), idsOf([shirt, undo]));
  assert.equal(sizeOf(records.get(codeHash)), 4);
});

test('a refusal and a flag bring the whole row, and the main station may be named or not', async () => {
  const door = await seedDoor(server);
  const earlier = [action('checkin', door.ticket), give(door, 'shirt')];
  await door.send(...earlier);
  for (const live of [true, false]) {
    const stationId = door.event.id;
    const actions = [action('checkin', door.ticket, { live, stationId })];
    const sent = { ...door.sender, form: 'slim', actions };
    const [result] = (await door.staff.post('/checkins', sent)).body.results;
    assert.equal(result.reason, 'duplicate');
    assert.deepEqual(
      idsOf(result.ticket.actions),
      idsOf(live ? earlier : [...earlier, ...actions]),
    );
  }
});

test('actions outside a scan’s scope count towards the ticket’s most', async () => {
  const door = await seedDoor(server);
  const length = MAX_ACTIONS_PER_TICKET;
  await door.send(...Array.from({ length }, () => give(door, 'drink')));
  assert.deepEqual(outcomes(await door.send(action('checkin', door.ticket))), [
    'refused too_many_actions',
  ]);
});

test('a lookup leaves the row out only while the phone’s copy is the same', async () => {
  const door = await seedDoor(server);
  const lookUp = async row => {
    const has = rowTag(row.ticketVersion, row.actions.length);
    const route = `${door.route}/codes/${row.codeHash}?has=${has}`;
    return (await door.staff.get(route)).body;
  };
  const [{ ticket: entered }] = await door.send(action('checkin', door.ticket));
  const { verdict, ticket } = await lookUp(entered);
  assert.deepEqual([verdict, ticket], ['checked_in', undefined]);

  await door.send(give(door, 'shirt'));
  const { ticket: served } = await lookUp(entered);
  assert.equal(served.actions.length, 2);

  await server.services.writer.alone(door.event.id, commit =>
    commit.updateTickets([{ id: served.id, holderName: 'Ada' }]),
  );
  const { ticket: renamed } = await lookUp(served);
  assert.deepEqual([renamed.holderName, renamed.actions.length], ['Ada', 2]);
});
