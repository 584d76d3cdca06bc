import {createSelector} from '@reduxjs/toolkit';
import {
  findReplacedTakes,
  getDeletionTimeMs,
} from '../../domain/take/retention';
import {getTakeDirectory} from '../../domain/take/takePaths';
import {markForDeletion} from '../../domain/take/transitions';
import type {Take} from '../../domain/take/types';
import {createRetryingTask} from '../../helpers/createRetryingTask';
import type {Route} from '../../services/Navigator';
import {watchSelector} from '../listeners';
import {selectRoutes} from '../navigation';
import type {AppThunk} from '../types';
import {waitForIndexWrite} from './indexPersistence';
import {
  selectSharingTakeIds,
  selectTakeEntries,
  selectTakeJobs,
} from './selectors';
import {takeRemoved, updateTake} from './slice';

/** A sheet that opened without a take can show any take that arrives. */
function isShowingTake(route: Route, takeId: string): boolean {
  return (
    (route.name === 'LatestTake' || route.name === 'Player') &&
    (route.params.takeId ?? takeId) === takeId
  );
}

/** The entries whose files no screen, share or job uses. */
const selectUnusedTakes = createSelector(
  [selectTakeEntries, selectTakeJobs, selectRoutes, selectSharingTakeIds],
  (entries, jobs, routes, sharingTakeIds) =>
    entries.filter(
      ({id}) =>
        !jobs[id] &&
        !sharingTakeIds.includes(id) &&
        !routes.some(route => isShowingTake(route, id)),
    ),
);

function markReplacedTakes(): AppThunk {
  return (dispatch, getState) => {
    const unusedTakes = selectUnusedTakes(getState());
    findReplacedTakes(selectTakeEntries(getState()))
      .filter(take => unusedTakes.includes(take))
      .forEach(({id}) =>
        dispatch(updateTake(id, take => markForDeletion(take, Date.now()))),
      );
  };
}

/** The entry goes last, so that an interrupted deletion is resumed instead of offered for recovery. */
function deleteTake({id}: Take): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {fileSystem}) => {
    await dispatch(waitForIndexWrite());
    await fileSystem.remove(getTakeDirectory(fileSystem.takesDirectory, id));
    dispatch(takeRemoved(id));
  };
}

/** Deletes replaced and discarded takes as soon as nothing needs their files. */
export function watchCleanup(onSpaceFreed: () => void): AppThunk {
  return (dispatch, getState) => {
    let deletionTimer: ReturnType<typeof setTimeout> | undefined;
    const requestCleanup = createRetryingTask(async () => {
      clearTimeout(deletionTimer);
      dispatch(markReplacedTakes());
      const nowMs = Date.now();
      const takes = selectUnusedTakes(getState());
      const nextTimeMs = Math.min(
        ...takes.map(getDeletionTimeMs).filter(timeMs => timeMs > nowMs),
      );
      if (nextTimeMs !== Infinity) {
        deletionTimer = setTimeout(requestCleanup, nextTimeMs - nowMs);
      }
      const deletions = takes
        .filter(take => getDeletionTimeMs(take) <= nowMs)
        .map(take => dispatch(deleteTake(take)));
      const results = await Promise.allSettled(deletions);
      if (results.some(({status}) => status === 'fulfilled')) {
        onSpaceFreed();
      }
      // Rejects if a deletion failed, which schedules the retry.
      await Promise.all(deletions);
    });
    dispatch(watchSelector(selectUnusedTakes, requestCleanup));
  };
}
