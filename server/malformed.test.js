import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { CALLERS } from './testing/cast.js';
import { paramsOf, startRig } from './testing/routeRig.js';
import { ROUTE_TABLE } from './testing/routeTable.js';

const rig = await startRig();
after(rig.close);
const untouched = await rig.newScene();

const asCursor = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

const ODD_TEXTS = [
  ...['', '\0', '\ud800', '%_\\\'"', '__proto__', 'x'.repeat(10_000)],
  randomUUID(),
];
const ODD_SCALARS = [...ODD_TEXTS, -1, 0.5, 2 ** 31, 1e308, null];
// `true` comes last, since it can confirm the deletion of the caller.
const ODD_JSON = [
  ...ODD_SCALARS,
  [],
  [null],
  {},
  { toString: 1, length: 1e9 },
  true,
];
const ODD_CURSORS = [1, 2, 3].flatMap(length =>
  ['', '\0', '\ud800', null, 1e308].map(odd =>
    asCursor(Array(length).fill(odd)),
  ),
);

const fieldsOf = schema => Object.keys(schema?.fields ?? {});

/** `value` with one odd value in it, for each place and each odd value. */
function* spoiled(value, moreKeys = []) {
  yield* ODD_JSON;
  if (typeof value !== 'object' || value instanceof FormData) return;
  for (const key of new Set([...Object.keys(value), ...moreKeys])) {
    for (const odd of spoiled(value[key] ?? undefined)) {
      yield Object.assign(structuredClone(value), { [key]: odd });
    }
  }
}

function* variantsOf(route, request) {
  const { querystring, body } = rig.schemas.get(route);
  for (const name of paramsOf(route)) {
    for (const odd of ODD_TEXTS) {
      yield { ...request, params: { ...request.params, [name]: odd } };
    }
  }
  for (const name of fieldsOf(querystring)) {
    const cursors = name === 'cursor' ? ODD_CURSORS : [];
    for (const odd of [...ODD_SCALARS, ...cursors]) {
      yield { ...request, query: { ...request.query, [name]: odd } };
    }
    const twice = ['1', '2'].map(value => [name, value]);
    yield { ...request, query: twice };
  }
  if (!request.body) return;
  for (const odd of spoiled(request.body, fieldsOf(body))) {
    yield { ...request, body: odd };
  }
}

/** Each request has ids of its own: a known id would skip the work. */
function withNewIds(variant, ownIds) {
  if (variant.body === undefined || variant.body instanceof FormData) {
    return variant;
  }
  const json = ownIds.reduce(
    (text, id) => text.replaceAll(id, randomUUID()),
    JSON.stringify(variant.body),
  );
  return { ...variant, body: JSON.parse(json) };
}

const idsIn = ({ body = null }) =>
  JSON.stringify(body).match(/[\da-f-]{36}/g) ?? [];

for (const [route, statuses, fill] of ROUTE_TABLE) {
  const takesInput =
    fill || paramsOf(route).length > 0 || rig.schemas.get(route)?.querystring;
  if (takesInput) {
    test(`no odd value in any place fails ${route}`, async () => {
      const scene = route.startsWith('GET') ? untouched : await rig.newScene();
      const caller =
        scene.people[CALLERS.findLast(name => statuses[name] < 400)];
      const request = await scene.request(fill);
      const lasting = idsIn(await scene.request(fill));
      const ownIds = idsIn(request).filter(id => !lasting.includes(id));
      const failed = [];
      for (const variant of variantsOf(route, request)) {
        const sent = withNewIds(variant, ownIds);
        const { status } = await rig.send(route, caller, sent);
        if (status >= 500) {
          const { params, ...rest } = sent;
          const path = paramsOf(route).map(name => params[name]);
          failed.push(JSON.stringify({ path, ...rest }).slice(0, 500));
        }
      }
      assert.deepEqual(failed, []);
    });
  }
}
