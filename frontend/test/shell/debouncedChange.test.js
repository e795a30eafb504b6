import { renderHook } from '@testing-library/react-native';
import { DEBOUNCE_MS, useDebouncedChange } from '../../src/hooks/useDebouncedChange';

function renderDebouncedChange() {
  const onChange = jest.fn();
  const hook = renderHook((text) => useDebouncedChange(text, '', onChange), { initialProps: '' });
  return { onChange, ...hook };
}

test('only the last value of a burst of typing is applied', () => {
  const { onChange, rerender } = renderDebouncedChange();
  rerender('ri');
  jest.advanceTimersByTime(DEBOUNCE_MS - 1);
  rerender('rice');
  jest.advanceTimersByTime(DEBOUNCE_MS);
  expect(onChange.mock.calls).toEqual([['rice']]);
});

test('a value equal to the applied one is not applied again', () => {
  const { onChange } = renderDebouncedChange();
  jest.advanceTimersByTime(DEBOUNCE_MS);
  expect(onChange).not.toHaveBeenCalled();
});

test('unmounting cancels a pending change', () => {
  const { onChange, rerender, unmount } = renderDebouncedChange();
  rerender('rice');
  unmount();
  jest.advanceTimersByTime(DEBOUNCE_MS);
  expect(onChange).not.toHaveBeenCalled();
});
