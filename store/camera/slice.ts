import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import type {
  DeviceOrientation,
  HardwareInfo,
  Size,
  ThermalState,
} from 'bothways-recorder';
import {boolean, object, string, type Schema} from 'yup';
import {
  deriveDeviceCapabilities,
  type DeviceCapabilities,
} from '../../domain/format/deviceCapabilities';
import {CENTERED_CROP_OFFSET} from '../../domain/format/planRecordings';
import {getSessionKey} from '../../domain/format/planSessions';
import {RESOLUTIONS, type SessionCandidate} from '../../domain/format/types';
import {clamp} from '../../domain/math';
import type {Services} from '../../services/Services';
import {persistFields} from '../persistence';

/** `unavailable` means that another app or the system holds the camera. */
export type SessionStatus =
  'released' | 'starting' | 'running' | 'unavailable' | 'failed';

export type Session = {
  status: SessionStatus;
  /** Identifies the config that was requested last. */
  key: string | null;
  candidate: SessionCandidate | null;
  streamSizes: Size[] | null;
};

type CameraState = {
  hardware: HardwareInfo | null;
  capabilities: DeviceCapabilities | null;
  session: Session;
  rejectedSessionKeys: string[];
  deviceOrientation: DeviceOrientation;
  isTimelapse: boolean;
  cropOffset: number;
};

const releasedSession: Session = {
  status: 'released',
  key: null,
  candidate: null,
  streamSizes: null,
};

const initialState: CameraState = {
  hardware: null,
  capabilities: null,
  session: releasedSession,
  rejectedSessionKeys: [],
  deviceOrientation: 'portrait',
  isTimelapse: false,
  cropOffset: CENTERED_CROP_OFFSET,
};

const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    hardwareLoaded(state, {payload}: PayloadAction<HardwareInfo>) {
      state.hardware = payload;
      state.capabilities = deriveDeviceCapabilities(payload);
      state.rejectedSessionKeys = [];
    },
    thermalStateChanged(state, {payload}: PayloadAction<ThermalState>) {
      if (state.hardware) {
        state.hardware.thermalState = payload;
      }
    },
    deviceOrientationChanged(
      state,
      {payload}: PayloadAction<DeviceOrientation>,
    ) {
      state.deviceOrientation = payload;
    },
    timelapseToggled(state, {payload}: PayloadAction<boolean>) {
      state.isTimelapse = payload;
    },
    cropMoved(state, {payload}: PayloadAction<number>) {
      state.cropOffset = clamp(payload, 0, 1);
    },
    sessionRequested(
      state,
      {payload: candidate}: PayloadAction<SessionCandidate>,
    ) {
      state.session = {
        status: 'starting',
        key: getSessionKey(candidate.config),
        candidate,
        streamSizes: null,
      };
    },
    sessionConfigured(state, {payload}: PayloadAction<Size[]>) {
      state.session.status = 'running';
      state.session.streamSizes = payload;
    },
    sessionRejected(state, {payload: key}: PayloadAction<string>) {
      state.rejectedSessionKeys.push(key);
    },
    rejectionsCleared(state) {
      state.rejectedSessionKeys = [];
    },
    sessionFailed(state, {payload}: PayloadAction<'unavailable' | 'failed'>) {
      state.session.status = payload;
    },
    /** Applies to a configured session only, because the event can belong to the one before it. */
    sessionAvailabilityChanged(
      {session},
      {payload: isRunning}: PayloadAction<boolean>,
    ) {
      if (session.streamSizes) {
        session.status = isRunning ? 'running' : 'unavailable';
      }
    },
    sessionReleased(state) {
      state.session = releasedSession;
    },
  },
});

export const {
  hardwareLoaded,
  thermalStateChanged,
  deviceOrientationChanged,
  timelapseToggled,
  cropMoved,
  sessionRequested,
  sessionConfigured,
  sessionRejected,
  rejectionsCleared,
  sessionFailed,
  sessionAvailabilityChanged,
  sessionReleased,
} = cameraSlice.actions;

const capabilitiesSchema: Schema<DeviceCapabilities | null> = object({
  multiCam: boolean().required(),
  frontBackSupported: boolean().required(),
  logSupported: boolean().required(),
  maxDualResolution: string().oneOf(RESOLUTIONS).required(),
  formatsByCamera: object().required(),
}).nullable();

export function createCameraReducer({
  keyValueStorage,
}: Services): Reducer<CameraState> {
  return persistFields(
    'camera',
    cameraSlice.reducer,
    {capabilities: capabilitiesSchema},
    keyValueStorage,
  );
}
