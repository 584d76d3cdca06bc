import {combineReducers} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {audioSlice} from './audio';
import {createCameraReducer} from './camera/slice';
import {controlsSlice} from './controls/slice';
import {createBillingReducer} from './entitlement/billingSlice';
import {createEntitlementReducer} from './entitlement/slice';
import {createLutReducer} from './lut/slice';
import {navigationSlice} from './navigation';
import {createPermissionsReducer} from './permissions';
import {recordingSlice} from './recording/slice';
import {createSettingsReducer} from './settings';
import {storageSlice} from './storage';
import {systemSlice} from './system';
import {takesSlice} from './takes/slice';
import {createTelemetryReducer} from './telemetry/slice';
import {toastSlice} from './toast';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from this function.
export function createRootReducer(services: Services) {
  return combineReducers({
    audio: audioSlice.reducer,
    billing: createBillingReducer(services),
    camera: createCameraReducer(services),
    controls: controlsSlice.reducer,
    entitlement: createEntitlementReducer(services),
    lut: createLutReducer(services),
    navigation: navigationSlice.reducer,
    permissions: createPermissionsReducer(services),
    recording: recordingSlice.reducer,
    settings: createSettingsReducer(services),
    storage: storageSlice.reducer,
    system: systemSlice.reducer,
    takes: takesSlice.reducer,
    telemetry: createTelemetryReducer(services),
    toast: toastSlice.reducer,
  });
}
