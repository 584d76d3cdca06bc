import {getErrorCode} from '../../domain/errors';
import {
  CLIP_ORIENTATIONS,
  type ClipOrientation,
} from '../../domain/format/types';
import {getRequiredBytes} from '../../domain/take/storageRules';
import {getClipPath} from '../../domain/take/takePaths';
import {getClip} from '../../domain/take/takeQueries';
import {updateClip} from '../../domain/take/transitions';
import type {SaveErrorCode} from '../../domain/take/types';
import type {PermissionStatus} from '../../services/Permissions';
import {
  refreshPermissions,
  requestPermission,
  selectPermissionStatuses,
} from '../permissions';
import {selectIsTakeActive} from '../recording/slice';
import {selectIsForeground} from '../system';
import type {AppThunk} from '../types';
import {ensureFreeBytes} from './cleanup';
import {waitForIndexWrite} from './indexPersistence';
import {selectTakeById} from './selectors';
import {updateTake} from './slice';

/** Resolves with the last known status if the query fails. */
export function refreshPhotoStatus(): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, getState) => {
    await Promise.allSettled([dispatch(refreshPermissions())]);
    return selectPermissionStatuses(getState()).photos;
  };
}

/** Prompts if access was never requested, but not over a running take or from the background. */
function ensurePhotoAccess(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const status = await dispatch(refreshPhotoStatus());
    const canPrompt =
      selectIsForeground(getState()) && !selectIsTakeActive(getState());
    if (status === 'notRequested' && canPrompt) {
      return (await dispatch(requestPermission('photos'))) === 'granted';
    }
    return status === 'granted';
  };
}

function saveClip(
  takeId: string,
  orientation: ClipOrientation,
): AppThunk<Promise<SaveErrorCode | null>> {
  return async (dispatch, getState, {fileSystem, photoLibrary}) => {
    const take = selectTakeById(getState(), takeId);
    const clip = take && getClip(take, orientation);
    const path = clip && getClipPath(fileSystem.takesDirectory, clip);
    if (!path || clip.photoAssetId !== null) {
      return null;
    }
    if (!(await dispatch(ensurePhotoAccess()))) {
      return 'photos/denied';
    }
    const isTakeActive = selectIsTakeActive(getState());
    const requiredBytes = getRequiredBytes([clip], isTakeActive);
    if (!(await dispatch(ensureFreeBytes(requiredBytes)))) {
      return 'storage/full';
    }
    const photoAssetId = await photoLibrary.saveVideo(path);
    dispatch(
      updateTake(takeId, currentTake =>
        updateClip(currentTake, orientation, {photoAssetId}),
      ),
    );
    await dispatch(waitForIndexWrite());
    return null;
  };
}

/** Saves each finalized clip that is not in Photos. Never rejects; resolves with the first failure, or null. */
export function saveClips(
  takeId: string,
): AppThunk<Promise<SaveErrorCode | null>> {
  return async dispatch => {
    let firstErrorCode: SaveErrorCode | null = null;
    for (const orientation of CLIP_ORIENTATIONS) {
      const errorCode = await dispatch(saveClip(takeId, orientation)).catch(
        (error: unknown): SaveErrorCode =>
          getErrorCode(error) === 'photos/denied'
            ? 'photos/denied'
            : 'photos/saveFailed',
      );
      firstErrorCode ??= errorCode;
    }
    return firstErrorCode;
  };
}
