import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import { FUNCTIONS_REGION } from '../../../src/domain/common/functionsRegion';
import { authorizeCaller, type AccessLevel, type Caller } from './authorization';

/** The app shows `userMessage` as it is. */
export function createUserFacingError(code: FunctionsErrorCode, userMessage: string): HttpsError {
  return new HttpsError(code, userMessage, { userMessage });
}

interface CallableDefinition<Request, Response> {
  accessLevel: AccessLevel;
  requestSchema: z.ZodType<Request>;
  options?: CallableOptions;
  handleRequest(request: Request, caller: Caller): Promise<Response>;
}

/** Defines a callable that authorizes the caller and validates the request before it runs. */
export function defineCallable<Request, Response>(
  definition: CallableDefinition<Request, Response>,
) {
  return onCall({ region: FUNCTIONS_REGION, ...definition.options }, async ({ auth, data }) => {
    const caller = await authorizeCaller(auth?.token, definition.accessLevel);
    const request = definition.requestSchema.safeParse(data);
    if (!request.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(request.error));
    }
    return definition.handleRequest(request.data, caller);
  });
}
