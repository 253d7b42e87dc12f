import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeNetworkStatus } from './nativeNetworkStatus';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(async () => {}),
}));

function emitConnection(isConnected: boolean | null): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

it('disables the reachability probe', () => {
  createNativeNetworkStatus();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('reports isOnline $expected for isConnected $isConnected', ({ isConnected, expected }) => {
  const { isOnline } = createNativeNetworkStatus();

  emitConnection(isConnected);

  expect(isOnline()).toBe(expected);
});

it('notifies a listener only when the status changes', () => {
  const listener = jest.fn();
  createNativeNetworkStatus().subscribe(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not notify a removed listener', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeNetworkStatus().subscribe(listener);

  unsubscribe();
  emitConnection(false);

  expect(listener).not.toHaveBeenCalled();
});

it('refreshes the status when the app returns to the foreground', () => {
  createNativeNetworkStatus();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
