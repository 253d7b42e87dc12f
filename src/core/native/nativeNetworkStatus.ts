import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services/appServices';
import { subscribeToForeground } from '../services/foreground';

/** The subscriptions to NetInfo and AppState last as long as the process. */
export function createNativeNetworkStatus(): NetworkStatus {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default NetInfo polls a Google URL for `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // Null means unknown.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener());
    }
  });

  // iOS sends no event for a change that happened in the background.
  subscribeToForeground(() => {
    NetInfo.refresh().catch(error => console.warn('NetInfo.refresh failed', error));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
