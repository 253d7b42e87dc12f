import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, type LocalDate } from '../../domain/time/localTime';
import { getToday } from './clock';
import { useServices } from './servicesContext';

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, MINUTE_MS);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

/** Returns the device's date and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getToday(clock));
}
