import {useSyncExternalStore, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppScreen} from '../app/AppScreen';

import type {Services} from '../services/Services';
import type {AppStore} from '../store/store';
import type {RouteStack} from './createRouteStack';

type Props = {stack: RouteStack; services: Services; store: AppStore};

/** Stands in for react-native-navigation. Covered screens are hidden from accessibility, as on a phone. */
export function StackNavigator({stack, services, store}: Props): ReactElement {
  const routes = useSyncExternalStore(stack.subscribe, stack.getRoutes);
  return (
    <View style={styles.stack}>
      {routes.map((route, index) => (
        <View
          key={route.name}
          aria-hidden={index < routes.length - 1}
          style={StyleSheet.absoluteFill}>
          <AppScreen route={route} services={services} store={store} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({stack: {flex: 1, overflow: 'hidden'}});
