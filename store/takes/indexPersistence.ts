import {
  parseTakeIndex,
  serializeTakeIndex,
  TAKE_INDEX_KEY,
} from '../../domain/take/takeIndex';
import {createRetryingTask} from '../../helpers/createRetryingTask';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import {waitUntil, watchSelector} from '../listeners';
import type {AppThunk} from '../types';
import {indexWriteSettled} from './slice';

/** Resolves with the unvalidated entries that earlier launches stored. */
export type IndexReader = () => Promise<unknown[]>;

/** Reads that keep failing this often and for this long mean a damaged index, not a transient fault. */
const MAX_READ_FAILURE_COUNT = 4;
export const READ_TIMEOUT_MS = 30_000;

/**
 * Reads the index once. A failed read rejects, and the next call reads again. An index that
 * stays unreadable counts as empty, so that the takes are recovered from their directories.
 */
export function createIndexReader(storage: KeyValueStorage): IndexReader {
  const deadlineMs = Date.now() + READ_TIMEOUT_MS;
  let failureCount = 0;
  let pendingEntries: Promise<unknown[]> | null = null;
  const handleFailure = (error: unknown): unknown[] => {
    failureCount += 1;
    if (failureCount >= MAX_READ_FAILURE_COUNT && Date.now() >= deadlineMs) {
      return [];
    }
    pendingEntries = null;
    throw error;
  };
  return () =>
    (pendingEntries ??= storage
      .getItem(TAKE_INDEX_KEY)
      .then(parseTakeIndex, handleFailure));
}

function writeIndex(readIndex: IndexReader): AppThunk<Promise<void>> {
  return async (dispatch, getState, {keyValueStorage}) => {
    let {revision} = getState().takes;
    try {
      // Nothing is written before the index is read, because the write would drop the stored entries.
      const storedEntries = await readIndex();
      const {takes} = getState();
      revision = takes.revision;
      // The stored entries pass through, so that a new take does not wait for their reconciliation.
      const entries = takes.isLoaded
        ? takes.entries
        : [...storedEntries, ...takes.entries];
      await keyValueStorage.setItem(
        TAKE_INDEX_KEY,
        serializeTakeIndex(entries),
      );
    } finally {
      dispatch(indexWriteSettled(revision));
    }
  };
}

/** Writes the whole index after each change, one write at a time. */
export function watchIndex(readIndex: IndexReader): AppThunk {
  return dispatch => {
    const requestWrite = createRetryingTask(() =>
      dispatch(writeIndex(readIndex)),
    );
    dispatch(
      watchSelector(
        state => state.takes.revision,
        revision => revision > 0 && requestWrite(),
      ),
    );
  };
}

/**
 * Resolves when the write of every change so far has succeeded or failed. A failure
 * blocks no recording or save, because a directory without an entry is recovered.
 */
export function waitForIndexWrite(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {revision} = getState().takes;
    return dispatch(
      waitUntil(state => state.takes.settledRevision >= revision),
    );
  };
}
