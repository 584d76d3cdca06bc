import {
  applyFinalization,
  getClipsToFinalize,
  hasNoFrames,
} from '../../domain/take/finalization';
import {getRequiredBytes} from '../../domain/take/storageRules';
import {
  getFinalizationPaths,
  getTakeDirectory,
} from '../../domain/take/takePaths';
import {
  getMaxSizeBytes,
  getPartialClips,
  getUsableClips,
  hasPartialClip,
  MISSING_ENTRY_CODE,
} from '../../domain/take/takeQueries';
import {markForDeletion} from '../../domain/take/transitions';
import type {SaveErrorCode, Take} from '../../domain/take/types';
import {waitUntil} from '../listeners';
import {selectIsTakeActive} from '../recording/slice';
import {selectIsForeground} from '../system';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {ensureFreeBytes} from './freeSpace';
import {selectTakeById} from './selectors';
import {updateTake} from './slice';
import {createThumbnails} from './thumbnails';

function removeEmptyTake({id, errorCode, frameCount}: Take): AppThunk {
  return dispatch => {
    dispatch(
      updateTake(id, take =>
        markForDeletion({...take, state: 'failed'}, Date.now()),
      ),
    );
    if (errorCode !== MISSING_ENTRY_CODE) {
      // A take that had frames has lost its files, as after a restore from a backup.
      const code = frameCount ? 'takes/filesMissing' : 'recording/noFrames';
      dispatch(toastShown({code}));
    }
  };
}

/** A take that the user stopped is saved without the Recovery screen, which would name its missing clip. */
function reportUnreadableClip(take: Take): AppThunk {
  return dispatch => {
    if (take.errorCode === null && getUsableClips(take).length === 1) {
      dispatch(toastShown({code: 'takes/clipUnreadable'}));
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
    } else if (finalizedTake) {
      dispatch(reportUnreadableClip(finalizedTake));
    }
    return results.some(({error}) => error?.code === 'storage/full');
  };
}

/** Resolves with the reason why a clip is still partial, or null. */
function attemptFinalization(
  takeId: string,
): AppThunk<Promise<SaveErrorCode | null>> {
  return async (dispatch, getState) => {
    const findPartialTake = (): Take | null => {
      const take = selectTakeById(getState(), takeId);
      return take && hasPartialClip(take) ? take : null;
    };
    const take = findPartialTake();
    const isStorageFull =
      take && (await dispatch(runFinalization(take)).catch(() => false));
    if (!findPartialTake()) {
      return null;
    }
    return isStorageFull ? 'storage/full' : 'clip/exportFailed';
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
    let errorCode = await dispatch(attemptFinalization(takeId));
    const take = selectTakeById(getState(), takeId);
    if (take && errorCode === 'storage/full') {
      const requiredBytes = getRequiredBytes(
        getMaxSizeBytes(getPartialClips(take)),
        selectIsTakeActive(getState()),
      );
      await dispatch(ensureFreeBytes(requiredBytes));
    } else if (errorCode !== null) {
      // iOS aborts an export when it suspends the app.
      await dispatch(waitUntil(selectIsForeground));
    }
    if (errorCode !== null) {
      errorCode = await dispatch(attemptFinalization(takeId));
    }
    await dispatch(createThumbnails(takeId));
    return errorCode;
  };
}
