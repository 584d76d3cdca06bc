import type {Reducer} from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import {
  parseStoredJson,
  pickValidFields,
  type FieldSchemas,
} from '../domain/validation';
import {createRetryingTask} from '../helpers/createRetryingTask';
import type {KeyValueStorage} from '../services/KeyValueStorage';

const SCHEMA_VERSION = 1;

/**
 * The storage of one record. redux-persist would overwrite the record with the
 * defaults after a failed read, and would not repeat a failed write.
 */
function createRecordStorage(storage: KeyValueStorage): KeyValueStorage {
  let hasReadRecord = false;
  let writeLatestValue: () => Promise<void>;
  const requestWrite = createRetryingTask(() => writeLatestValue());
  return {
    async getItem(key) {
      const text = await storage.getItem(key).catch(() => storage.getItem(key));
      hasReadRecord = true;
      // redux-persist would treat an empty text as a missing record.
      return text === '' ? '{}' : text;
    },
    async setItem(key, value) {
      if (hasReadRecord) {
        writeLatestValue = () => storage.setItem(key, value);
        await requestWrite();
      }
    },
    removeItem: key => storage.removeItem(key),
  };
}

/**
 * Stores the fields named in `schemas` under `persist:<key>`. A field that an existing record lacks,
 * or that is invalid or unreadable, gets its value from `fallbacks`, or else keeps its default.
 */
export function persistFields<State extends object>(
  key: string,
  reducer: Reducer<State>,
  schemas: FieldSchemas<State>,
  storage: KeyValueStorage,
  fallbacks: Partial<State> = {},
): Reducer<State> {
  // The typings of redux-persist omit `deserialize`.
  const config: PersistConfig<State> & {deserialize(text: string): unknown} = {
    key,
    storage: createRecordStorage(storage),
    version: SCHEMA_VERSION,
    whitelist: Object.keys(schemas),
    // After a timeout, defaults would overwrite a record that is only slow to load.
    timeout: 0,
    deserialize: parseStoredJson,
    getStoredState: () =>
      getStoredState(config).catch(() => ({})) as Promise<PersistedState>,
    migrate: async stored =>
      (stored && {
        ...fallbacks,
        ...pickValidFields(schemas, stored),
      }) as PersistedState,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
