import { awaitWithTimeout, TimeoutError } from '../errors/timeout';
import { UserFacingError } from '../errors/userMessage';

/**
 * Limits a native call that may never settle. Screens describe a `TimeoutError` as a connection
 * problem, so a timeout rejects with `userMessage` instead.
 */
export async function awaitNativeResult<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  userMessage: string,
): Promise<Result> {
  try {
    return await awaitWithTimeout(operation, timeoutMs);
  } catch (error) {
    throw error instanceof TimeoutError ? new UserFacingError(userMessage) : error;
  }
}
