import { renderHookAsync } from '@testing-library/react-native';
import { useHasPassed, useMinutesLeft } from '../../src/hooks/useDeadline';
import { settle } from '../helpers/gestures';

async function renderDeadline(deadline) {
  const { result } = await renderHookAsync(() => [
    useHasPassed(deadline),
    useMinutesLeft(deadline),
  ]);
  return result;
}

const getTimeIn = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

test('a deadline counts down, passes, and never counts up', async () => {
  const result = await renderDeadline(getTimeIn(90));
  const states = [result.current];
  for (const seconds of [31, 60, 600]) {
    await settle(undefined, seconds * 1000);
    states.push(result.current);
  }
  expect(states).toEqual([
    [false, 2],
    [false, 1],
    [true, 0],
    [true, 0],
  ]);
});

test('a deadline that passed while the device slept is noticed within a second', async () => {
  const result = await renderDeadline(getTimeIn(3600));
  await settle(() => jest.setSystemTime(Date.now() + 3600_000), 1000);
  expect(result.current).toEqual([true, 0]);
});

test('a missing deadline has not passed', async () => {
  expect((await renderDeadline(null)).current).toEqual([false, 0]);
});
