import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AudioLevel} from 'bothways-recorder';
import {watchSelector} from './listeners';
import {selectActivePlan, selectRecordingStatus} from './recording/slice';
import type {AppThunk, RootState} from './types';

/** Below the noise floor of a working microphone in a quiet room. */
const SILENCE_THRESHOLD_DB = -70;

const SILENCE_TIMEOUT_MS = 5000;

type AudioState = {level: AudioLevel | null; isSilent: boolean};

const initialState: AudioState = {level: null, isSilent: false};

export const audioSlice = createSlice({
  name: 'audio',
  initialState,
  reducers: {
    levelMeasured(state, {payload}: PayloadAction<AudioLevel>) {
      state.level = payload;
    },
    silenceChanged(state, {payload}: PayloadAction<boolean>) {
      state.isSilent = payload;
    },
  },
});

const {levelMeasured, silenceChanged} = audioSlice.actions;

export const selectPeakDb = (state: RootState): number =>
  state.audio.level?.peakDb ?? -Infinity;
export const selectInputName = (state: RootState): string | null =>
  state.audio.level?.inputName ?? null;
export const selectIsMicrophoneSilent = (state: RootState): boolean =>
  state.audio.isSilent;

function selectIsRecordingAudio(state: RootState): boolean {
  return (
    selectRecordingStatus(state) === 'recording' &&
    selectActivePlan(state)?.timelapseIntervalSec === null
  );
}

/** Silence is timed from the last sound, so a microphone that reports nothing is noticed too. */
export function watchAudio(): AppThunk {
  return (dispatch, getState, {recorder}) => {
    let silenceTimer: ReturnType<typeof setTimeout> | undefined;
    function restartSilenceTimer(): void {
      clearTimeout(silenceTimer);
      if (selectIsMicrophoneSilent(getState())) {
        dispatch(silenceChanged(false));
      }
      if (selectIsRecordingAudio(getState())) {
        silenceTimer = setTimeout(
          () => dispatch(silenceChanged(true)),
          SILENCE_TIMEOUT_MS,
        );
      }
    }
    recorder.onAudioLevel(level => {
      dispatch(levelMeasured(level));
      if (level.peakDb > SILENCE_THRESHOLD_DB) {
        restartSilenceTimer();
      }
    });
    dispatch(watchSelector(selectIsRecordingAudio, restartSilenceTimer));
  };
}
