import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { startTestApi } from '../../../test/helpers/api.js';
import { bruteForce, summarizeRow } from '../../../test/helpers/bruteForce.js';
import { branch, inDays, ORIGIN, product, shop } from '../../../test/helpers/catalogue.js';
import { PROJECT_ROOT } from '../../../test/helpers/processes.js';
import { loadFile } from '../catalogue/loadFile.js';

let api, buyer;
before(async () => {
  api = await startTestApi();
  buyer = await api.signIn();
});
after(() => api.close());

const toText = (...lines) => lines.map((line) => JSON.stringify(line)).join('\n');

async function save(content) {
  const file = path.join(api.env.MEDIA_DIR, `${randomUUID()}.jsonl`);
  await writeFile(file, content);
  return file;
}

const load = async (content) => loadFile(api.db, await save(content), { currency: 'NGN' });

const runCommand = (...names) =>
  promisify(execFile)(process.execPath, ['dev/server/load.js', ...names], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...api.env, INIT_CWD: api.env.MEDIA_DIR },
  });

async function assertSearchable(line) {
  const search = { ...ORIGIN, businessId: line.id };
  const { items } = await buyer.get('/search', search);
  assert.notEqual(items.length, 0);
  assert.deepEqual(items.map(summarizeRow), bruteForce([line], search));
}

const countRows = () =>
  api.db.row('SELECT count(*), (SELECT count(*) FROM users) AS users FROM businesses');

async function assertRefused(content, message) {
  const earlier = await countRows();
  await assert.rejects(load(content), { message });
  assert.deepEqual(await countRows(), earlier);
}

test('the command loads a file named from where npm was run, ready to search', async () => {
  const far = branch(9000);
  const line = shop('Chain', {
    ownerEmail: buyer.user.email,
    branches: [2000, far],
    products: [
      'Everywhere',
      product('Far only', { at: [far] }),
      product('Boosted', { boosted: true }),
      product('Once boosted', { boostedUntil: inDays(-3) }),
      product('Sold out', { stock: 0 }),
      product('Paused', { active: false }),
    ],
  });
  const { stdout } = await runCommand(path.basename(await save(toText(line))));
  assert.match(stdout, /Loaded in \d+ s: businesses 1, branches 2, products 6/);
  await assertSearchable(line);
  assert.equal((await buyer.get('/businesses')).items[0].id, line.id);
});

test('the command fails in one line without a readable file', async () => {
  await assert.rejects(runCommand(), { code: 1, stderr: /^Usage: .*FILE\n$/ });
  await assert.rejects(runCommand('absent'), { code: 1, stderr: /^.*no such file.*absent'\n$/ });
});

test('a byte order mark, CRLF, blank lines and upper case change nothing', async () => {
  const lines = [shop('Café "Łódź" \\ {a,b}\u2028中古'), shop('Second')];
  const [first, second] = lines.map((line) =>
    JSON.stringify(line).replace(/[0-9a-f-]{36}|food|none/g, (found) => found.toUpperCase()),
  );
  await load(`\ufeff${first}\r\n\r\n  \r\n${second}\r\n`);
  for (const line of lines) {
    await assertSearchable(line);
    assert.equal((await buyer.get(`/businesses/${line.id}`)).name, line.name);
  }
});

test('a time means the same however its zone is spelled', async () => {
  const spellings = ['2030-01-31T18:00:00Z', '2030-01-31 19:00:00+01', '2030-01-31t12:30:00-0530'];
  const products = spellings.map((boostedUntil) => product('Item', { boostedUntil }));
  await load(toText(shop('Times', { products })));
  for (const { id } of products) {
    assert.equal((await buyer.get(`/products/${id}`)).boostedUntil, '2030-01-31T18:00:00.000Z');
  }
});

test('a file takes a branch’s schedule, closure and phone as the API does', async () => {
  const fields = { hours: 'Mon 8am-6pm', closedUntil: '2099-01-01', phone: '+234 000 555 0001' };
  const branches = [branch(100, fields), branch(200, { schedule: { sun: [['22:00', '03:00']] } })];
  await load(toText(shop('Hours', { branches })));
  const [typed, scheduled] = await Promise.all(
    branches.map(({ id }) => buyer.get(`/branches/${id}`)),
  );
  assert.deepEqual(
    [typed.schedule.mon, typed.closedUntil, typed.phone, scheduled.schedule.sun],
    [[['08:00', '18:00']], '2099-01-01', '+2340005550001', [['22:00', '03:00']]],
  );
});

test('a product is not shown from a branch where its file says that it is sold out', async () => {
  const near = branch(100);
  const rice = product('Rice', { soldOutAt: [near] });
  await load(toText(shop('Sold out', { branches: [near, 900], products: [rice] })));
  assert.equal((await buyer.get(`/products/${rice.id}`, ORIGIN)).distanceM, 900);
});

test('a file’s business is listed in the category of each of its products', async () => {
  const line = shop('Mixed', { products: ['Stew', product('Rice, 50 kg', { category: 'bulk' })] });
  await load(toText(line));
  assert.deepEqual((await buyer.get(`/businesses/${line.id}`)).categories, ['food', 'bulk']);
});

const withProduct = (given) => toText(shop('Bad', { products: [product('Item', given)] }));
const twin = product();

const BAD_LINES = {
  'cut-off JSON': ['{"id":', /not one business as JSON/],
  'text that is not UTF-8': [Buffer.from(toText(shop('Café')), 'latin1'), /UTF-8/],
  'a list': ['[]', /business: /],
  'a latitude past the pole': [
    toText(shop('Bad', { branches: [branch(0, { lat: 91 })] })),
    /branches\.0\.lat: Enter 90 or less/,
  ],
  'a price with decimals': [withProduct({ price: 12.5 }), /price: Enter a whole number/],
  'an unknown category': [withProduct({ category: 'toys' }), /category: Choose one of/],
  'a time with no zone': [withProduct({ boostedUntil: '2030-01-02T10:00' }), /with its zone/],
  'another business’s branch': [withProduct({ at: [branch()] }), /not a branch of this business/],
  'another business’s sold-out branch': [
    withProduct({ soldOutAt: [branch()] }),
    /not a branch of this business/,
  ],
  'a misspelt day': [
    toText(shop('Bad', { branches: [branch(0, { schedule: { monday: [] } })] })),
    /schedule: .*monday/,
  ],
  'an invisible name': [toText(shop('\u200b')), /name: This is required/],
  'a product listed twice': [toText(shop('Bad', { products: [twin, twin] })), /used on line 3/],
};

for (const [kind, [line, cause]] of Object.entries(BAD_LINES)) {
  test(`${kind} is named with its line, and nothing is loaded`, () =>
    assertRefused([toText(shop()), '\n\n', line], new RegExp(`^Line 3: .*${cause.source}`)));
}

test('a repeated id names both lines, and undoes the batches already stored', async () => {
  const lines = [1, 2, 3].map(() => shop('Large', { products: Array(7000).fill('Item') }));
  await assertRefused(toText(...lines, lines[1]), /^Line 4: .* already used on line 2\./);
});

test('an id that an earlier file loaded is named with its line', async () => {
  const loaded = shop();
  await load(toText(loaded));
  for (const field of ['id', 'branches', 'products']) {
    const again = toText(shop(), shop('Again', { [field]: loaded[field] }));
    await assertRefused(again, /^Line 2: .* is already in the database\./);
  }
});
