import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../Network';

export function createDeviceNetwork(): Network {
  // By default the library sends a request to a Google server every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    addConnectionListener(listener) {
      // `isConnected` is null while the state is unknown, and a request can then succeed.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      );
    },
  };
}
