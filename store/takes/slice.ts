import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Take} from '../../domain/take/types';
import type {AppThunk} from '../types';

/** The queued or running work on a take. Each kind has one worker. */
export type TakeJob = 'finalize' | 'save';

export type TakesState = {
  /** The content of the index, including the takes that await deletion. */
  entries: Take[];
  /** False while `entries` lacks the takes of earlier launches. */
  isLoaded: boolean;
  /** Counts the changes to `entries`. */
  revision: number;
  /** The newest revision whose index write has succeeded or failed. */
  settledRevision: number;
  jobs: Partial<Record<string, TakeJob>>;
  sharingTakeIds: string[];
  isRecoveryDue: boolean;
};

const initialState: TakesState = {
  entries: [],
  isLoaded: false,
  revision: 0,
  settledRevision: 0,
  jobs: {},
  sharingTakeIds: [],
  isRecoveryDue: false,
};

export const takesSlice = createSlice({
  name: 'takes',
  initialState,
  reducers: {
    takesLoaded(state, {payload: takes}: PayloadAction<Take[]>) {
      state.entries.unshift(...takes);
      state.isLoaded = true;
      state.revision += takes.length;
    },
    takeStored(state, {payload: take}: PayloadAction<Take>) {
      const index = state.entries.findIndex(({id}) => id === take.id);
      state.entries[index === -1 ? state.entries.length : index] = take;
      state.revision += 1;
    },
    takeRemoved(state, {payload: takeId}: PayloadAction<string>) {
      state.entries = state.entries.filter(({id}) => id !== takeId);
      state.revision += 1;
    },
    indexWriteSettled(state, {payload: revision}: PayloadAction<number>) {
      state.settledRevision = revision;
    },
    jobsQueued(
      state,
      {payload}: PayloadAction<{takeIds: string[]; job: TakeJob}>,
    ) {
      for (const takeId of payload.takeIds) {
        state.jobs[takeId] = payload.job;
      }
    },
    jobEnded(state, {payload: takeId}: PayloadAction<string>) {
      delete state.jobs[takeId];
    },
    shareStarted(state, {payload: takeId}: PayloadAction<string>) {
      state.sharingTakeIds.push(takeId);
    },
    shareEnded(state, {payload: takeId}: PayloadAction<string>) {
      state.sharingTakeIds = state.sharingTakeIds.filter(id => id !== takeId);
    },
    recoveryDueChanged(state, {payload}: PayloadAction<boolean>) {
      state.isRecoveryDue = payload;
    },
  },
});

export const {
  takesLoaded,
  takeStored,
  takeRemoved,
  indexWriteSettled,
  jobsQueued,
  jobEnded,
  shareStarted,
  shareEnded,
  recoveryDueChanged,
} = takesSlice.actions;

/** Applies `update` to the current entry, so that a caller never stores a copy from before an `await`. */
export function updateTake(
  takeId: string,
  update: (take: Take) => Take,
): AppThunk {
  return (dispatch, getState) => {
    const take = getState().takes.entries.find(({id}) => id === takeId);
    const updatedTake = take && update(take);
    if (updatedTake && JSON.stringify(updatedTake) !== JSON.stringify(take)) {
      dispatch(takeStored(updatedTake));
    }
  };
}
