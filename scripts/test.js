// `npm test` runs every stage but `browsers`. `npm test -- sqlite postgres door` runs the
// named stages, on the test files whose path holds one of the other words.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPostgres } from '../server/testing/postgres.js';
import { exportApp, run, runTool, sourceFiles } from './shell.js';

const words = process.argv.slice(2);
const STAGE_NAME =
  /^(lint|units|sqlite|postgres|screens|bundles|e2e|browsers)$/;
const chosenStages = words.filter(word => STAGE_NAME.test(word));
const filters = words.filter(word => !STAGE_NAME.test(word));

const ONE_BY_ONE = ['--test-concurrency=1', '--test-timeout=900000'];
const OTHER_BROWSERS = path.join('e2e', 'browsers');

function nodeTests(folders, { env, flags = [], without } = {}) {
  const files = folders
    .flatMap(sourceFiles)
    .filter(file => file.endsWith('.test.js'))
    .filter(file => !without || !file.startsWith(without))
    .filter(file => !filters.length || filters.some(f => file.includes(f)));
  if (files.length === 0) throw new Error('No test file matches.');
  run('node', ['--test', '--test-reporter=spec', ...flags, ...files], { env });
}

const stages = {
  lint() {
    runTool('prettier', ['--check', '--cache', '--log-level', 'warn', '.']);
    runTool('eslint', [
      ...['--ext', '.js,.jsx,.cjs', '--max-warnings', '0', '.'],
      ...['--cache', '--cache-location', 'node_modules/.cache/eslint'],
    ]);
  },
  units: () => nodeTests(['rules', 'app']),
  sqlite: () => nodeTests(['server']),
  async postgres() {
    const postgres = await startPostgres();
    try {
      nodeTests(['server'], { env: { TEST_POSTGRES_URL: postgres.url } });
    } finally {
      postgres.remove();
    }
  },
  screens: () => runTool('jest', filters, { cwd: 'app' }),
  bundles() {
    const output = mkdtempSync(path.join(tmpdir(), 'foyer-bundles-'));
    // Hermes' compiler ships for x64 Linux only.
    const isArmLinux = process.platform === 'linux' && process.arch !== 'x64';
    exportApp([
      ...['--platform', 'ios', '--platform', 'android', '--output-dir', output],
      ...(isArmLinux ? ['--no-bytecode'] : []),
    ]);
    rmSync(output, { recursive: true });
  },
  e2e: () =>
    nodeTests(['e2e'], {
      flags: ONE_BY_ONE,
      without: OTHER_BROWSERS,
    }),
  browsers: () => nodeTests([OTHER_BROWSERS], { flags: ONE_BY_ONE }),
};
// It needs Debian's Firefox and WebKitGTK, so it runs only when it is named.
const USUAL = Object.keys(stages).filter(name => name !== 'browsers');

const failed = [];
for (const name of chosenStages.length ? chosenStages : USUAL) {
  console.log(`\n== ${name} ==`);
  try {
    await stages[name]();
  } catch (error) {
    console.error(error.message);
    failed.push(name);
  }
}
if (failed.length > 0) {
  console.error(`\nFailed stages: ${failed.join(', ')}`);
  process.exitCode = 1;
}
