import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { AppState, BackHandler } from 'react-native';

export type Unsubscribe = () => void;

export interface DeviceEvents {
  /** Calls `listener` with the current state, then on every change. */
  subscribeToConnection: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  /** `listener` replaces the default action of Android's back button. */
  subscribeToBackButton: (listener: () => void) => Unsubscribe;
}

export const nativeDeviceEvents: DeviceEvents = {
  subscribeToConnection(listener) {
    // By default NetInfo polls a third party's URL on iOS.
    configureNetInfo({ reachabilityShouldRun: () => false });
    return addNetInfoListener(({ isConnected }) => listener(isConnected !== false));
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
