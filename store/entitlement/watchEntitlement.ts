import {watchSelector} from '../listeners';
import {selectIsTakeActive} from '../recording/slice';
import {selectIsForeground, selectIsOnline, watchForeground} from '../system';
import type {AppThunk, RootState} from '../types';
import {runQueuedRestore} from './billingRequests';
import {selectIsRequestQueued} from './billingSlice';
import {applyTransaction, verifyEntitlement} from './verification';

/** The result is a toast, which needs the foreground and must not cover a take. */
function selectCanRestore(state: RootState): boolean {
  return (
    selectIsOnline(state) &&
    selectIsForeground(state) &&
    !selectIsTakeActive(state)
  );
}

/** Dispatch it before `watchSession`, so that an offline launch plans its first session with the aged cache. */
export function watchEntitlement(): AppThunk {
  return (dispatch, getState, {billing}) => {
    const startVerification = (): Promise<void> =>
      dispatch(verifyEntitlement());
    billing.addEntitlementListener(entitlement =>
      dispatch(applyTransaction(entitlement)),
    );
    dispatch(watchSelector(selectIsOnline, startVerification));
    dispatch(watchForeground(startVerification));
    dispatch(
      watchSelector(selectCanRestore, async canRestore => {
        if (canRestore && selectIsRequestQueued(getState(), 'restore')) {
          await dispatch(runQueuedRestore());
        }
      }),
    );
  };
}
