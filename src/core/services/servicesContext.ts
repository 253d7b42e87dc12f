import { createContext, useContext, useSyncExternalStore } from 'react';
import type { AppServices } from './appServices';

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
