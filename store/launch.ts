import {loadHardware, watchSession} from './camera/session';
import {watchEntitlement} from './entitlement/watchEntitlement';
import {refreshPermissions, watchPermissions} from './permissions';
import {appLaunched, watchSystem} from './system';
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
    dispatch(appLaunched());
    dispatch(watchSession());
    dispatch(watchPermissions());
    void dispatch(watchEntitlement());
  };
}
