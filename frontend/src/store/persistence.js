import { LANGUAGES } from '@askaround/common/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import isPlainObject from 'lodash/isPlainObject';

const VERSION_KEY = 'storageVersion';

const isString = (value) => typeof value === 'string';
const isArrayOf = (isItem) => (value) => Array.isArray(value) && value.every(isItem);
const isRecordOf = (isItem) => (value) =>
  isPlainObject(value) && Object.values(value).every(isItem);
const isOfflineCache = isArrayOf((entry) => isString(entry.key) && Boolean(entry.data));

// What the app needs of each slice beyond its top-level type. A check that throws has failed.
const SHAPE_CHECKS = {
  session: ({ token, user }) => (token ? isString(token) && isString(user.id) : !user),
  preferences: ({ language }) => language === null || LANGUAGES.includes(language),
  position: ({ origin }) => origin === null || [origin.lat, origin.lng].every(Number.isFinite),
  searchHistory: ({ recent }) => isArrayOf(isString)(recent),
  searchCache: isOfflineCache,
  chatCache: isOfflineCache,
  outbox: isRecordOf(
    ({ queue, drafts }) => isArrayOf(isPlainObject)(queue) && isPlainObject(drafts),
  ),
  signIn: ({ email }) => isString(email),
  tokensToRevoke: isArrayOf(isString),
  unconfirmedWrites: isRecordOf(({ key }) => isString(key)),
};

function parseSliceState(slice, json) {
  const stored = JSON.parse(json);
  const initialState = slice.getInitialState();
  const hasType = Array.isArray(initialState) ? Array.isArray : isPlainObject;
  // Fields added since the state was stored take their initial values.
  const state = isPlainObject(stored) ? { ...initialState, ...stored } : stored;
  if (hasType(stored) && (SHAPE_CHECKS[slice.name]?.(state) ?? true)) return state;
  throw new TypeError(`stored state of slice "${slice.name}" has an invalid shape`);
}

/** Returns `{[slice.name]: state}`, or nothing if the slice is not stored or cannot be read. */
async function loadSlice(slice) {
  try {
    const json = await AsyncStorage.getItem(slice.name);
    return json && { [slice.name]: parseSliceState(slice, json) };
  } catch (error) {
    console.warn(`Discarding the stored state of slice "${slice.name}"`, error.name);
    await AsyncStorage.removeItem(slice.name).catch(console.warn);
    return null;
  }
}

const saveValue = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(console.error);

/**
 * Loads the stored state of `slices`. One unreadable slice affects no other. The stored version is
 * the number of `migrations` that have been applied.
 */
export async function loadState(slices, migrations) {
  const [storedVersion, ...loaded] = await Promise.all([
    AsyncStorage.getItem(VERSION_KEY).catch(() => null),
    ...slices.map(loadSlice),
  ]);
  const state = Object.assign({}, ...loaded);
  for (const migrate of migrations.slice(Number(storedVersion) || 0)) {
    const changes = migrate(state);
    Object.assign(state, changes);
    await Promise.all(Object.entries(changes).map(([name, value]) => saveValue(name, value)));
  }
  if (storedVersion !== String(migrations.length)) saveValue(VERSION_KEY, migrations.length);
  return state;
}

/** Middleware that stores each of `slices` under its name whenever it changes. */
export const createPersistenceMiddleware = (slices) => (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  const after = store.getState();
  for (const { name } of slices) {
    if (after[name] !== before[name]) saveValue(name, after[name]);
  }
  return result;
};
