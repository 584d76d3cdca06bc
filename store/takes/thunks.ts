import type {ClipOrientation} from '../../domain/format/types';
import {retainForShare} from '../../domain/take/retention';
import {getClipPath} from '../../domain/take/takePaths';
import {getPhotoAssetId} from '../../domain/take/takeQueries';
import {markForDeletion} from '../../domain/take/transitions';
import type {Take} from '../../domain/take/types';
import {waitUntil} from '../listeners';
import {selectIsTakeActive} from '../recording/slice';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {waitForIndexWrite} from './indexPersistence';
import {queueJobs} from './jobs';
import {refreshPhotoStatus} from './saveClips';
import {
  selectIsSharing,
  selectTakeById,
  selectTakeJobs,
  selectTakesNotInPhotos,
  selectUnsavedTakes,
} from './selectors';
import {shareEnded, shareStarted, updateTake} from './slice';

export type ShareResult = 'shared' | 'cancelled' | 'failed';
export type RecoveryResult = 'saved' | 'savedLocalOnly' | 'failed';

/** Leaving the app would interrupt a running take. */
function openExternalApp(open: () => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsTakeActive(getState())) {
      dispatch(toastShown({code: 'recording/lockedDuringTake'}));
      return;
    }
    await open().catch(() => dispatch(toastShown({code: 'takes/openFailed'})));
  };
}

function retrySaves(
  isIncluded: (take: Take) => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {permissions}) => {
    const status = await dispatch(refreshPhotoStatus());
    const canPrompt =
      status === 'notRequested' && !selectIsTakeActive(getState());
    if (status !== 'granted' && !canPrompt) {
      await dispatch(openExternalApp(() => permissions.openSettings()));
      return;
    }
    const takes = selectUnsavedTakes(getState()).filter(isIncluded);
    dispatch(queueJobs('save', takes));
    await dispatch(
      waitUntil(state => takes.every(({id}) => !selectTakeJobs(state)[id])),
    );
  };
}

/** Opens the system settings instead if photo access is blocked. */
export function retrySave(takeId: string): AppThunk<Promise<void>> {
  return retrySaves(({id}) => id === takeId);
}

/** Opens the system settings instead if photo access is blocked. */
export function retryAllSaves(): AppThunk<Promise<void>> {
  return retrySaves(() => true);
}

/** Resolves with the state that the take reaches, or null if `takeId` is not a recoverable take. */
export function saveRecoveredTake(
  takeId: string,
): AppThunk<Promise<RecoveryResult | null>> {
  return async (dispatch, getState) => {
    // A running finalization would end without the save.
    await dispatch(
      waitUntil(state => selectTakeJobs(state)[takeId] !== 'finalize'),
    );
    const take = selectTakeById(getState(), takeId);
    if (take?.state !== 'recoverable') {
      return null;
    }
    dispatch(queueJobs('save', [take]));
    await dispatch(waitUntil(state => !selectTakeJobs(state)[takeId]));
    const {entries} = getState().takes;
    const state = entries.find(({id}) => id === takeId)?.state ?? 'saved';
    return state === 'saved' || state === 'savedLocalOnly' ? state : 'failed';
  };
}

export function discardTake(takeId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectTakesNotInPhotos(getState()).some(({id}) => id === takeId)) {
      dispatch(updateTake(takeId, take => markForDeletion(take, Date.now())));
    }
  };
}

/** Shares the local files that the clips have now. They are kept until an hour after the sheet closes. */
export function shareTake(
  takeId: string,
  orientations: readonly ClipOrientation[],
): AppThunk<Promise<ShareResult>> {
  return async (dispatch, getState, {fileSystem, shareSheet}) => {
    if (selectIsSharing(getState(), takeId)) {
      return 'cancelled';
    }
    const paths = (selectTakeById(getState(), takeId)?.clips ?? [])
      .filter(({orientation}) => orientations.includes(orientation))
      .flatMap(clip => getClipPath(fileSystem.takesDirectory, clip) ?? []);
    if (paths.length === 0) {
      return 'failed';
    }
    const extendRetention = (): void =>
      dispatch(updateTake(takeId, take => retainForShare(take, Date.now())));
    dispatch(shareStarted(takeId));
    // Stored first, because the system can kill the app while the receiver is in front.
    extendRetention();
    await dispatch(waitForIndexWrite());
    const result = await shareSheet
      .shareFiles(paths)
      .catch((): ShareResult => 'failed');
    extendRetention();
    dispatch(shareEnded(takeId));
    return result;
  };
}

export function openInPhotos(takeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {photoLibrary}) => {
    const take = selectTakeById(getState(), takeId);
    const assetId = take && getPhotoAssetId(take);
    if (assetId !== null) {
      await dispatch(openExternalApp(() => photoLibrary.openGallery(assetId)));
    }
  };
}
