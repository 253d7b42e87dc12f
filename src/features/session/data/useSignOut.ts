import { useIsOnline } from '../../../core/services/servicesContext';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatCount } from '../../../domain/common/numberFormat';
import { useConfirmation } from '../../../shared/feedback/ConfirmationProvider';
import { selectPendingReports } from '../../outbox/data/outboxSelectors';
import { useSessionController } from './sessionContext';

function getSignOutWarning(pendingReportCount: number, isOnline: boolean): string | null {
  if (pendingReportCount > 0) {
    const subject = formatCount(pendingReportCount, 'report has', 'reports have');
    return `${subject} not been uploaded yet. Nothing is lost: the upload continues when you next sign in on this phone.`;
  }
  return isOnline ? null : 'You need a connection to sign in again.';
}

/** Returns the function that signs out. It asks first when that has a consequence. */
export function useSignOut() {
  const sessionController = useSessionController();
  const requestConfirmation = useConfirmation();
  const message = getSignOutWarning(useUserSelector(selectPendingReports).length, useIsOnline());

  return async function signOut() {
    if (
      !message ||
      (await requestConfirmation({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }))
    ) {
      sessionController.signOut();
    }
  };
}
