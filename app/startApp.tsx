import type {ReactElement} from 'react';
import {Navigation} from 'react-native-navigation';
import type {Route} from '../services/Navigator';
import type {Services} from '../services/Services';
import {screenClosed} from '../store/navigation';
import {createAppStore, type AppStore} from '../store/store';
import {createNativeNavigator} from './createNativeNavigator';
import {NativeScreen} from './NativeScreen';
import {screenComponents} from './screens';

function registerScreens(services: Services, store: AppStore): void {
  function RegisteredScreen({route}: {route?: Route}): ReactElement | null {
    // The library discards the props of a view that unmounts, and iOS can mount that view again.
    return route ? (
      <NativeScreen route={route} services={services} store={store} />
    ) : null;
  }
  for (const name of Object.keys(screenComponents)) {
    Navigation.registerComponent(name, () => RegisteredScreen);
  }
}

/** Starts the app on a phone. The store outlives the Android activity. */
export function startApp(entryServices: Omit<Services, 'navigator'>): AppStore {
  const navigator = createNativeNavigator();
  const services = {...entryServices, navigator};
  const store = createAppStore(services);
  registerScreens(services, store);
  navigator.start(name => store.dispatch(screenClosed(name)));
  return store;
}
