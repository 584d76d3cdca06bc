import type {DowngradeReason, RecordingPlan} from '../../domain/format/types';
import {addAppListener, watchSelector} from '../listeners';
import {selectTopScreen} from '../navigation';
import {toastShown} from '../toast';
import type {AppThunk, RootState} from '../types';
import {selectCurrentPlan, selectSessionStatus} from './selectors';
import {rejectionsCleared} from './slice';

function selectVisiblePlan(state: RootState): RecordingPlan | null {
  return selectTopScreen(state) === 'Home' &&
    selectSessionStatus(state) === 'running'
    ? selectCurrentPlan(state)
    : null;
}

/** Shows a toast for each new downgrade, once the Recorder is on top and the session has started. */
export function watchDowngrades(): AppThunk {
  return dispatch => {
    let announcedReasons: DowngradeReason[] = [];
    function announceDowngrade(plan: RecordingPlan | null): void {
      if (!plan) {
        return;
      }
      const {downgradeReasons, effectiveFormat: format} = plan;
      const reason = downgradeReasons.find(
        item => !announcedReasons.includes(item),
      );
      announcedReasons = downgradeReasons;
      if (reason) {
        dispatch(toastShown({code: 'format/downgraded', reason, format}));
      }
    }
    // A retry that ends in the same downgrade is reported again.
    dispatch(
      addAppListener({
        actionCreator: rejectionsCleared,
        effect: () => {
          announcedReasons = [];
        },
      }),
    );
    dispatch(watchSelector(selectVisiblePlan, announceDowngrade));
  };
}
