import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../helpers/processes.js';

const BUNDLES_DIR = path.join(PROJECT_ROOT, 'frontend/dist/_expo/static/js');
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const HERMESC_FOLDER = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
}[`${process.platform} ${process.arch}`];

/** The compiler that React Native's own native builds use. */
function resolveHermesc() {
  const requireFromApp = createRequire(path.join(PROJECT_ROOT, 'frontend/package.json'));
  const requireFromReactNative = createRequire(requireFromApp.resolve('react-native/package.json'));
  const packageDir = path.dirname(requireFromReactNative.resolve('hermes-compiler/package.json'));
  return path.join(packageDir, 'hermesc', HERMESC_FOLDER, 'hermesc');
}

// Reads what `npm run build` exported. A source map lists every file that went into its bundle.
for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds the app, and nothing from dev/ or the tests`, async () => {
    const folder = path.join(BUNDLES_DIR, platform);
    const sources = [];
    for (const name of (await readdir(folder)).filter((file) => file.endsWith('.js'))) {
      const read = (file) => readFile(path.join(folder, file), 'utf8');
      assert.ok(!/@example\.test|\/dev\/mail/.test(await read(name)), `${name} holds a test login`);
      sources.push(...JSON.parse(await read(`${name}.map`)).sources);
    }

    const ours = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ours.some((source) => source.endsWith('frontend/App.js')));
    assert.deepEqual(
      ours.filter((source) => /(^|\/)(dev|test|bench|backend)\//.test(source)),
      [],
    );
  });
}

for (const platform of ['android', 'ios']) {
  const skip = !HERMESC_FOLDER && `hermesc has no build for ${process.platform} ${process.arch}`;
  test(`Hermes compiles the ${platform} bundle`, { skip }, async (context) => {
    const folder = path.join(BUNDLES_DIR, platform);
    const bundle = (await readdir(folder)).find((file) => file.endsWith('.js'));
    const outputDir = await mkdtemp(path.join(tmpdir(), 'askaround-hermes-'));
    context.after(() => rm(outputDir, { recursive: true }));

    const output = path.join(outputDir, 'index.hbc');
    const args = ['-emit-binary', '-O', '-w', '-out', output, path.join(folder, bundle)];
    await promisify(execFile)(resolveHermesc(), args);
    assert.equal((await readFile(output)).readBigUInt64LE(), HERMES_MAGIC);
  });
}
