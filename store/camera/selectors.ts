import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import type {
  DeviceOrientation,
  HardwareInfo,
  LogProfile,
  ThermalState,
} from 'bothways-recorder';
import {shallowEqual} from 'react-redux';
import type {DeviceCapabilities} from '../../domain/format/deviceCapabilities';
import {findLogUnavailableReason} from '../../domain/format/logAvailability';
import {planRecordings} from '../../domain/format/planRecordings';
import {
  findBestCandidate,
  getSessionKey,
} from '../../domain/format/planSessions';
import type {PlannerInput} from '../../domain/format/restrictRequest';
import type {
  CaptureMode,
  FormatRequest,
  RecordingPlan,
  SessionCandidate,
} from '../../domain/format/types';
import {selectIsPro} from '../entitlement/slice';
import {selectShouldBakeLut} from '../lut/selectors';
import {selectActivePlan, selectIsTakeActive} from '../recording/slice';
import {selectSettings} from '../settings';
import type {RootState} from '../types';
import type {Session, SessionStatus} from './slice';

export const selectHardware = (state: RootState): HardwareInfo | null =>
  state.camera.hardware;
export const selectCapabilities = (
  state: RootState,
): DeviceCapabilities | null => state.camera.capabilities;
export const selectSession = (state: RootState): Session =>
  state.camera.session;
export const selectCropOffset = (state: RootState): number =>
  state.camera.cropOffset;
export const selectDeviceOrientation = (state: RootState): DeviceOrientation =>
  state.camera.deviceOrientation;
export const selectThermalState = (state: RootState): ThermalState =>
  state.camera.hardware?.thermalState ?? 'nominal';

const selectRejectedSessionKeys = (state: RootState): string[] =>
  state.camera.rejectedSessionKeys;

/** Keeps its identity while other settings change, so that a slider does not run the planner. */
const selectFormatRequest = createSelector(
  [selectSettings, (state: RootState) => state.camera.isTimelapse],
  (settings, isTimelapse): FormatRequest => ({
    resolution: settings.resolution,
    fps: settings.fps,
    bitratePreset: settings.bitratePreset,
    container: settings.container,
    stabilization: settings.stabilization,
    logEnabled: settings.logEnabled,
    timelapseIntervalSec: settings.timelapseIntervalSec,
    lastMode: settings.lastMode,
    lastCamera: settings.lastCamera,
    isFrontBackSwapped: settings.isFrontBackSwapped,
    isTimelapse,
  }),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectPlannerInput = createSelector(
  [selectHardware, selectFormatRequest, selectIsPro],
  (hardware, request, isPro): PlannerInput | null =>
    hardware && {hardware, request, isPro},
);

/** The session for the next take. Null if the device has no usable camera. */
export const selectNextCandidate = createSelector(
  [selectPlannerInput, selectRejectedSessionKeys],
  (input, rejectedKeys) => input && findBestCandidate(input, rejectedKeys),
);

export const selectNextSessionKey = createSelector(
  [selectNextCandidate],
  candidate => candidate && getSessionKey(candidate.config),
);

export const selectLogUnavailableReason = createSelector(
  [selectPlannerInput, selectRejectedSessionKeys],
  (input, rejectedKeys) =>
    input ? findLogUnavailableReason(input, rejectedKeys) : 'log/device',
);

/** The session on screen. A take keeps its own, even if heat or the tier would now choose another. */
export function selectCurrentCandidate(
  state: RootState,
): SessionCandidate | null {
  return selectIsTakeActive(state)
    ? selectSession(state).candidate
    : selectNextCandidate(state);
}

export function selectLogProfile(state: RootState): LogProfile | null {
  return selectCurrentCandidate(state)?.config.logProfile ?? null;
}

function selectIsSessionCurrent(state: RootState): boolean {
  return (
    selectIsTakeActive(state) ||
    selectSession(state).key === selectNextSessionKey(state)
  );
}

export function selectSessionStatus(state: RootState): SessionStatus {
  if (selectCurrentCandidate(state) === null) {
    return 'failed';
  }
  return selectIsSessionCurrent(state)
    ? selectSession(state).status
    : 'starting';
}

/** The plan for the next take, followed by its fallbacks for `encoder/unsupported`. */
export const selectNextPlans = createSelector(
  [
    selectNextCandidate,
    (state: RootState) =>
      selectIsSessionCurrent(state) ? selectSession(state).streamSizes : null,
    (state: RootState) => selectHardware(state)?.encoders,
    selectDeviceOrientation,
    selectCropOffset,
    (state: RootState) =>
      selectShouldBakeLut(
        state,
        selectNextCandidate(state)?.config.logProfile ?? null,
      ),
  ],
  (
    candidate,
    streamSizes,
    encoders = [],
    deviceOrientation,
    cropOffset,
    shouldBakeLut,
  ) =>
    candidate
      ? planRecordings({
          candidate,
          streamSizes,
          encoders,
          deviceOrientation,
          cropOffset,
          shouldBakeLut,
        })
      : [],
);

/** The plan of the running take, or else of the next one. */
export function selectCurrentPlan(state: RootState): RecordingPlan | null {
  return selectActivePlan(state) ?? selectNextPlans(state)[0] ?? null;
}

export function selectCaptureMode(state: RootState): CaptureMode {
  return selectCurrentPlan(state)?.mode ?? state.settings.lastMode;
}

/** Null unless the running or the next take is a time-lapse. */
export function selectTimelapseIntervalSec(state: RootState): number | null {
  return selectCurrentPlan(state)?.timelapseIntervalSec ?? null;
}
