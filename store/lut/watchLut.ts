import {getErrorCode} from '../../domain/errors';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {waitForNextFrame} from '../../helpers/waitForNextFrame';
import {selectLogProfile} from '../camera/selectors';
import {watchSelector} from '../listeners';
import {selectActivePlan, selectIsTakeActive} from '../recording/slice';
import {settingsChanged} from '../settings';
import {toastShown} from '../toast';
import type {AppThunk, RootState} from '../types';
import {createTableLoader} from './createTableLoader';
import {
  getTableKey,
  selectIsBakeRequested,
  selectIsLutLocked,
  selectLutId,
  selectLutIntensity,
  selectTableRequest,
  type TableRequest,
} from './selectors';
import {loadedTableChanged, lutRemoved} from './slice';

function selectCurrentRequest(state: RootState): TableRequest | null {
  return selectTableRequest(state, selectLogProfile(state));
}

function selectCurrentTableKey(state: RootState): string | null {
  return getTableKey(selectCurrentRequest(state));
}

function fallBackToNone(lutId: string, errorCode: string): AppThunk {
  return (dispatch, getState) => {
    const isMissing = errorCode === 'lut/missing';
    if (selectLutId(getState()) === lutId) {
      dispatch(settingsChanged({lutId: null}));
      dispatch(
        toastShown({code: isMissing ? 'lut/missing' : 'lut/loadFailed'}),
      );
    }
    if (isMissing) {
      dispatch(lutRemoved(lutId));
    }
  };
}

function watchTable(): AppThunk {
  return (dispatch, getState, {recorder}) => {
    const loadTable = createTableLoader();
    const updateTable = async (): Promise<void> => {
      const request = selectCurrentRequest(getState());
      const key = getTableKey(request);
      if (key !== null && key === getState().lut.loadedTableKey) {
        return;
      }
      try {
        const table = request && (await dispatch(loadTable(request)));
        if (key === selectCurrentTableKey(getState())) {
          dispatch(loadedTableChanged(null));
          await recorder.setLut(table);
          dispatch(loadedTableChanged(key));
        }
      } catch (error) {
        if (request) {
          dispatch(fallBackToNone(request.lutId, getErrorCode(error)));
        }
      }
    };
    dispatch(
      watchSelector(selectCurrentTableKey, createCoalescedTask(updateTable)),
    );
  };
}

function watchIntensity(): AppThunk {
  return (dispatch, getState, {recorder}) => {
    const sendIntensity = (): Promise<void> =>
      recorder.setLutIntensity(selectLutIntensity(getState()));
    dispatch(
      watchSelector(
        selectLutIntensity,
        createCoalescedTask(async () => {
          await sendIntensity();
          await waitForNextFrame();
        }),
      ),
    );
    // A value that still waits for its frame must arrive before `start` fixes the intensity.
    dispatch(
      watchSelector(selectIsLutLocked, isLocked => isLocked && sendIntensity()),
    );
  };
}

/** A take that starts before its table has loaded is recorded in log, which can still be graded, and the user is told. */
function watchSkippedBake(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      watchSelector(selectIsTakeActive, () => {
        const state = getState();
        if (selectActivePlan(state)?.isLog && selectIsBakeRequested(state)) {
          dispatch(toastShown({code: 'lut/bakeSkipped'}));
        }
      }),
    );
}

/** Keeps the native table and intensity equal to the stored choice. */
export function watchLut(): AppThunk {
  return dispatch => {
    dispatch(watchTable());
    dispatch(watchIntensity());
    dispatch(watchSkippedBake());
  };
}
