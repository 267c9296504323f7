// Two rounds of the drills that `npm run bench -- faults` runs fifty times.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Database from 'better-sqlite3';
import { drill } from '../bench/faults/drill.js';
import { FAULTS } from '../bench/faults/faults.js';
import { readConfig } from '../server/config.js';
import { sqliteFile } from '../server/platform/database/open.js';
import { startPostgres } from '../server/testing/postgres.js';

const SMALL = { rounds: 2, size: 1000 };
const postgres = await startPostgres();
after(postgres.remove);

const found = ({ faults }) =>
  Object.keys(faults).filter(name => faults[name] > 0);

for (const fault of Object.values(FAULTS).filter(one => !one.needsDisk)) {
  for (const database of fault.databases) {
    test(`${fault.title}, on ${database}: nothing is lost or doubled`, async () => {
      const outcome = await drill(fault, {
        ...SMALL,
        postgres: database === 'postgres' ? postgres : null,
      });
      assert.deepEqual(found(outcome), []);
      for (const promised of Object.values(outcome.told))
        assert.ok(promised.length > 0);
    });
  }
}

test('a drill notices a crash that damages the data', async () => {
  const damaging = {
    ...FAULTS.kill,
    async strike(scene) {
      await FAULTS.kill.strike(scene);
      const file = new Database(sqliteFile(readConfig(scene.envs[0])));
      file.exec(`
        update levels set sold = sold - 1 where name = 'General';
        update tickets set code = 'lost' where rowid = 1;`);
      file.close();
    },
  };
  assert.deepEqual(found(await drill(damaging, { ...SMALL, rounds: 1 })), [
    'Acknowledged tickets lost',
    'Tickets doubled',
    'Levels whose `sold` is not their tickets',
  ]);
});
