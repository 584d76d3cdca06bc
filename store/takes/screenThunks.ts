import {createSelector} from '@reduxjs/toolkit';
import {
  CLIP_ORIENTATIONS,
  type ClipOrientation,
} from '../../domain/format/types';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {selectTakeById, selectTakesNotInPhotos} from './selectors';
import {retryAllSaves, retrySave, saveRecoveredTake, shareTake} from './thunks';

export const selectSavableTakes = createSelector(
  [selectTakesNotInPhotos],
  takes => takes.filter(({state}) => state !== 'failed'),
);

/** Shows a toast if the share sheet fails. */
export function shareClips(
  takeId: string,
  orientations: readonly ClipOrientation[] = CLIP_ORIENTATIONS,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if ((await dispatch(shareTake(takeId, orientations))) === 'failed') {
      dispatch(toastShown({code: 'takes/shareFailed'}));
    }
  };
}

/** A take that reaches Photos leaves its list, so a toast confirms the save. */
function confirmSave(takeIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const remainingTakes = selectTakesNotInPhotos(getState());
    if (!remainingTakes.some(({id}) => takeIds.includes(id))) {
      dispatch(toastShown({code: 'takes/saved'}));
    }
  };
}

/** Saves a `recoverable` or `savedLocalOnly` take. */
export function saveTake(takeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectTakeById(getState(), takeId)?.state === 'recoverable') {
      await dispatch(saveRecoveredTake(takeId));
    } else {
      await dispatch(retrySave(takeId));
    }
    dispatch(confirmSave([takeId]));
  };
}

/** Saves every `recoverable` and `savedLocalOnly` take. */
export function saveAllTakes(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const takes = selectSavableTakes(getState());
    await Promise.all([
      ...takes
        .filter(({state}) => state === 'recoverable')
        .map(({id}) => dispatch(saveRecoveredTake(id))),
      dispatch(retryAllSaves()),
    ]);
    dispatch(confirmSave(takes.map(({id}) => id)));
  };
}
