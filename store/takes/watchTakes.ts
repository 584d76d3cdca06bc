import {createRetryingTask} from '../../helpers/createRetryingTask';
import {addAppListener, watchSelector} from '../listeners';
import {selectPermissionStatuses} from '../permissions';
import {takeEnded} from '../recording/slice';
import {refreshFreeBytes} from '../storage';
import {watchForeground} from '../system';
import type {AppThunk} from '../types';
import {watchCleanup} from './cleanup';
import {watchFreeSpace} from './freeSpace';
import {createIndexReader, watchIndex} from './indexPersistence';
import {queueJobs, watchJobs} from './jobs';
import {adoptUnindexedDirectories, loadTakes} from './reconcile';
import {watchRecovery} from './recovery';
import {selectAreTakesLoaded, selectUnsavedTakes} from './selectors';
import {recoveryDueChanged} from './slice';
import {watchThumbnails} from './thumbnails';

/** Repeats the saves that wait for access or space. Other failures are repeated only if `shouldRetryFailures` is set. */
function resumeSaves({shouldRetryFailures = false} = {}): AppThunk {
  return (dispatch, getState) => {
    const {photos} = selectPermissionStatuses(getState());
    const canSave = photos === 'granted' || photos === 'notRequested';
    const takes = selectUnsavedTakes(getState()).filter(({errorCode}) =>
      errorCode === 'photos/denied'
        ? canSave
        : errorCode === 'storage/full' || shouldRetryFailures,
    );
    dispatch(queueJobs('save', takes));
    void dispatch(refreshFreeBytes());
  };
}

/** Starts the background work on takes. Nothing here delays the camera or the next take. */
export function watchTakes(): AppThunk {
  return (dispatch, getState, {keyValueStorage}) => {
    const readIndex = createIndexReader(keyValueStorage);
    const resumeDeferredSaves = (): void => dispatch(resumeSaves());
    dispatch(watchIndex(readIndex));
    dispatch(watchJobs());
    dispatch(watchCleanup(resumeDeferredSaves));
    dispatch(watchFreeSpace());
    dispatch(watchThumbnails());
    dispatch(watchRecovery());
    dispatch(
      watchSelector(
        state => selectPermissionStatuses(state).photos,
        resumeDeferredSaves,
      ),
    );
    dispatch(watchForeground(resumeDeferredSaves));
    dispatch(
      addAppListener({actionCreator: takeEnded, effect: resumeDeferredSaves}),
    );
    const reconcileTakes = createRetryingTask(async () => {
      if (!selectAreTakesLoaded(getState())) {
        await dispatch(loadTakes(readIndex));
        dispatch(resumeSaves({shouldRetryFailures: true}));
        dispatch(recoveryDueChanged(true));
      }
      await dispatch(adoptUnindexedDirectories());
    });
    void reconcileTakes();
  };
}
