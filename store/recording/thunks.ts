import {v4 as generateId} from 'uuid';
import {CodedError, getErrorCode} from '../../domain/errors';
import {createRecordingConfig} from '../../domain/format/planRecordings';
import {MIN_FREE_BYTES_TO_START} from '../../domain/format/storageEstimate';
import type {RecordingPlan} from '../../domain/format/types';
import {createTake} from '../../domain/take/createTake';
import {
  getPartialName,
  getTakeDirectory,
  getTakeFilePath,
} from '../../domain/take/takePaths';
import {markForDeletion} from '../../domain/take/transitions';
import {
  selectNextPlans,
  selectSessionStatus,
  selectThermalState,
} from '../camera/selectors';
import {waitUntil} from '../listeners';
import {selectIsForeground} from '../system';
import {ensureFreeBytes} from '../takes/freeSpace';
import {waitForIndexWrite} from '../takes/indexPersistence';
import {takeStored, updateTake} from '../takes/slice';
import {toastShown, type ToastCode} from '../toast';
import type {AppThunk, RootState} from '../types';
import {
  endTake,
  findRunningTake,
  setRunningStatus,
  synchronizeRecording,
  type RunningTake,
} from './runningTake';
import {
  recordingStatusChanged,
  selectActivePlan,
  selectIsTakeActive,
  selectRecordingStatus,
  takeEnded,
  takeRequested,
  takeStarted,
} from './slice';

const START_FAILURE_TOASTS: Partial<Record<string, ToastCode>> = {
  'storage/full': 'recording/storageFull',
  'session/notRunning': 'recording/cameraNotReady',
};

function findRefusal(state: RootState): ToastCode | null {
  if (selectThermalState(state) === 'critical') {
    return 'recording/tooHot';
  }
  return selectSessionStatus(state) === 'running'
    ? null
    : 'recording/cameraNotReady';
}

/** Tries `plan`, and then each of `fallbackPlans` while the encoder rejects the previous one. */
function startWriters(
  takeId: string,
  plan: RecordingPlan,
  fallbackPlans: readonly RecordingPlan[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fileSystem, recorder}) => {
    const {takesDirectory} = fileSystem;
    dispatch(takeStored(createTake(takeId, Date.now(), plan, generateId)));
    await Promise.all([
      fileSystem.createDirectory(getTakeDirectory(takesDirectory, takeId)),
      dispatch(waitForIndexWrite()),
    ]);
    if (!selectIsForeground(getState())) {
      throw new CodedError('session/notRunning', 'isForeground is false');
    }
    try {
      await recorder.start(
        createRecordingConfig(plan, orientation =>
          getTakeFilePath(takesDirectory, takeId, getPartialName(orientation)),
        ),
      );
    } catch (error) {
      const [nextPlan, ...remainingPlans] = fallbackPlans;
      if (!nextPlan || getErrorCode(error) !== 'encoder/unsupported') {
        throw error;
      }
      dispatch(takeRequested({takeId, plan: nextPlan}));
      await dispatch(startWriters(takeId, nextPlan, remainingPlans));
    }
  };
}

/** A rejected `start` leaves no file, so the take holds nothing to recover. */
function abortStart(takeId: string, errorCode: string): AppThunk {
  return dispatch => {
    dispatch(
      updateTake(takeId, take =>
        markForDeletion({...take, state: 'failed', errorCode}, Date.now()),
      ),
    );
    dispatch(takeEnded());
    const code = START_FAILURE_TOASTS[errorCode] ?? 'recording/startFailed';
    dispatch(toastShown({code}));
  };
}

export function startRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsTakeActive(getState())) {
      return;
    }
    const refusal = findRefusal(getState());
    const [plan, ...fallbackPlans] = selectNextPlans(getState());
    if (refusal || !plan) {
      dispatch(toastShown({code: refusal ?? 'recording/cameraNotReady'}));
      return;
    }
    const takeId = generateId();
    dispatch(takeRequested({takeId, plan}));
    if (!(await dispatch(ensureFreeBytes(MIN_FREE_BYTES_TO_START)))) {
      dispatch(abortStart(takeId, 'storage/full'));
      return;
    }
    try {
      await dispatch(startWriters(takeId, plan, fallbackPlans));
    } catch (error) {
      dispatch(abortStart(takeId, getErrorCode(error)));
      return;
    }
    dispatch(takeStarted(Date.now()));
    await dispatch(synchronizeRecording());
  };
}

/** The status changes before the recorder answers, so that a second tap is ignored. */
function changeRunningStatus(
  status: RunningTake['status'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const take = findRunningTake(getState());
    const isRealTime =
      selectActivePlan(getState())?.timelapseIntervalSec === null;
    if (!take || take.status === status || !isRealTime) {
      return;
    }
    dispatch(setRunningStatus({...take, status}));
    await Promise.allSettled([
      status === 'paused' ? recorder.pause() : recorder.resume(),
    ]);
    // Needed after a success too: a query that overtakes the command restores the previous status.
    await dispatch(synchronizeRecording());
  };
}

export function pauseRecording(): AppThunk<Promise<void>> {
  return changeRunningStatus('paused');
}

export function resumeRecording(): AppThunk<Promise<void>> {
  return changeRunningStatus('recording');
}

/** Resolves when the files are closed. A take that an interruption closes meanwhile is saved like any other. */
export function stopRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    if (selectRecordingStatus(getState()) === 'starting') {
      await dispatch(
        waitUntil(state => selectRecordingStatus(state) !== 'starting'),
      );
    }
    const take = findRunningTake(getState());
    if (!take) {
      return;
    }
    dispatch(recordingStatusChanged('stopping'));
    const summary = await recorder.stop().catch(() => null);
    if (summary) {
      dispatch(endTake(take.takeId, null, summary));
      return;
    }
    // The files can still be open, so only the recorder's state ends the take.
    dispatch(setRunningStatus(take));
    await dispatch(synchronizeRecording());
    if (findRunningTake(getState())?.takeId === take.takeId) {
      dispatch(toastShown({code: 'recording/stopFailed'}));
    }
  };
}
