import {watchAudio} from './audio';
import {loadHardware, watchSession} from './camera/session';
import {watchControls} from './controls/watchControls';
import {watchEntitlement} from './entitlement/watchEntitlement';
import {watchLut} from './lut/watchLut';
import {refreshPermissions, watchPermissions} from './permissions';
import {watchRecording} from './recording/watchRecording';
import {appLaunched, watchSystem} from './system';
import {watchTakes} from './takes/watchTakes';
import {watchTelemetry} from './telemetry/watchTelemetry';
import type {AppThunk} from './types';

/** The camera waits for the stored state, the permissions and `HardwareInfo`, and for nothing else. */
export function launchApp(rehydration: Promise<void>): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(watchSystem());
    await Promise.all([
      rehydration,
      dispatch(refreshPermissions()),
      dispatch(loadHardware(rehydration)),
    ]);
    dispatch(watchEntitlement());
    dispatch(watchTelemetry());
    dispatch(appLaunched());
    dispatch(watchSession());
    dispatch(watchControls());
    dispatch(watchLut());
    dispatch(watchAudio());
    dispatch(watchPermissions());
    dispatch(watchRecording());
    dispatch(watchTakes());
  };
}
