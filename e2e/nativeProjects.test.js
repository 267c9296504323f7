// What `expo prebuild` writes for Xcode and Gradle. It needs neither of them.
import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { ROOT, runExpo } from '../scripts/shell.js';

// A copy, since prebuild also changes package.json.
const copy = mkdtempSync(path.join(tmpdir(), 'foyer-native-'));
after(() => rmSync(copy, { recursive: true }));
for (const part of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
  cpSync(path.join(ROOT, 'app', part), path.join(copy, part), {
    recursive: true,
  });
}
symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
runExpo(['prebuild', copy, '--no-install']);

const read = file => readFileSync(path.join(copy, file), 'utf8');
const info = read('ios/Foyer/Info.plist');
const manifest = read('android/app/src/main/AndroidManifest.xml');

test('iOS uses the scene life cycle, without which it dies at launch', () => {
  assert.match(info, /<key>UIApplicationSceneManifest<\/key>/);
  assert.match(info, /<key>UISceneDelegateClassName<\/key>/);
});

test('iOS has a purpose for everything that its libraries link', () => {
  for (const use of [
    'Camera',
    'PhotoLibrary',
    'LocationWhenInUse',
    'LocationAlwaysAndWhenInUse',
    'Microphone',
    'Motion',
    'LocalNetwork',
  ]) {
    assert.match(
      info,
      new RegExp(`<key>NS${use}UsageDescription</key>\\s*<string>Foyer `),
    );
  }
});

test('iOS asks for no remote push', () => {
  assert.doesNotMatch(read('ios/Foyer/Foyer.entitlements'), /aps-environment/);
});

test('Android keeps its activity when a keyboard scanner wakes', () => {
  const handled = /android:configChanges="([^"]+)"/
    .exec(manifest)[1]
    .split('|');
  for (const change of ['keyboard', 'keyboardHidden', 'navigation']) {
    assert.ok(handled.includes(change), change);
  }
});

test('Android trusts installed authorities, and plain http only in debug builds', () => {
  const name = /android:networkSecurityConfig="@xml\/(\w+)"/.exec(manifest)[1];
  const policy = build => read(`android/app/src/${build}/res/xml/${name}.xml`);
  assert.match(
    policy('main'),
    /<certificates src="system" \/>\s*<certificates src="user" \/>/,
  );
  assert.match(policy('main'), /cleartextTrafficPermitted="false"/);
  assert.match(policy('debug'), /cleartextTrafficPermitted="true"/);
});

test('Android asks neither to record nor to change settings', () => {
  for (const right of ['RECORD_AUDIO', 'WRITE_SETTINGS']) {
    assert.match(
      manifest,
      new RegExp(`permission\\.${right}" tools:node="remove"`),
    );
  }
});
