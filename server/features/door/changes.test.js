import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { createLineFormat } from '../../../rules/door/lines.js';
import { action, seedDoor } from '../../testing/door.js';
import { startServer } from '../../testing/server.js';
import { listPage } from './list.js';
import { CHANGES_PER_READ } from './setup.js';

const server = await startServer();
after(server.close);

const COUNT = 3 * CHANGES_PER_READ;
const WRITES = 6;

for (const form of [undefined, 'slim']) {
  test(`a ${form ?? 'whole'} list that races edits and scans ends up complete`, async () => {
    const door = await seedDoor(server, COUNT);
    const picks = fc.sample(fc.nat(COUNT - 1), { seed: 1, numRuns: 5000 });
    const some = count => picks.splice(0, count).map(at => door.tickets[at]);
    const expected = new Map(
      door.tickets.map(it => [it.id, [it.holderName, []]]),
    );
    async function write(holderName) {
      const scanned = some(300);
      const results = await door.send(
        ...scanned.map(it => action('checkin', it)),
      );
      results.forEach(({ id }, at) => expected.get(scanned[at].id)[1].push(id));
      const ids = [...new Set(some(100).map(({ id }) => id))];
      for (const id of ids) expected.get(id)[0] = holderName;
      await server.services.writer.alone(door.event.id, commit =>
        commit.updateTickets(ids.map(id => ({ id, holderName }))),
      );
    }

    const held = new Map();
    let page = { more: true };
    for (let round = 0; round < WRITES || page.more; round += 1) {
      if (round < WRITES) await write(`Round ${round}`);
      const from = { cursor: page.cursor, form, limit: 1 };
      page = (await listPage(server.db, door.event.id, from)).changes;
      const { read } = createLineFormat(page.parts);
      const rows = page.lines?.map(lines => read(...lines)) ?? page.tickets;
      for (const { id, holderName, actions } of rows) {
        held.set(id, [holderName, actions.map(it => it.id)]);
      }
      for (const { ticketId, id } of page.actions ?? [])
        held.get(ticketId)?.[1].push(id);
    }
    const plain = list =>
      new Map(
        Array.from(list, ([id, [name, ids]]) => [
          id,
          [name, ...new Set(ids.sort())].join(),
        ]),
      );
    assert.deepEqual(plain(held), plain(expected));
  });
}
