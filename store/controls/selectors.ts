import {createSelector} from '@reduxjs/toolkit';
import type {CameraControls, CameraInfo} from 'bothways-recorder';
import {getControlRange} from '../../domain/controls';
import {
  getLockedFeature,
  type ManualControl,
} from '../../domain/entitlement/tierRules';
import {selectCurrentCandidate} from '../camera/selectors';
import {selectIsPro} from '../entitlement/slice';
import type {RootState} from '../types';
import {AUTOMATIC_VALUES, type FocusTarget, type ManualValues} from './slice';

export const selectFocusTarget = (state: RootState): FocusTarget | null =>
  state.controls.focusTarget;
export const selectIsAeAfLocked = (state: RootState): boolean =>
  state.controls.isAeAfLocked;
export const selectIsTorchOn = (state: RootState): boolean =>
  state.controls.isTorchOn;
export const selectSelectedStreamIndex = (state: RootState): number =>
  state.controls.selectedStreamIndex;

export function selectHasPerStreamControls(state: RootState): boolean {
  return selectCurrentCandidate(state)?.hasPerStreamControls ?? false;
}

export function selectSelectedCamera(state: RootState): CameraInfo | null {
  return (
    selectCurrentCandidate(state)?.streams[selectSelectedStreamIndex(state)]
      ?.camera ?? null
  );
}

/** The stream of the back camera that has a torch, or -1. */
export function selectTorchStreamIndex(state: RootState): number {
  const streams = selectCurrentCandidate(state)?.streams ?? [];
  return streams.findIndex(
    ({camera}) => camera.hasTorch && camera.lens !== 'front',
  );
}

/** The code of the toast that explains why the torch is unavailable, or null if it is available. */
export function selectTorchUnavailableReason(
  state: RootState,
):
  | 'camera/torchBackOnly'
  | 'camera/torchUnavailable'
  | 'camera/controlUnsupported'
  | null {
  if (selectTorchStreamIndex(state) >= 0) {
    return state.controls.isTorchDisabled ? 'camera/torchUnavailable' : null;
  }
  const streams = selectCurrentCandidate(state)?.streams;
  if (!streams) {
    return 'camera/torchUnavailable';
  }
  return streams.every(({camera}) => camera.lens === 'front')
    ? 'camera/torchBackOnly'
    : 'camera/controlUnsupported';
}

function applyTier(values: ManualValues, isPro: boolean): ManualValues {
  const getValue = <Control extends ManualControl>(
    control: Control,
  ): ManualValues[Control] =>
    getLockedFeature({kind: 'control', control}, isPro)
      ? AUTOMATIC_VALUES[control]
      : values[control];
  return {
    zoom: getValue('zoom'),
    iso: getValue('iso'),
    exposureBias: getValue('exposureBias'),
    focusPosition: getValue('focusPosition'),
  };
}

/** What the recorder receives, for each stream that has controls of its own. */
export const selectCameraControls = createSelector(
  [
    (state: RootState) => state.controls.valuesByStream,
    selectHasPerStreamControls,
    selectIsAeAfLocked,
    selectIsPro,
  ],
  (
    valuesByStream,
    hasPerStreamControls,
    isAeAfLocked,
    isPro,
  ): CameraControls[] =>
    valuesByStream
      .slice(0, hasPerStreamControls ? 2 : 1)
      .map(values => ({...applyTier(values, isPro), isAeAfLocked})),
);

/** Null is automatic. */
export function selectControlValue(
  state: RootState,
  control: ManualControl,
): number | null {
  return (selectCameraControls(state)[selectSelectedStreamIndex(state)] ??
    AUTOMATIC_VALUES)[control];
}

/** An unavailable control is given as the code of the toast that explains it. */
type ControlAvailability =
  'available' | 'locked' | 'camera/controlUnsupported' | 'camera/manualIso';

export function selectControlAvailability(
  state: RootState,
  control: ManualControl,
): ControlAvailability {
  const camera = selectSelectedCamera(state);
  if (!camera || !getControlRange(camera, control)) {
    return 'camera/controlUnsupported';
  }
  if (getLockedFeature({kind: 'control', control}, selectIsPro(state))) {
    return 'locked';
  }
  return control === 'exposureBias' && selectControlValue(state, 'iso') !== null
    ? 'camera/manualIso'
    : 'available';
}
