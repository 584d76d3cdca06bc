import {v4 as generateId} from 'uuid';
import {createUnindexedTake} from '../../domain/take/createTake';
import {reconcileFiles, reconcileState} from '../../domain/take/reconciliation';
import {parseTakeEntry} from '../../domain/take/takeIndex';
import {FILE_NAME_PATTERN, getTakeDirectory} from '../../domain/take/takePaths';
import {hasPartialClip} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import type {FileSystem} from '../../services/FileSystem';
import type {AppThunk} from '../types';
import type {IndexReader} from './indexPersistence';
import {queueJobs} from './jobs';
import {selectTakeEntries} from './selectors';
import {takesLoaded} from './slice';

/** Each listing yields the JavaScript thread, so that validating a long index blocks neither the camera nor a tap. */
async function loadStoredTakes(
  entries: readonly unknown[],
  fileSystem: FileSystem,
): Promise<Take[]> {
  const takeById = new Map<string, Take>();
  for (const entry of entries) {
    const storedTake = parseTakeEntry(entry, Date.now(), generateId);
    if (storedTake) {
      const take = await fileSystem
        .listDirectory(
          getTakeDirectory(fileSystem.takesDirectory, storedTake.id),
        )
        .then(
          files =>
            reconcileFiles(
              storedTake,
              files.map(({name}) => name),
            ),
          () => storedTake,
        );
      takeById.set(take.id, reconcileState(take, Date.now()));
    }
  }
  return [...takeById.values()];
}

export function loadTakes(readIndex: IndexReader): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {fileSystem}) => {
    const takes = await loadStoredTakes(await readIndex(), fileSystem);
    dispatch(takesLoaded(takes));
    const unfinishedTakes = takes.filter(
      take =>
        take.deleteAfter === null &&
        (take.state === 'finalizing' || hasPartialClip(take)),
    );
    dispatch(queueJobs('finalize', unfinishedTakes));
  };
}

/** A take of this launch has its entry before its directory, so it is never adopted. */
export function adoptUnindexedDirectories(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem}) => {
    const getTakeIds = (): string[] =>
      selectTakeEntries(getState()).map(({id}) => id);
    // A take can be deleted or created while the listing is in flight.
    const earlierTakeIds = getTakeIds();
    const entries = await fileSystem.listDirectory(fileSystem.takesDirectory);
    const knownTakeIds = new Set([...earlierTakeIds, ...getTakeIds()]);
    const takes = entries
      .filter(
        ({name, isDirectory}) =>
          isDirectory &&
          FILE_NAME_PATTERN.test(name) &&
          !knownTakeIds.has(name),
      )
      .map(({name, modifiedAtMs}) =>
        createUnindexedTake(name, modifiedAtMs, generateId),
      );
    dispatch(takesLoaded(takes));
    dispatch(queueJobs('finalize', takes));
  };
}
