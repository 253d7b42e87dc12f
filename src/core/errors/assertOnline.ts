import type { NetworkStatus } from '../services/appServices';
import { UserFacingError } from './userMessage';

export function assertOnline(networkStatus: NetworkStatus): void {
  if (!networkStatus.isOnline()) {
    throw new UserFacingError('You are offline. This needs a connection.');
  }
}
