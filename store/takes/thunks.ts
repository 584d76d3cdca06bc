import {hasPartialClip} from '../../domain/take/takeQueries';
import {markForDeletion} from '../../domain/take/transitions';
import type {Take} from '../../domain/take/types';
import {waitUntil} from '../listeners';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {queueJobs} from './jobs';
import {openExternalApp} from './openExternalApp';
import {checkPhotoAccess} from './photoAccess';
import {
  selectSavableTakes,
  selectTakeEntries,
  selectTakeJobs,
  selectTakesNotInPhotos,
} from './selectors';
import {updateTake} from './slice';

/** Without access, a save still answers a recovery, and still finalizes a clip so that it can be shared. */
function needsOnlyPhotoAccess(take: Take): boolean {
  return take.state === 'savedLocalOnly' && !hasPartialClip(take);
}

/** Resolves with whether the take is in Photos when its job ends. */
function waitForSave(takeId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntil(state => !selectTakeJobs(state)[takeId]));
    return selectTakeEntries(getState()).some(
      ({id, state}) => id === takeId && state === 'saved',
    );
  };
}

function saveTakes(takeIds: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, {permissions}) => {
    const isBlocked = (await dispatch(checkPhotoAccess())) === 'blocked';
    // A running finalization of a recoverable take would end without the save.
    await dispatch(
      waitUntil(state =>
        takeIds.every(id => selectTakeJobs(state)[id] !== 'finalize'),
      ),
    );
    const takes = selectSavableTakes(getState()).filter(({id}) =>
      takeIds.includes(id),
    );
    const blockedTakes = isBlocked ? takes.filter(needsOnlyPhotoAccess) : [];
    dispatch(
      queueJobs(
        'save',
        takes.filter(take => !blockedTakes.includes(take)),
      ),
    );
    if (blockedTakes.length > 0) {
      await dispatch(openExternalApp(() => permissions.openSettings()));
      return;
    }
    const results = await Promise.all(
      takeIds.map(id => dispatch(waitForSave(id))),
    );
    // A take that reaches Photos leaves its list, so a toast confirms the save.
    if (results.length > 0 && results.every(isSaved => isSaved)) {
      dispatch(toastShown({code: 'takes/saved'}));
    }
  };
}

/** Saves a `recoverable` or `savedLocalOnly` take. A retry opens the system settings if photo access is blocked. */
export function saveTake(takeId: string): AppThunk<Promise<void>> {
  return saveTakes([takeId]);
}

/** Like `saveTake`, for every take that can be saved. */
export function saveAllTakes(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(saveTakes(selectSavableTakes(getState()).map(({id}) => id)));
}

export function discardTake(takeId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectTakesNotInPhotos(getState()).some(({id}) => id === takeId)) {
      dispatch(updateTake(takeId, take => markForDeletion(take, Date.now())));
    }
  };
}
