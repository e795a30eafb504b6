import range from 'lodash/range';
import {
  chatCacheSlice,
  MAX_JSON_LENGTH,
  MAX_UNPINNED_ENTRIES,
} from '../../src/store/offlineCacheSlices';

const { actions, reducer } = chatCacheSlice;

/** The keys that remain after saving `entries` in order, newest first. */
const listKeysAfterSaving = (entries) =>
  entries
    .reduce((state, entry) => reducer(state, actions.entrySaved(entry)), [])
    .map(({ key }) => key);

const createEntries = (count) => range(count).map((index) => ({ key: `key${index}`, data: {} }));

test('saving a key again replaces its entry and makes it the newest', () => {
  const [first, second] = createEntries(2);
  expect(listKeysAfterSaving([first, second, first])).toEqual(['key0', 'key1']);
});

test('the oldest entry is evicted past the entry limit', () => {
  const keys = listKeysAfterSaving(createEntries(MAX_UNPINNED_ENTRIES + 1));
  expect(keys).toHaveLength(MAX_UNPINNED_ENTRIES);
  expect(keys).not.toContain('key0');
});

test('the oldest entry is evicted past the size limit', () => {
  const data = 'a'.repeat(MAX_JSON_LENGTH * 0.4);
  const entries = createEntries(3).map((entry) => ({ ...entry, data }));
  expect(listKeysAfterSaving(entries)).toEqual(['key2', 'key1']);
});

test('a pinned entry is not evicted', () => {
  const pinnedEntry = { key: 'pinned', data: {}, pinned: true };
  const keys = listKeysAfterSaving([pinnedEntry, ...createEntries(MAX_UNPINNED_ENTRIES + 1)]);
  expect(keys).toContain('pinned');
});
