import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { PROJECT_ROOT } from '../helpers/processes.js';

// Reads what `npm run build` exported. A source map lists every file that went into its bundle.
for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds the app, and nothing from dev/ or the tests`, async () => {
    const folder = path.join(PROJECT_ROOT, 'frontend/dist/_expo/static/js', platform);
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
