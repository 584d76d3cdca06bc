import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addAppListener} from './listeners';
import type {AppThunk, RootState} from './types';

type SystemState = {
  /** True once the stored state and the permissions are known. */
  isLaunched: boolean;
  isForeground: boolean;
  isOnline: boolean;
};

const initialState: SystemState = {
  isLaunched: false,
  isForeground: true,
  isOnline: true,
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    appLaunched(state) {
      state.isLaunched = true;
    },
    /** Also dispatched when a system overlay closes, with no `appBackgrounded` before it. */
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    connectionChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

const {appForegrounded, appBackgrounded, connectionChanged} =
  systemSlice.actions;
export const {appLaunched} = systemSlice.actions;

export function watchSystem(): AppThunk {
  return (dispatch, _getState, {appLifecycle, network}) => {
    appLifecycle.addForegroundListener(isForeground =>
      dispatch(isForeground ? appForegrounded() : appBackgrounded()),
    );
    network.addConnectionListener(isOnline =>
      dispatch(connectionChanged(isOnline)),
    );
  };
}

/** Calls `effect` each time the app becomes active again, which includes the end of a system overlay. */
export function watchForeground(effect: () => void | Promise<void>): AppThunk {
  return dispatch => {
    dispatch(addAppListener({actionCreator: appForegrounded, effect}));
  };
}

export const selectIsLaunched = (state: RootState): boolean =>
  state.system.isLaunched;
export const selectIsForeground = (state: RootState): boolean =>
  state.system.isForeground;
export const selectIsOnline = (state: RootState): boolean =>
  state.system.isOnline;
