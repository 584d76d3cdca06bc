import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DowngradeReason, EffectiveFormat} from '../domain/format/types';
import {screenOpened} from './navigation';
import type {RootState} from './types';

export type ToastCode =
  | 'camera/manualIso'
  | 'camera/controlUnsupported'
  | 'camera/torchUnavailable'
  | 'camera/torchBackOnly'
  | 'takes/saved'
  | 'takes/shareFailed'
  | 'takes/openFailed'
  | 'takes/filesMissing'
  | 'takes/clipUnreadable'
  | 'lut/missing'
  | 'lut/loadFailed'
  | 'lut/pickerFailed'
  | 'lut/removeFailed'
  | 'lut/bakeSkipped'
  | 'pro/unlocked'
  | 'pro/restored'
  | 'pro/nothingToRestore'
  | 'pro/restoreFailed'
  | 'recording/cameraNotReady'
  | 'recording/tooHot'
  | 'recording/storageFull'
  | 'recording/startFailed'
  | 'recording/stopFailed'
  | 'recording/noFrames'
  | 'recording/lockedDuringTake';

export type Toast =
  | {code: ToastCode}
  | {
      code: 'format/downgraded';
      reason: DowngradeReason;
      format: EffectiveFormat;
    };

type ToastState = {current: Toast | null};

const initialState: ToastState = {current: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, {payload}: PayloadAction<Toast>) {
      state.current = payload;
    },
    toastExpired(state) {
      state.current = null;
    },
  },
  extraReducers: builder => {
    // The downgrade notice belongs to the Recorder, and Settings lists it in full.
    builder.addCase(screenOpened, state => {
      if (state.current?.code === 'format/downgraded') {
        state.current = null;
      }
    });
  },
});

export const {toastShown, toastExpired} = toastSlice.actions;

export const selectToast = (state: RootState): Toast | null =>
  state.toast.current;
