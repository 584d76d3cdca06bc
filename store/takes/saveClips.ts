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
import {selectIsTakeActive} from '../recording/slice';
import type {AppThunk} from '../types';
import {ensureFreeBytes} from './freeSpace';
import {waitForIndexWrite} from './indexPersistence';
import {ensurePhotoAccess} from './photoAccess';
import {selectTakeById} from './selectors';
import {updateTake} from './slice';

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
    const requiredBytes = getRequiredBytes(clip.sizeBytes, isTakeActive);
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
