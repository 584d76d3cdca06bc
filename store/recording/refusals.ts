import {toastShown} from '../toast';
import type {AppThunk, RootState} from '../types';
import {selectIsTakeActive} from './slice';

/** Returns whether `selectIsLocked` refuses a change, and tells the user if it does. */
export function refuseIfLocked(
  selectIsLocked: (state: RootState) => boolean,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isLocked = selectIsLocked(getState());
    if (isLocked) {
      dispatch(toastShown({code: 'recording/lockedDuringTake'}));
    }
    return isLocked;
  };
}

export function refuseDuringTake(): AppThunk<boolean> {
  return refuseIfLocked(selectIsTakeActive);
}
