import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../helpers/processes.js';

const APP_DIR = path.join(PROJECT_ROOT, 'frontend');
const requireFromApp = createRequire(path.join(APP_DIR, 'package.json'));
const { checkReleaseSettings } = requireFromApp('./scripts/checkReleaseSettings.cjs');

const runExpo = (args, env) =>
  promisify(execFile)(process.execPath, [requireFromApp.resolve('expo/bin/cli'), ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });

// Introspection runs the config plugins in memory, with neither platform's SDK.
const { stdout } = await runExpo(['config', '--type', 'introspect', '--json']);
const { ios, android } = JSON.parse(stdout)._internal.modResults;
const { manifest } = android.manifest;

test('iOS adopts the scene lifecycle', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('every iOS permission prompt is worded for the app, in English and French', () => {
  const french = requireFromApp('./assets/permissions.fr.json').ios;
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), Object.keys(french).sort());
  for (const key of keys) assert.match(ios.infoPlist[key], /^Askaround /);
});

test('Android asks only for the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not back up the session token', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('both platforms open askaround:// links', () => {
  const iosSchemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  const androidSchemes = manifest.application[0].activity[0]['intent-filter']
    .flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $['android:scheme']);
  assert.ok(iosSchemes.includes('askaround'));
  assert.ok(androidSchemes.includes('askaround'));
});

for (const apiUrl of ['', 'http://api.example.test']) {
  test(`the bundling step of a native release refuses the API address "${apiUrl}"`, async () => {
    const output = path.join(tmpdir(), `askaround-${process.pid}.bundle`);
    const args = ['export:embed', '--platform', 'android', '--dev', 'false'];
    await assert.rejects(
      runExpo([...args, '--bundle-output', output], { EXPO_PUBLIC_API_URL: apiUrl }),
      /needs an https URL in EXPO_PUBLIC_API_URL/,
    );
  });
}

const checkCommand = (command, apiUrl) => () =>
  checkReleaseSettings({ argv: command.split(' '), env: { EXPO_PUBLIC_API_URL: apiUrl } });

for (const command of ['run:android --variant release', 'run:ios --configuration Release']) {
  test(`expo ${command} needs an https API address`, () => {
    assert.throws(checkCommand(command), /EXPO_PUBLIC_API_URL, but it is not set/);
    assert.doesNotThrow(checkCommand(command, 'https://api.example.test'));
  });
}

for (const command of ['export --platform all', 'run:ios', 'export:embed --dev true']) {
  test(`expo ${command} needs no API address`, () => assert.doesNotThrow(checkCommand(command)));
}
