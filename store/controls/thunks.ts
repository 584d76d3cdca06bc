import {clampToRange, getControlRange} from '../../domain/controls';
import type {ManualControl} from '../../domain/entitlement/tierRules';
import {toastShown} from '../toast';
import type {AppThunk} from '../types';
import {
  selectControlValue,
  selectHasPerStreamControls,
  selectIsAeAfLocked,
  selectIsTorchOn,
  selectSelectedCamera,
  selectTorchUnavailableReason,
} from './selectors';
import {
  focusRequested,
  lockToggled,
  streamSelected,
  torchToggled,
  valuesChanged,
  type FocusTarget,
} from './slice';

export function setControlValue(
  control: ManualControl,
  value: number,
): AppThunk {
  return (dispatch, getState) => {
    const camera = selectSelectedCamera(getState());
    const range = camera && getControlRange(camera, control);
    if (range) {
      dispatch(valuesChanged({[control]: clampToRange(value, range)}));
    }
  };
}

function activateStream(streamIndex: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      streamSelected(selectHasPerStreamControls(getState()) ? streamIndex : 0),
    );
  };
}

export function scaleZoom(streamIndex: number, factor: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(activateStream(streamIndex));
    dispatch(
      setControlValue(
        'zoom',
        (selectControlValue(getState(), 'zoom') ?? 1) * factor,
      ),
    );
  };
}

/** Also selects the stream for the manual controls, and returns it to autofocus. */
export function focusCamera(
  target: FocusTarget,
  {shouldLock}: {shouldLock: boolean},
): AppThunk {
  return (dispatch, _getState, {haptics}) => {
    dispatch(activateStream(target.streamIndex));
    dispatch(focusRequested({target, shouldLock}));
    if (shouldLock) {
      haptics.playLightImpact();
    }
  };
}

export function toggleLock(): AppThunk {
  return (dispatch, getState, {haptics}) => {
    dispatch(lockToggled(!selectIsAeAfLocked(getState())));
    haptics.playLightImpact();
  };
}

export function toggleTorch(): AppThunk {
  return (dispatch, getState) => {
    const code = selectTorchUnavailableReason(getState());
    dispatch(
      code ? toastShown({code}) : torchToggled(!selectIsTorchOn(getState())),
    );
  };
}
