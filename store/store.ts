import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {Services} from '../services/Services';
import {launchApp} from './launch';
import {createRootReducer} from './rootReducer';
import type {AppDispatch, RootState} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Creates the store and launches the app's background work. */
export function createAppStore(services: Services): AppStore {
  const listenerMiddleware = createListenerMiddleware({extra: services});
  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole state on each action, which drops frames in a debug build while a slider moves.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  const rehydration = new Promise<void>(resolve =>
    persistStore(store, null, resolve),
  );
  void store.dispatch(launchApp(rehydration));
  return store;
}
