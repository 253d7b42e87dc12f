import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import { UserFacingError } from '../errors/userMessage';

const userFacingErrorSchema = z.object({ details: z.object({ userMessage: z.string() }) });

/** Invokes a callable. An `HttpsError` with `details.userMessage` becomes a `UserFacingError`. */
export async function callFunction<Request, Response>(
  functions: Functions,
  functionName: string,
  request: Request,
  timeoutMs = 30_000,
): Promise<Response> {
  const callable = httpsCallable<Request, Response>(functions, functionName, {
    timeout: timeoutMs,
  });
  try {
    return (await callable(request)).data;
  } catch (error) {
    const parsedError = userFacingErrorSchema.safeParse(error);
    throw parsedError.success ? new UserFacingError(parsedError.data.details.userMessage) : error;
  }
}
