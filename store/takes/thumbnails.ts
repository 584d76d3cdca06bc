import {
  getClipPath,
  getTakeFilePath,
  getThumbnailName,
} from '../../domain/take/takePaths';
import {updateClip} from '../../domain/take/transitions';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {watchSelector} from '../listeners';
import {selectIsForeground} from '../system';
import type {AppThunk} from '../types';
import {selectTakeById, selectTakes} from './selectors';
import {updateTake} from './slice';

/** Creates the take's missing thumbnails. Never rejects, because a clip is usable without one. */
export function createThumbnails(takeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem, recorder}) => {
    const {takesDirectory} = fileSystem;
    for (const clip of selectTakeById(getState(), takeId)?.clips ?? []) {
      const clipPath = getClipPath(takesDirectory, clip);
      if (clipPath === null || clip.hasThumbnail) {
        continue;
      }
      const name = getThumbnailName(clip.orientation);
      const [{status}] = await Promise.allSettled([
        recorder.createThumbnail(
          clipPath,
          getTakeFilePath(takesDirectory, takeId, name),
        ),
      ]);
      if (status === 'fulfilled') {
        dispatch(
          updateTake(takeId, take =>
            updateClip(take, clip.orientation, {hasThumbnail: true}),
          ),
        );
      }
    }
  };
}

/** Creates missing thumbnails on each return, because iOS can deny the video decoder to an app in the background. */
export function watchThumbnails(): AppThunk {
  return (dispatch, getState) => {
    const createAllThumbnails = createCoalescedTask(async () => {
      for (const {id} of selectTakes(getState())) {
        await dispatch(createThumbnails(id));
      }
    });
    dispatch(
      watchSelector(
        selectIsForeground,
        isForeground => isForeground && createAllThumbnails(),
      ),
    );
  };
}
