import {createSlice} from '@reduxjs/toolkit';
import type {RecordingPlan} from '../../domain/format/types';
import type {RootState} from '../types';

export type RecordingStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'stopping';

export type RecordingState = {
  status: RecordingStatus;
  /** Fixed from the Record tap until the files are closed. */
  plan: RecordingPlan | null;
  /** Playback duration, which excludes pauses. */
  durationMs: number;
};

const initialState: RecordingState = {
  status: 'idle',
  plan: null,
  durationMs: 0,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {},
});

export const selectRecordingStatus = (state: RootState): RecordingStatus =>
  state.recording.status;
export const selectIsTakeActive = (state: RootState): boolean =>
  state.recording.status !== 'idle';
export const selectActivePlan = (state: RootState): RecordingPlan | null =>
  state.recording.plan;
export const selectRecordedDurationMs = (state: RootState): number =>
  state.recording.durationMs;
