import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const GENERATED = new Set([
  'node_modules',
  'dist',
  '.expo',
  'generated',
  'android',
  'ios',
]);

/** Source files under a folder of the repository, as paths from its root. */
export function sourceFiles(folder) {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter(entry => !GENERATED.has(entry.name))
    .flatMap(entry => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(file) : [file];
    })
    .sort();
}

/** What the app is built from. */
export const appSources = () =>
  [...sourceFiles('app'), ...sourceFiles('rules')].filter(
    file => !/\.test\.|testing/.test(file),
  );

export function run(command, args, { cwd = '.', env } = {}) {
  const { status } = spawnSync(command, args, {
    cwd: path.join(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32',
  });
  if (status !== 0) throw new Error(`${command} ${args[0]} failed.`);
}

export function runTool(name, args, { cwd, env } = {}) {
  run(path.join(ROOT, 'node_modules/.bin', name), args, { cwd, env });
}

export function runExpo(args) {
  runTool('expo', args, {
    cwd: 'app',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}

export const exportApp = args => runExpo(['export', ...args]);
