import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createShop, startSearchApi } from './support.js';

const directory = await mkdtemp(join(tmpdir(), 'askaround-words-'));
after(() => rm(directory, { recursive: true }));
const LOCAL_WORDS_FILE = join(directory, 'words.txt');
await writeFile(
  LOCAL_WORDS_FILE,
  '# Lagos\r\nOkada, motorcycle\r\n\r\nswallow > amala, pounded yam\r\n',
);

const { listResults, replaceCatalogue } = await startSearchApi({ env: { LOCAL_WORDS_FILE } });
await replaceCatalogue(createShop(100, ['Bajaj motorcycle', 'Used okada', 'Pounded yam', 'Amala']));

test('local synonyms find each other', async () => {
  for (const q of ['okadas', 'motorcycle']) {
    assert.deepEqual((await listResults(q)).matches, ['Bajaj motorcycle', 'Used okada']);
  }
});

test('a broader local word finds its narrower ones, which do not find each other', async () => {
  assert.deepEqual((await listResults('swallow')).matches, ['Pounded yam', 'Amala']);
  assert.deepEqual((await listResults('amala')).matches, ['Amala']);
});
