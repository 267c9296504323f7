import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Ajv from 'ajv/dist/2020.js';
import { CALLERS } from './testing/cast.js';
import { startRig } from './testing/routeRig.js';
import { ROUTE_TABLE } from './testing/routeTable.js';

const rig = await startRig();
after(rig.close);
const untouched = await rig.newScene();

const leaksIn = ({ text }, { secrets }, caller) =>
  Object.keys(secrets).filter(
    secret => text.includes(secret) && !secrets[secret].includes(caller),
  );

const { paths } = JSON.parse(
  (await rig.send('GET /openapi.json', {}, {})).text,
);
const ajv = new Ajv({ strict: false, validateFormats: false });

function assertAsDescribed(route, { status, text }) {
  if (status >= 300 || !rig.schemas.get(route).answer) return;
  const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  const { content } = paths[path][method.toLowerCase()].responses['2XX'];
  const fits = ajv.validate(
    content['application/json'].schema,
    JSON.parse(text),
  );
  assert.ok(fits, `${route}: ${ajv.errorsText()}`);
}

test('the table in testing/routeTable.js has every route, once', () => {
  assert.deepEqual(
    ROUTE_TABLE.map(([route]) => route).sort(),
    [...rig.schemas.keys()].sort(),
  );
});

for (const [route, statuses, fill] of ROUTE_TABLE) {
  test(`${route} answers each caller as the table says, and tells no secret`, async () => {
    const isRead = route.startsWith('GET');
    // Refusals go first, so that none is owed to an earlier caller's write.
    const turns = CALLERS.map(caller => [caller, statuses[caller]]).sort(
      ([, a], [, b]) => b - a,
    );
    const scene = isRead ? untouched : await rig.newScene();
    for (const [caller, status] of turns) {
      const request = await scene.request(fill);
      const answer = await rig.send(route, scene.people[caller], request);
      assert.equal(answer.status, status, `as ${caller}: ${answer.text}`);
      assert.deepEqual(leaksIn(answer, scene, caller), [], `as ${caller}`);
      assertAsDescribed(route, answer);
    }
  });
}

test("a draft's routes give nothing of it to anyone but its organizer", async () => {
  const scene = await rig.newScene();
  // These say only whether the caller's own list holds the id.
  const harmless = /^(GET|DELETE) .*favorite$/;
  const rows = ROUTE_TABLE.filter(
    ([route]) => route.includes('/events/:id') && !harmless.test(route),
  );
  for (const [route, , fill] of rows) {
    const request = await scene.request(fill);
    request.params.events = scene.draft.id;
    for (const caller of ['stranger', 'attendee', 'staff', 'rival']) {
      const answer = await rig.send(route, scene.people[caller], request);
      assert.ok([403, 404].includes(answer.status), `${route} as ${caller}`);
      assert.deepEqual(leaksIn(answer, scene, caller), [], route);
    }
  }
});
