import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseHours } from '@askaround/backend/src/catalogue/hours/parseHours.js';
import { demoMarket } from '../demo/market/index.js';

test('every demo branch gets a schedule, except the one that is by appointment', () => {
  const hours = demoMarket().flatMap(({ branches }) => branches.map((branch) => branch.hours));
  assert.deepEqual(
    hours.filter((text) => !parseHours(text)),
    ['By appointment'],
  );
});
