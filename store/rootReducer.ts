import {combineReducers} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {createCameraReducer} from './camera/slice';
import {createEntitlementReducer} from './entitlement/slice';
import {navigationSlice} from './navigation';
import {createPermissionsReducer} from './permissions';
import {recordingSlice} from './recording/slice';
import {createSettingsReducer} from './settings';
import {systemSlice} from './system';
import {toastSlice} from './toast';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from this function.
export function createRootReducer(services: Services) {
  return combineReducers({
    camera: createCameraReducer(services),
    entitlement: createEntitlementReducer(services),
    navigation: navigationSlice.reducer,
    permissions: createPermissionsReducer(services),
    recording: recordingSlice.reducer,
    settings: createSettingsReducer(services),
    system: systemSlice.reducer,
    toast: toastSlice.reducer,
  });
}
