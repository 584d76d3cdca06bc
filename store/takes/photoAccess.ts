import {
  refreshPermissions,
  requestPermission,
  selectPermissionStatuses,
} from '../permissions';
import {selectIsTakeActive} from '../recording/slice';
import {selectIsForeground} from '../system';
import type {AppThunk} from '../types';

type PhotoAccess = 'granted' | 'requestable' | 'blocked';

/** Uses the last known status if the query fails. No prompt appears over a running take or from the background. */
export function checkPhotoAccess(): AppThunk<Promise<PhotoAccess>> {
  return async (dispatch, getState) => {
    await Promise.allSettled([dispatch(refreshPermissions())]);
    const state = getState();
    const {photos} = selectPermissionStatuses(state);
    if (photos === 'granted') {
      return 'granted';
    }
    const canPrompt = selectIsForeground(state) && !selectIsTakeActive(state);
    return photos === 'notRequested' && canPrompt ? 'requestable' : 'blocked';
  };
}

export function ensurePhotoAccess(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const access = await dispatch(checkPhotoAccess());
    return access === 'requestable'
      ? (await dispatch(requestPermission('photos'))) === 'granted'
      : access === 'granted';
  };
}
