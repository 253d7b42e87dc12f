import { useSyncExternalStore } from 'react';
import { MINUTE_MS, type LocalDate } from '../../domain/time/localTime';
import { getToday } from './clock';
import { subscribeToForeground } from './foreground';
import { useServices } from './servicesContext';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

/** Returns the device's date and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getToday(clock));
}

/** Returns the device time and re-renders when its minute changes. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  useSyncExternalStore(subscribeToClock, () => Math.floor(clock.getTime() / MINUTE_MS));
  return clock.getTime();
}
