import {useEffect, type ComponentType, type ReactElement} from 'react';
import {IntlProvider} from 'react-intl';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ScreenNameContext} from '../components/screenContext';
import {ToastHost} from '../components/ToastHost';
import {LOCALE} from '../helpers/locale';
import {ServicesContext} from '../helpers/servicesContext';
import {colors} from '../helpers/theme';
import type {Route} from '../services/Navigator';
import type {Services} from '../services/Services';
import {screenClosed} from '../store/navigation';
import type {AppStore} from '../store/store';
import {presentations} from './presentations';
import {screenComponents} from './screens';

type Props = {route: Route; services: Services; store: AppStore};

/** One screen inside the app's providers. The navigator that renders it supplies the safe area. */
export function AppScreen({
  route: {name, params},
  services,
  store,
}: Props): ReactElement {
  const Screen = screenComponents[name] as ComponentType<typeof params>;
  useEffect(
    () => () => {
      store.dispatch(screenClosed(name));
    },
    [name, store],
  );
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <IntlProvider locale={LOCALE} defaultLocale={LOCALE}>
          <ScreenNameContext value={name}>
            <GestureHandlerRootView
              style={[
                styles.screen,
                presentations[name] !== 'sheet' && styles.opaque,
              ]}>
              <Screen {...params} />
              <ToastHost />
            </GestureHandlerRootView>
          </ScreenNameContext>
        </IntlProvider>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  opaque: {backgroundColor: colors.background},
});
