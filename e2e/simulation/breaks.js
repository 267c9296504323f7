// Makes one mistake at a time in a copy of the source, and fails unless the
// simulation catches each. Words on the command line pick breaks by name.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const COPIED = [
  'package.json',
  'app/door',
  'app/testing',
  'e2e/simulation',
  'rules',
  'server',
];

// By file: each break's name, the text that it replaces, and what it puts there.
const BREAKS = {
  'app/door/outbox/outbox.js': [
    ['confirms what it could not write', "outcome !== 'written'", 'false'],
    ['keeps a delivered walk-up’s name', 'withoutPerson(action)', 'action'],
  ],
  'app/door/outbox/recorder.js': [
    ['waits too long for the server', 'after(PATIENCE_MS', 'after(9000'],
    ['confirms a refused action', 'refusals.length === 0', 'true'],
  ],
  'app/door/door.js': [
    ['sends nothing again after a restore', 'outbox.beginEra(', '('],
    [
      'keeps its list after a restore',
      'marks.forget();\n    eraseList();',
      'marks.forget();',
    ],
  ],
  'app/door/screen/commands.js': [
    ['passes a limit that it knows', 'reason && reason !== despite', 'false'],
  ],
  'app/door/list/list.js': [
    ['counts a changed ticket twice', 'if (held) count(held, -1);', ''],
    ['drops actions when copies merge', '...older.actions, ', ''],
  ],
  'app/door/list/listStore.js': [
    [
      'stores a block only once',
      'unsaved[kind].clear();',
      'unsaved[kind].clear(), (unsaved[kind].add = () => {});',
    ],
  ],
  'app/door/sync/download.js': [
    ['takes a cursor across a gap', 'if (!followsOn) return false;', ''],
  ],
  'app/door/sync/serverClock.js': [
    ['trusts the phone’s clock', 'clock.now() + offset', 'clock.now()'],
  ],
  'app/door/sync/reports.js': [
    ['has a programming error', 'network.report(', 'network.missing('],
  ],
  'rules/door/fold.js': [
    [
      'lets a daily ticket in once only',
      'blocking = today',
      'blocking = first',
    ],
    ['ignores exits', 'isInside ? lastMove : null', 'today'],
    ['ignores the daily limit', 'if (!perDay) return owed;', 'return owed;'],
    ['takes a second payment', "kind === 'pay' && state.pay", 'false'],
  ],
  'rules/door/days.js': [
    ['ends the long day an hour early', 'found - 1', 'found'],
  ],
  'rules/door/arrival.js': [
    [
      'ignores a station’s hours',
      "isOpen(station, at) ? null : 'closed'",
      'null',
    ],
    ['oversells walk-ups unflagged', 'placesLeft < 1', 'false'],
  ],
  'server/features/door/batch.js': [
    ['stamps no void', 'stamps.void ?? null', 'null'],
    ['refuses no live action', 'live && refusalOf(', 'false && refusalOf('],
  ],
  'server/features/door/receive.js': [
    [
      'lets removed staff act',
      "isRemoved = role === 'removed'",
      'isRemoved = false',
    ],
  ],
  'server/features/door/scannedRecords.js': [
    ['judges a scan without its scope', 'inScope > 0', 'false'],
  ],
  'server/features/door/edits.js': [
    ['takes any edit', 'cutsOf(stored, event));', '[]);'],
  ],
};

/** The simulation's complaint about the copy, or undefined if it has none. */
function play(copy) {
  const { stdout } = spawnSync(
    process.execPath,
    ['e2e/simulation/simulation.test.js'],
    {
      cwd: copy,
      env: { HISTORIES: '2000', ...process.env },
      encoding: 'utf8',
    },
  );
  return /SEED=\d+ fails: .*/.exec(stdout)?.[0];
}

const words = process.argv.slice(2);
const isChosen = ([name]) =>
  words.length === 0 || words.some(word => name.includes(word));
const copy = mkdtempSync(path.join(tmpdir(), 'foyer-breaks-'));
try {
  for (const part of COPIED)
    cpSync(path.join(ROOT, part), path.join(copy, part), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
  for (const [name, breaks] of Object.entries(BREAKS)) {
    const file = path.join(copy, name);
    const source = readFileSync(file, 'utf8');
    for (const [mistake, right, wrong] of breaks.filter(isChosen)) {
      assert.ok(source.includes(right), `${name} no longer has: ${right}`);
      writeFileSync(file, source.replace(right, wrong));
      const complaint = play(copy);
      process.stdout.write(`${mistake}: ${complaint ?? 'NOT CAUGHT'}\n`);
      if (!complaint) process.exitCode = 1;
    }
    writeFileSync(file, source);
  }
} finally {
  rmSync(copy, { recursive: true });
}
