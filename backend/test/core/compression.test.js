import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, ORIGIN, shop } from '@askaround/test/helpers/catalogue.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();
await loadShops(
  api,
  shop('Ember', { products: Array.from({ length: 20 }, (_, index) => `Item ${index}`) }),
);

for (const [accepted, expected] of [
  ['gzip', 'gzip'],
  ['gzip, br', 'br'],
  ['identity', null],
]) {
  test(`a page of results for Accept-Encoding: ${accepted} has Content-Encoding: ${expected}`, async () => {
    const path = `/search?${new URLSearchParams(ORIGIN)}`;
    const response = await buyer.send('get', path, undefined, { 'Accept-Encoding': accepted });
    assert.equal(response.headers.get('Content-Encoding'), expected);
    assert.equal((await response.json()).items.length, 20);
  });
}
