import {isAwaitingRecovery} from '../../domain/take/takeQueries';
import {endFinalization, endSave} from '../../domain/take/transitions';
import type {Take} from '../../domain/take/types';
import {createCoalescedTask} from '../../helpers/createCoalescedTask';
import {watchSelector} from '../listeners';
import {refreshFreeBytes} from '../storage';
import type {AppThunk, RootState} from '../types';
import {finalizeClips} from './finalizeClips';
import {saveClips} from './saveClips';
import {selectTakeById, selectTakeJobs, selectTakes} from './selectors';
import {
  jobEnded,
  jobsQueued,
  recoveryDueChanged,
  updateTake,
  type TakeJob,
} from './slice';

/** Skips the takes that already have a job. */
export function queueJobs(job: TakeJob, takes: readonly Take[]): AppThunk {
  return (dispatch, getState) => {
    const jobs = selectTakeJobs(getState());
    const takeIds = takes.map(({id}) => id).filter(id => !jobs[id]);
    if (takeIds.length > 0) {
      dispatch(jobsQueued({takeIds, job}));
    }
  };
}

function endJob(takeId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(jobEnded(takeId));
    const take = selectTakeById(getState(), takeId);
    if (take && isAwaitingRecovery(take)) {
      dispatch(recoveryDueChanged(true));
    }
    void dispatch(refreshFreeBytes());
  };
}

function runFinalizeJob(takeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(finalizeClips(takeId));
    dispatch(updateTake(takeId, endFinalization));
    const take = selectTakeById(getState(), takeId);
    if (take && !isAwaitingRecovery(take)) {
      dispatch(jobsQueued({takeIds: [takeId], job: 'save'}));
    } else {
      dispatch(endJob(takeId));
    }
  };
}

/** Starts with another finalization attempt if a clip is still partial. */
function runSaveJob(takeId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const finalizationErrorCode = await dispatch(finalizeClips(takeId));
    const saveErrorCode = await dispatch(saveClips(takeId));
    dispatch(
      updateTake(takeId, take =>
        endSave(take, saveErrorCode ?? finalizationErrorCode),
      ),
    );
    dispatch(endJob(takeId));
  };
}

/** The newest take is first, so that it does not wait for a backlog. Discarded takes are last. */
function findNextTakeId(state: RootState, job: TakeJob): string | undefined {
  const jobs = selectTakeJobs(state);
  return [...selectTakes(state).map(({id}) => id), ...Object.keys(jobs)].find(
    takeId => jobs[takeId] === job,
  );
}

function startWorker(
  job: TakeJob,
  runJob: (takeId: string) => AppThunk<Promise<void>>,
): AppThunk {
  return (dispatch, getState) => {
    // The end of a job changes the queue, which triggers the next run.
    const runNextJob = createCoalescedTask(async () => {
      const takeId = findNextTakeId(getState(), job);
      if (takeId !== undefined) {
        await dispatch(runJob(takeId));
      }
    });
    dispatch(watchSelector(selectTakeJobs, runNextJob));
  };
}

/** Runs one finalization and one save at a time, so that a long save delays no recovery. */
export function watchJobs(): AppThunk {
  return dispatch => {
    dispatch(startWorker('finalize', runFinalizeJob));
    dispatch(startWorker('save', runSaveJob));
  };
}
