import { sendPasswordResetEmail } from 'firebase/auth';
import { assertOnline } from '../../../core/errors/assertOnline';
import { awaitWithTimeout } from '../../../core/errors/timeout';
import { getErrorCode } from '../../../core/errors/userMessage';
import { SERVER_TIMEOUT_MS } from '../../../core/firebase/serverDocuments';
import type { AppServices } from '../../../core/services/appServices';
import { translateAuthError } from './authErrors';

/** Resolves for an unknown address too, so that the result reveals no account. */
export async function sendPasswordEmail(
  { firebase, networkStatus }: AppServices,
  email: string,
): Promise<void> {
  assertOnline(networkStatus);
  try {
    await awaitWithTimeout(sendPasswordResetEmail(firebase.auth, email), SERVER_TIMEOUT_MS);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') {
      throw translateAuthError(error);
    }
  }
}
