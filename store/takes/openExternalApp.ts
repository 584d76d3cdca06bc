import {refuseDuringTake} from '../recording/refusals';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';

/** Refuses during a take, which leaving the app would interrupt. */
export function openExternalApp(
  open: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (dispatch(refuseDuringTake())) {
      return;
    }
    await open().catch(() => dispatch(toastShown({code: 'takes/openFailed'})));
  };
}
