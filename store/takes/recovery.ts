import {createSelector} from '@reduxjs/toolkit';
import {getRecoveryCause} from '../../domain/take/takeQueries';
import {createRetryingTask} from '../../helpers/createRetryingTask';
import {watchSelector} from '../listeners';
import {openScreen} from '../navigation';
import {refreshPermissions, selectHasCaptureAccess} from '../permissions';
import {selectIsTakeActive} from '../recording/slice';
import {selectIsForeground} from '../system';
import type {AppThunk, RootState} from '../types';
import {queueJobs} from './jobs';
import {
  selectRecoveryTakes,
  selectSharingTakeIds,
  selectTakeJobs,
} from './selectors';
import {recoveryDueChanged} from './slice';

const selectUnansweredTakes = createSelector(
  [selectRecoveryTakes, selectTakeJobs],
  (takes, jobs) => takes.filter(({id}) => !jobs[id]),
);

/**
 * Waits for all finalizations, so that several takes bring up the screen once, and
 * for the share sheet, because iOS dismisses a modal with the one that presents it.
 */
function selectCanOpenRecovery(state: RootState): boolean {
  return (
    state.takes.isRecoveryDue &&
    !Object.values(selectTakeJobs(state)).includes('finalize') &&
    selectSharingTakeIds(state).length === 0 &&
    selectIsForeground(state) &&
    !selectIsTakeActive(state)
  );
}

/** Revoking a permission interrupts a take or kills the process, and that take is saved without asking. */
function saveTakesAfterRevocation(): AppThunk {
  return (dispatch, getState) => {
    if (!selectHasCaptureAccess(getState())) {
      const interruptedTakes = selectUnansweredTakes(getState()).filter(
        take =>
          take.state === 'recoverable' && getRecoveryCause(take) !== 'unknown',
      );
      dispatch(queueJobs('save', interruptedTakes));
    }
  };
}

function openRecovery(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectCanOpenRecovery(getState())) {
      return;
    }
    await Promise.allSettled([dispatch(refreshPermissions())]);
    dispatch(saveTakesAfterRevocation());
    if (!selectCanOpenRecovery(getState())) {
      return;
    }
    if (selectUnansweredTakes(getState()).length > 0) {
      await dispatch(openScreen({name: 'Recovery', params: {}}));
    }
    dispatch(recoveryDueChanged(false));
  };
}

/** Opens the Recovery screen once each time it becomes due, as soon as the app is in front with no running take. */
export function watchRecovery(): AppThunk {
  return dispatch => {
    dispatch(
      watchSelector(
        selectCanOpenRecovery,
        createRetryingTask(() => dispatch(openRecovery())),
      ),
    );
  };
}
