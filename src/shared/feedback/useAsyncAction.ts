import { useRef, useState } from 'react';
import { logFailure } from '../../core/errors/logFailure';
import { getUserMessage, UserFacingError } from '../../core/errors/userMessage';
import { useSnackbar } from './SnackbarProvider';

/**
 * Runs `action` for a button and ignores calls while it is running. A failure appears in a
 * snackbar, or with `errorDisplay: 'inline'` only in `errorMessage`.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  { errorDisplay = 'snackbar' }: { errorDisplay?: 'snackbar' | 'inline' } = {},
) {
  const showSnackbar = useSnackbar();
  // A ref, because a second tap can arrive before the state has disabled the button.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...parameters);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        logFailure('A user action')(error);
      }
      const showError = errorDisplay === 'inline' ? setErrorMessage : showSnackbar;
      showError(getUserMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage };
}
