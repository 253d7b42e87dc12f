import type { RecordOwner } from '../../../core/storage/recordStore';
import { OFFLINE_ALLOWANCE_DAYS } from '../../../domain/session/offlineAllowance';
import { Button } from '../../../shared/components/basic/Button';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { Notice } from '../../../shared/components/states/Notice';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { AuthLayout } from '../components/AuthLayout';
import { PendingReportsNotice } from '../components/PendingReportsNotice';
import { useSessionController } from '../data/sessionContext';

export function ConnectionRequiredScreen({ owner }: { owner: RecordOwner }) {
  const sessionController = useSessionController();
  const check = useAsyncAction(() => sessionController.checkSubscription(), {
    errorDisplay: 'inline',
  });
  return (
    <AuthLayout>
      <MessagePanel
        icon="cloud-clock-outline"
        tone="warning"
        title="Go online to continue"
        message={`Brewslip checks your subscription at least every ${OFFLINE_ALLOWANCE_DAYS} days, and after the clock was set back.`}
      />
      <PendingReportsNotice {...owner} />
      {check.errorMessage ? <Notice tone="error" message={check.errorMessage} /> : null}
      <Button icon="refresh" label="Retry" isBusy={check.isRunning} onPress={check.runAction} />
      <Button variant="link" label="Sign out" onPress={() => sessionController.signOut()} />
    </AuthLayout>
  );
}
