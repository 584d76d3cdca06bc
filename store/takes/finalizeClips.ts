import {
  applyFinalization,
  getClipsToFinalize,
  hasNoFrames,
} from '../../domain/take/finalization';
import {getRequiredBytes} from '../../domain/take/storageRules';
import {
  getClipPath,
  getFinalizationPaths,
  getTakeDirectory,
  getTakeFilePath,
  getThumbnailName,
} from '../../domain/take/takePaths';
import {
  hasPartialClip,
  MISSING_ENTRY_CODE,
} from '../../domain/take/takeQueries';
import {markForDeletion, updateClip} from '../../domain/take/transitions';
import type {SaveErrorCode, Take} from '../../domain/take/types';
import {selectIsTakeActive} from '../recording/slice';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {ensureFreeBytes} from './cleanup';
import {selectTakeById} from './selectors';
import {updateTake} from './slice';

function removeEmptyTake({id, errorCode}: Take): AppThunk {
  return dispatch => {
    dispatch(
      updateTake(id, take =>
        markForDeletion({...take, state: 'failed'}, Date.now()),
      ),
    );
    if (errorCode !== MISSING_ENTRY_CODE) {
      dispatch(toastShown({code: 'recording/noFrames'}));
    }
  };
}

/** Resolves with whether a clip failed for lack of space. */
function runFinalization(take: Take): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {fileSystem, recorder}) => {
    const {takesDirectory} = fileSystem;
    const files = await fileSystem.listDirectory(
      getTakeDirectory(takesDirectory, take.id),
    );
    const fileNames = files.map(({name}) => name);
    const clips = getClipsToFinalize(take);
    const results = await recorder.finalizeTake(
      clips.map(({orientation}) =>
        getFinalizationPaths(takesDirectory, take, orientation, fileNames),
      ),
    );
    const resultByClipId = new Map(
      clips.map(({id}, index) => [id, results[index]]),
    );
    dispatch(
      updateTake(take.id, currentTake =>
        applyFinalization(currentTake, resultByClipId, files),
      ),
    );
    const finalizedTake = selectTakeById(getState(), take.id);
    if (finalizedTake && hasNoFrames(finalizedTake, files)) {
      dispatch(removeEmptyTake(finalizedTake));
    }
    return results.some(({error}) => error?.code === 'storage/full');
  };
}

function createThumbnails(takeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem, recorder}) => {
    const {takesDirectory} = fileSystem;
    for (const clip of selectTakeById(getState(), takeId)?.clips ?? []) {
      const clipPath = getClipPath(takesDirectory, clip);
      if (clipPath === null || clip.hasThumbnail) {
        continue;
      }
      const name = getThumbnailName(clip.orientation);
      const hasThumbnail = await recorder
        .createThumbnail(
          clipPath,
          getTakeFilePath(takesDirectory, takeId, name),
        )
        .then(
          () => true,
          () => false,
        );
      dispatch(
        updateTake(takeId, take =>
          updateClip(take, clip.orientation, {hasThumbnail}),
        ),
      );
    }
  };
}

/**
 * Finalizes the take's partial clips and creates its missing thumbnails. Never
 * rejects; resolves with the reason why a clip is still partial, or null.
 */
export function finalizeClips(
  takeId: string,
): AppThunk<Promise<SaveErrorCode | null>> {
  return async (dispatch, getState) => {
    const findPartialTake = (): Take | null => {
      const take = selectTakeById(getState(), takeId);
      return take && hasPartialClip(take) ? take : null;
    };
    const attemptFinalization = async (): Promise<boolean> => {
      const take = findPartialTake();
      return take ? dispatch(runFinalization(take)).catch(() => false) : false;
    };

    let isStorageFull = await attemptFinalization();
    if (isStorageFull) {
      const requiredBytes = getRequiredBytes(
        findPartialTake()?.clips.filter(clip => clip.fileState === 'partial') ??
          [],
        selectIsTakeActive(getState()),
      );
      await dispatch(ensureFreeBytes(requiredBytes));
      isStorageFull = await attemptFinalization();
    }
    await dispatch(createThumbnails(takeId));
    if (!findPartialTake()) {
      return null;
    }
    return isStorageFull ? 'storage/full' : 'clip/exportFailed';
  };
}
