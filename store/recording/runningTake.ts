import type {RecordingSummary} from 'bothways-recorder';
import {getInterruptionCode} from '../../domain/take/takeQueries';
import {endRecording} from '../../domain/take/transitions';
import {jobsQueued, updateTake} from '../takes/slice';
import type {AppThunk, RootState} from '../types';
import {
  recordingStatusChanged,
  selectActiveTakeId,
  selectRecordingStatus,
  takeEnded,
} from './slice';

export type RunningTake = {takeId: string; status: 'recording' | 'paused'};

/** Null while a take is starting or stopping, since the thunk that does so owns it then. */
export function findRunningTake(state: RootState): RunningTake | null {
  const takeId = selectActiveTakeId(state);
  const status = selectRecordingStatus(state);
  return takeId !== null && (status === 'recording' || status === 'paused')
    ? {takeId, status}
    : null;
}

export function setRunningStatus({takeId, status}: RunningTake): AppThunk {
  return dispatch => {
    dispatch(updateTake(takeId, take => ({...take, state: status})));
    dispatch(recordingStatusChanged(status));
  };
}

/** Hands a take whose files are closed to the background jobs, so that the next one can start. */
export function endTake(
  takeId: string,
  errorCode: string | null,
  summary: RecordingSummary | null,
): AppThunk {
  return dispatch => {
    dispatch(
      updateTake(takeId, take => endRecording(take, errorCode, summary)),
    );
    dispatch(jobsQueued({takeIds: [takeId], job: 'finalize'}));
    dispatch(takeEnded());
  };
}

/**
 * Adopts the recorder's state. An `interrupted` event only triggers this query: it names
 * no take, and can be missed, arrive before `start` resolves or arrive during the next take.
 */
export function synchronizeRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {recorder}) => {
    const queriedTake = findRunningTake(getState());
    if (!queriedTake) {
      return;
    }
    const recorderState = await recorder.getRecorderState().catch(() => null);
    const take = findRunningTake(getState());
    if (!recorderState || take?.takeId !== queriedTake.takeId) {
      return;
    }
    const {recordingState, interruption} = recorderState;
    if (recordingState === 'idle') {
      const code = getInterruptionCode(interruption?.reason ?? 'writerError');
      dispatch(endTake(take.takeId, code, interruption?.summary ?? null));
    } else if (
      recordingState !== 'closing' &&
      take.status === queriedTake.status
    ) {
      dispatch(setRunningStatus({...take, status: recordingState}));
    }
  };
}
