import {createSlice, type PayloadAction, type Reducer} from '@reduxjs/toolkit';
import {boolean} from 'yup';
import type {PermissionName, PermissionStatus} from '../services/Permissions';
import type {Services} from '../services/Services';
import {persistFields} from './persistence';
import {appLaunched, watchForeground} from './system';
import type {AppThunk, RootState} from './types';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

type PermissionsState = {
  statuses: PermissionStatuses;
  hasCompletedGate: boolean;
  isGateVisible: boolean;
};

const initialState: PermissionsState = {
  statuses: {
    camera: 'notRequested',
    microphone: 'notRequested',
    photos: 'notRequested',
  },
  hasCompletedGate: false,
  isGateVisible: false,
};

function hasCaptureAccess({camera, microphone}: PermissionStatuses): boolean {
  return camera === 'granted' && microphone === 'granted';
}

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    statusesChanged(
      state,
      {payload}: PayloadAction<Partial<PermissionStatuses>>,
    ) {
      Object.assign(state.statuses, payload);
      state.isGateVisible ||= !hasCaptureAccess(state.statuses);
    },
    gateCompleted(state) {
      if (hasCaptureAccess(state.statuses)) {
        state.hasCompletedGate = true;
        state.isGateVisible = false;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(appLaunched, state => {
      // Photo access is optional, so it brings up the gate on the first launch only.
      state.isGateVisible ||=
        !state.hasCompletedGate && state.statuses.photos !== 'granted';
      state.hasCompletedGate ||= !state.isGateVisible;
    });
  },
});

const {statusesChanged} = permissionsSlice.actions;
export const {gateCompleted} = permissionsSlice.actions;

export function createPermissionsReducer({
  keyValueStorage,
}: Services): Reducer<PermissionsState> {
  const schemas = {hasCompletedGate: boolean().required()};
  return persistFields(
    'permissions',
    permissionsSlice.reducer,
    schemas,
    keyValueStorage,
  );
}

export const selectPermissionStatuses = (
  state: RootState,
): PermissionStatuses => state.permissions.statuses;
export const selectIsGateVisible = (state: RootState): boolean =>
  state.permissions.isGateVisible;
export const selectHasCaptureAccess = (state: RootState): boolean =>
  hasCaptureAccess(state.permissions.statuses);

/** A status that cannot be read keeps its value, so that the launch, which waits for this, continues. */
export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {permissions}) => {
    const previousStatuses = selectPermissionStatuses(getState());
    const readStatus = (name: PermissionName): Promise<PermissionStatus> =>
      permissions.getStatus(name).catch(() => previousStatuses[name]);
    const [camera, microphone, photos] = await Promise.all([
      readStatus('camera'),
      readStatus('microphone'),
      readStatus('photos'),
    ]);
    // Closing a system prompt starts a refresh, whose result can predate the answer.
    if (selectPermissionStatuses(getState()) !== previousStatuses) {
      return dispatch(refreshPermissions());
    }
    dispatch(statusesChanged({camera, microphone, photos}));
  };
}

export function requestPermission(
  name: PermissionName,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, {permissions}) => {
    const status = await permissions.requestAccess(name);
    dispatch(statusesChanged({[name]: status}));
    return status;
  };
}

export function openSystemSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {permissions}) => permissions.openSettings();
}

export function watchPermissions(): AppThunk {
  return dispatch => {
    dispatch(watchForeground(() => dispatch(refreshPermissions())));
  };
}
