import {useSyncExternalStore, type ReactElement} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Route} from '../services/Navigator';
import type {Services} from '../services/Services';
import {selectRoutes, selectTopScreen} from '../store/navigation';
import type {AppStore} from '../store/store';
import {AppScreen} from './AppScreen';

type Props = {route: Route; services: Services; store: AppStore};

/** The root component of one native screen. */
export function NativeScreen({
  route,
  services,
  store,
}: Props): ReactElement | null {
  // iOS can keep the view of a closed screen alive, or load it again. Routes are
  // compared by identity, so such a view stays empty when the same screen reopens.
  const isOpen = useSyncExternalStore(
    store.subscribe,
    () =>
      route.name === 'Home' || selectRoutes(store.getState()).includes(route),
  );
  // TalkBack would otherwise reach the controls under a sheet.
  const isCovered = useSyncExternalStore(
    store.subscribe,
    () => selectTopScreen(store.getState()) !== route.name,
  );
  if (!isOpen) {
    return null;
  }
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}>
      <AppScreen route={route} services={services} store={store} />
    </SafeAreaProvider>
  );
}
