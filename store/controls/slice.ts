import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CameraControls, Point} from 'bothways-recorder';

export type ManualValues = Omit<CameraControls, 'isAeAfLocked'>;

/** `point` is relative to the whole `CameraPreview` of the stream. */
export type FocusTarget = {streamIndex: number; point: Point};

type ControlsState = {
  valuesByStream: ManualValues[];
  /** The stream that the manual controls apply to. */
  selectedStreamIndex: number;
  focusTarget: FocusTarget | null;
  /** Covers every stream. */
  isAeAfLocked: boolean;
  isTorchOn: boolean;
  isTorchDisabled: boolean;
};

export const AUTOMATIC_VALUES: ManualValues = {
  zoom: 1,
  iso: null,
  exposureBias: 0,
  focusPosition: null,
};

const initialState: ControlsState = {
  valuesByStream: [AUTOMATIC_VALUES, AUTOMATIC_VALUES],
  selectedStreamIndex: 0,
  focusTarget: null,
  isAeAfLocked: false,
  isTorchOn: false,
  isTorchDisabled: false,
};

type FocusRequest = {target: FocusTarget; shouldLock: boolean};

function updateSelectedValues(
  state: ControlsState,
  changes: Partial<ManualValues>,
): void {
  const values = state.valuesByStream[state.selectedStreamIndex];
  if (values) {
    Object.assign(values, changes);
  }
}

export const controlsSlice = createSlice({
  name: 'controls',
  initialState,
  reducers: {
    valuesChanged(state, {payload}: PayloadAction<Partial<ManualValues>>) {
      updateSelectedValues(state, payload);
    },
    streamSelected(state, {payload}: PayloadAction<number>) {
      state.selectedStreamIndex = payload;
    },
    focusRequested(state, {payload}: PayloadAction<FocusRequest>) {
      state.focusTarget = payload.target;
      state.isAeAfLocked = payload.shouldLock;
      updateSelectedValues(state, {focusPosition: null});
    },
    lockToggled(state, {payload}: PayloadAction<boolean>) {
      state.isAeAfLocked = payload;
    },
    torchToggled(state, {payload}: PayloadAction<boolean>) {
      state.isTorchOn = payload;
    },
    torchRefused(state, {payload}: PayloadAction<{isPermanent: boolean}>) {
      state.isTorchOn = false;
      state.isTorchDisabled = payload.isPermanent;
    },
    camerasSwitched: () => initialState,
  },
});

export const {
  valuesChanged,
  streamSelected,
  focusRequested,
  lockToggled,
  torchToggled,
  torchRefused,
  camerasSwitched,
} = controlsSlice.actions;
