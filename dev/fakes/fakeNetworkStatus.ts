import type { NetworkStatus } from '../../src/core/services/appServices';

export interface FakeNetworkStatus extends NetworkStatus {
  /** Changes only what the device reports. Requests still reach their server. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = new Set<() => void>();
  let isConnected = true;

  return {
    isOnline: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isConnected = isOnline;
      listeners.forEach(listener => listener());
    },
  };
}
