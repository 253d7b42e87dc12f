import type { RecordOwner } from '../../../core/storage/recordStore';
import { Button } from '../../../shared/components/basic/Button';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { AuthLayout } from '../components/AuthLayout';
import { PendingReportsNotice } from '../components/PendingReportsNotice';
import { useSessionController } from '../data/sessionContext';
import type { BlockReason } from '../data/sessionSlice';

const TEXTS: Record<BlockReason, { title: string; message: string }> = {
  subscriptionInactive: {
    title: 'Subscription inactive – contact your office',
    message: 'You can sign in again as soon as the subscription is renewed.',
  },
  userDeactivated: {
    title: 'Account deactivated – contact your office',
    message: 'A manager can reactivate your account.',
  },
  noMembership: {
    title: 'This account belongs to no company',
    message: 'Ask your office for an invitation.',
  },
};

export function BlockedScreen({
  reason,
  owner,
}: {
  reason: BlockReason;
  owner: RecordOwner | null;
}) {
  const sessionController = useSessionController();
  return (
    <AuthLayout>
      <MessagePanel icon="lock-outline" tone="warning" {...TEXTS[reason]} />
      {owner && <PendingReportsNotice {...owner} />}
      <Button
        variant="secondary"
        label="Back to sign-in"
        onPress={() => sessionController.signOut()}
      />
    </AuthLayout>
  );
}
