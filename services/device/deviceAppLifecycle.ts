import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';

/**
 * Emitted by `MainActivity`. Android's `AppState` reports `background` when the activity
 * pauses, which also happens under the share sheet, a permission prompt and the billing sheet.
 */
export const ACTIVITY_STOPPED_EVENT = 'activityStopped';

export const deviceAppLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener(true);
      } else if (state === 'background' && Platform.OS === 'ios') {
        listener(false);
      }
    });
    DeviceEventEmitter.addListener(ACTIVITY_STOPPED_EVENT, () =>
      listener(false),
    );
  },
  addBackListener: listener =>
    BackHandler.addEventListener('hardwareBackPress', listener),
};
