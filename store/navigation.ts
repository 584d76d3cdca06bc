import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Route, ScreenName} from '../services/Navigator';
import type {AppThunk, RootState} from './types';

/** The screens above `Home`, lowest first. */
type NavigationState = {routes: Route[]};

const initialState: NavigationState = {routes: []};

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    screenOpened(state, {payload}: PayloadAction<Route>) {
      state.routes.push(payload);
    },
    /** Dispatched once the screen is gone, so that it covers Back and swipe gestures too. */
    screenClosed(state, {payload}: PayloadAction<ScreenName>) {
      state.routes = state.routes.filter(route => route.name !== payload);
    },
  },
});

export const {screenOpened, screenClosed} = navigationSlice.actions;

export const selectRoutes = (state: RootState): Route[] =>
  state.navigation.routes;

export function selectTopScreen(state: RootState): ScreenName {
  return selectRoutes(state).at(-1)?.name ?? 'Home';
}

export function selectIsScreenOpen(
  state: RootState,
  name: ScreenName,
): boolean {
  return selectRoutes(state).some(route => route.name === name);
}

/** Does nothing if the screen is already open, as after a double tap. */
export function openScreen(route: Route): AppThunk<Promise<void>> {
  return async (dispatch, getState, {navigator}) => {
    if (selectIsScreenOpen(getState(), route.name)) {
      return;
    }
    dispatch(screenOpened(route));
    try {
      await navigator.openScreen(route);
    } catch (error) {
      dispatch(screenClosed(route.name));
      throw error;
    }
  };
}

export function closeScreen(name: ScreenName): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {navigator}) => {
    if (selectIsScreenOpen(getState(), name)) {
      await navigator.closeScreen(name);
    }
  };
}
