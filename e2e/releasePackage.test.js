// What `npm pack` would ship has to run with nothing else of the checkout.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../scripts/shell.js';
import { BUILD } from '../server/platform/webApp.js';

const SPECIFIER =
  /(?:\bfrom |\bimport[ (]|\brequire\(|import\.meta\.url\)\(\s*)'([^']+)'|new URL\(\s*'([^']+)',\s*import\.meta\.url/g;

const read = file => readFileSync(path.join(ROOT, file), 'utf8');
const { bin, dependencies } = JSON.parse(read('package.json'));
const [{ files }] = JSON.parse(
  execSync('npm pack --dry-run --json --ignore-scripts', { cwd: ROOT }),
);
const packed = files.map(file => file.path);

/** Each `{ file, name }` that the packed code imports or reads beside itself. */
const needs = packed
  .filter(file => /^(server|rules)\/.*\.js$/.test(file))
  .flatMap(file =>
    [...read(file).matchAll(SPECIFIER)].map(([, imported, beside]) => ({
      file,
      name: imported ?? `./${beside}`,
    })),
  );

test('every file that the packed code needs is packed', () => {
  const isPacked = ({ file, name }) => {
    const target = path.posix.join(file, '..', name).replace(/\/$/, '');
    return packed.some(it => it === target || it.startsWith(`${target}/`));
  };
  const local = needs.filter(({ name }) => name.startsWith('.'));
  assert.ok(local.some(({ file }) => file === bin.foyer));
  assert.deepEqual(
    local.filter(need => !isPacked(need)),
    [],
  );
});

test('the dependencies are the packages that the packed code imports', () => {
  const imported = needs
    .filter(({ name }) => !name.startsWith('.') && !isBuiltin(name))
    .map(({ name }) => name.match(/^(@[^/]+\/)?[^/]+/)[0]);
  assert.deepEqual(
    [...new Set(imported)].sort(),
    Object.keys(dependencies).sort(),
  );
});

test('the whole web app is packed', () => {
  const built = readdirSync(BUILD, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.relative(ROOT, path.join(entry.parentPath, entry.name)));
  assert.ok(built.includes('app/dist/sw.js'));
  assert.deepEqual(
    packed.filter(file => file.startsWith('app/')).sort(),
    built.sort(),
  );
});

test('no test is packed', () => {
  assert.deepEqual(
    packed.filter(file => /\.test\.|\/testing\//.test(file)),
    [],
  );
});
