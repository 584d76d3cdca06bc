import {MIN_FREE_BYTES_TO_START} from '../../domain/format/storageEstimate';
import {getRedundantClips} from '../../domain/take/retention';
import {updateClip} from '../../domain/take/transitions';
import type {Clip} from '../../domain/take/types';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {addAppListener} from '../listeners';
import {selectRoutes} from '../navigation';
import {recordingProgressed} from '../recording/slice';
import {refreshFreeBytes} from '../storage';
import type {AppThunk, RootState} from '../types';
import {selectIsSharing, selectTakeEntries} from './selectors';
import {updateTake} from './slice';

function selectIsPlaying(state: RootState, takeId: string): boolean {
  return selectRoutes(state).some(
    route => route.name === 'Player' && route.params.takeId === takeId,
  );
}

function findRedundantClips(state: RootState): Clip[] {
  return selectTakeEntries(state)
    .filter(
      ({id}) => !selectIsSharing(state, id) && !selectIsPlaying(state, id),
    )
    .flatMap(take => getRedundantClips(take, Date.now()));
}

function deleteLocalClip(clip: Clip): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {fileSystem}) => {
    const setFileState = (fileState: Clip['fileState']): void =>
      dispatch(
        updateTake(clip.takeId, take =>
          updateClip(take, clip.orientation, {fileState}),
        ),
      );
    // The state changes first, so that no share starts on a file that is being removed.
    setFileState('deleted');
    await fileSystem
      .remove(`${fileSystem.takesDirectory}/${clip.localUri}`)
      .catch(() => setFileState('ready'));
  };
}

/**
 * Deletes local clips that are in Photos until `requiredBytes` are free, and resolves
 * with whether they are. Unknown free space counts as enough: the write itself then decides.
 */
export function ensureFreeBytes(
  requiredBytes: number,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const attemptedClipIds = new Set<string>();
    while (((await dispatch(refreshFreeBytes())) ?? Infinity) < requiredBytes) {
      const clip = findRedundantClips(getState()).find(
        ({id}) => !attemptedClipIds.has(id),
      );
      if (!clip) {
        return false;
      }
      attemptedClipIds.add(clip.id);
      await dispatch(deleteLocalClip(clip));
    }
    return true;
  };
}

/** Frees space ahead of the automatic stop, so that no take ends for the sake of clips that are in Photos. */
export function watchFreeSpace(): AppThunk {
  return dispatch => {
    const requestFreeSpace = createCoalescedTask(async () => {
      await dispatch(ensureFreeBytes(MIN_FREE_BYTES_TO_START));
    });
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          recordingProgressed.match(action) &&
          action.payload.freeBytes < MIN_FREE_BYTES_TO_START &&
          findRedundantClips(state).length > 0,
        effect: requestFreeSpace,
      }),
    );
  };
}
