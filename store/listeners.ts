import {addListener} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import type {AppDispatch, AppThunk, RootState} from './types';

export const addAppListener = addListener.withTypes<
  RootState,
  AppDispatch,
  Services
>();

/** Calls `effect` with the selected value now, and again each time that value changes. */
export function watchSelector<Value>(
  selector: (state: RootState) => Value,
  effect: (value: Value) => unknown,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selector(state) !== selector(previousState),
        effect: async () => {
          await effect(selector(getState()));
        },
      }),
    );
    effect(selector(getState()));
  };
}

/** Resolves as soon as `condition` holds, which can be now. */
export function waitUntil(
  condition: (state: RootState) => boolean,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (condition(getState())) {
        resolve();
        return;
      }
      dispatch(
        addAppListener({
          predicate: (_action, state) => condition(state),
          effect: (_action, {unsubscribe}) => {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}
