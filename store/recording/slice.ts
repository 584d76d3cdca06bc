import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RecordingProgress} from 'bothways-recorder';
import type {RecordingPlan} from '../../domain/format/types';
import type {RootState} from '../types';

export type RecordingStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'stopping';

export type RecordingState = {
  status: RecordingStatus;
  takeId: string | null;
  /** Fixed from the Record tap until the files are closed. */
  plan: RecordingPlan | null;
  /** Null until the writers accept frames. */
  startedAtMs: number | null;
  /** Playback duration, which excludes pauses. */
  durationMs: number;
};

const initialState: RecordingState = {
  status: 'idle',
  takeId: null,
  plan: null,
  startedAtMs: null,
  durationMs: 0,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    /** Dispatched again for each fallback plan. */
    takeRequested: (
      _state,
      {payload}: PayloadAction<{takeId: string; plan: RecordingPlan}>,
    ) => ({...initialState, ...payload, status: 'starting'}),
    takeStarted(state, {payload: startedAtMs}: PayloadAction<number>) {
      state.status = 'recording';
      state.startedAtMs = startedAtMs;
    },
    recordingStatusChanged(
      state,
      {payload}: PayloadAction<'recording' | 'paused' | 'stopping'>,
    ) {
      state.status = payload;
    },
    recordingProgressed(state, {payload}: PayloadAction<RecordingProgress>) {
      if (state.startedAtMs !== null) {
        state.durationMs = payload.durationMs;
      }
    },
    takeEnded: () => initialState,
  },
});

export const {
  takeRequested,
  takeStarted,
  recordingStatusChanged,
  recordingProgressed,
  takeEnded,
} = recordingSlice.actions;

export const selectRecordingStatus = (state: RootState): RecordingStatus =>
  state.recording.status;
export const selectIsTakeActive = (state: RootState): boolean =>
  state.recording.status !== 'idle';
export const selectActiveTakeId = (state: RootState): string | null =>
  state.recording.takeId;
export const selectActivePlan = (state: RootState): RecordingPlan | null =>
  state.recording.plan;
export const selectTakeStartedAtMs = (state: RootState): number | null =>
  state.recording.startedAtMs;
export const selectRecordedDurationMs = (state: RootState): number =>
  state.recording.durationMs;
