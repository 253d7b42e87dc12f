import { createContext, useContext, useSyncExternalStore } from 'react';
import type { AppServices } from './appServices';
import type { CaptureServices } from './captureServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}

export function useCaptureServices(): CaptureServices {
  const { capture } = useServices();
  if (!capture) {
    throw new Error('services.capture is null, so this entry point cannot create reports');
  }
  return capture;
}
