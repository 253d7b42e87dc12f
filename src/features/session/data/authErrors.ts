import { TimeoutError } from '../../../core/errors/timeout';
import { getErrorCode, UserFacingError } from '../../../core/errors/userMessage';

const WRONG_CREDENTIALS_MESSAGE = 'The e-mail address or password is wrong.';

export const TIMEOUT_MESSAGE = 'The server is taking too long to answer.';

const MESSAGES_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-disabled': 'This account is deactivated. Contact your office.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
};

/** Returns a `UserFacingError` for a failure that the user can act on; otherwise `error`. */
export function translateAuthError(error: unknown): unknown {
  const message =
    error instanceof TimeoutError ? TIMEOUT_MESSAGE : MESSAGES_BY_CODE[getErrorCode(error)];
  return message ? new UserFacingError(message) : error;
}
