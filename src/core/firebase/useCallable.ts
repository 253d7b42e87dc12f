import { useCallback } from 'react';
import { assertOnline } from '../errors/assertOnline';
import { useServices } from '../services/servicesContext';
import { callFunction } from './callFunction';

export function useCallable<Request, Response = null>(functionName: string, timeoutMs?: number) {
  const { firebase, networkStatus } = useServices();
  return useCallback(
    async (request: Request) => {
      assertOnline(networkStatus);
      return callFunction<Request, Response>(firebase.functions, functionName, request, timeoutMs);
    },
    [firebase, networkStatus, functionName, timeoutMs],
  );
}
