import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { writeCursor } from '@askaround/backend/src/core/paging.js';
import fc from 'fast-check';
import { startTestApi } from '../helpers/api.js';
import { ACTIONS, CALLS, makeCall, marketsOn } from '../helpers/callTable.js';

const api = await startTestApi();
after(api.close);
const marketFor = marketsOn(api);

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'; --",
    '{"',
    '$1',
    '__proto__',
    'constructor',
    '𝔘'.repeat(40),
    '﷽'.repeat(80),
    'x'.repeat(3000),
  ],
  ...[
    '1e400',
    'NaN',
    '0x10',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 10 ** 12, 1e308, 90, -180, true, null],
  ...[[], [null], [[]], ['\0'], {}, { toString: 1 }, { '\0': '\0' }, { offering: '\ud800' }],
];

const awkward = fc.constantFrom(...AWKWARD);
const malformed = fc.oneof(
  { arbitrary: awkward, weight: 6 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  { arbitrary: fc.oneof(awkward, fc.array(awkward, { maxLength: 4 })).map(writeCursor), weight: 2 },
);

function assertAnswered({ status, text }) {
  assert.notEqual(status, 500);
  if (status >= 400) assert.match(JSON.parse(text).error.message, /\w/);
}

for (const [name, { actor, sample }] of Object.entries(CALLS)) {
  const { query, body } = ACTIONS[name];

  test(`${name} answers malformed values without a fault`, async () => {
    const market = await marketFor(name);
    const fields = Object.keys({ unknown: 0, ...(query ?? body)?.shape, ...sample(market) });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), malformed, async (field, value) => {
        const isInPath = name.includes(`:${field}`);
        const given = isInPath
          ? encodeURIComponent(JSON.stringify(value).replaceAll('"', ''))
          : value;
        assertAnswered(await makeCall(market[actor], name, { ...sample(market), [field]: given }));
      }),
      { seed: Number(process.env.TEST_SEED ?? 8), numRuns: 16 * fields.length },
    );
  });
}

test('every route answers a broken address or body without a fault', async () => {
  const client = await api.signIn();
  const headers = { Authorization: `Bearer ${client.token}` };
  const bodies = [
    ...['{', 'null', '[]', '"text"', '['.repeat(100_000) + ']'.repeat(100_000)].map((body) => [
      'application/json',
      body,
    ]),
    ['application/json; charset=unknown', '{}'],
    ['multipart/form-data', '--'],
    ['multipart/form-data; boundary=x', '--x\r\nbroken'],
  ];
  for (const { method, path } of Object.values(ACTIONS).filter(
    (action) => action.method && action.body,
  )) {
    for (const [type, body] of bodies) {
      for (const id of [client.user.id, '%E0%A4%A']) {
        const response = await fetch(api.url + path.replaceAll(/:\w+/g, id), {
          method: method.toUpperCase(),
          body,
          headers: { ...headers, 'Content-Type': type },
        });
        assertAnswered({ status: response.status, text: await response.text() });
      }
    }
  }
});
