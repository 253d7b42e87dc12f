import { useServices } from '../../../core/services/servicesContext';
import { ROLE_NAMES } from '../../../domain/company/user';
import { OFFLINE_ALLOWANCE_DAYS } from '../../../domain/session/offlineAllowance';
import { DAY_MS } from '../../../domain/time/localTime';
import { formatDateTime } from '../../../domain/time/timeFormat';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { UserAvatar } from '../../../shared/components/basic/UserAvatar';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { Page, PageScrollView } from '../../../shared/components/layout/Page';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { sendPasswordEmail } from '../data/sendPasswordEmail';
import { useProfile } from '../data/sessionContext';
import { useSignOut } from '../data/useSignOut';

export function AccountScreen() {
  const services = useServices();
  const { user, company, checkedAt } = useProfile();
  const showSnackbar = useSnackbar();
  const signOut = useSignOut();
  const offlineUntil = checkedAt + OFFLINE_ALLOWANCE_DAYS * DAY_MS;
  const passwordChange = useAsyncAction(async () => {
    await sendPasswordEmail(services, user.email);
    showSnackbar(`A link to change your password was sent to ${user.email}`);
  });

  return (
    <Page hasMaxWidth level={user.role === 'manager' ? 'section' : 'tab'} title="Account">
      <PageScrollView>
        <Card>
          <Row gap="lg">
            <UserAvatar displayName={user.displayName} size={56} />
            <Column flex={1}>
              <AppText variant="title">{user.displayName}</AppText>
              <SecondaryText>{user.email}</SecondaryText>
            </Column>
          </Row>
        </Card>
        <Card>
          <KeyValueRow label="Company" value={company.name} />
          <KeyValueRow label="Role" value={ROLE_NAMES[user.role]} />
          {user.role === 'technician' && (
            <KeyValueRow
              label="Works offline until"
              value={formatDateTime(offlineUntil, services.clock.getUtcOffsetMinutes(offlineUntil))}
            />
          )}
        </Card>
        <Column gap="sm">
          <Button
            variant="secondary"
            icon="lock-reset"
            label="Change password"
            isBusy={passwordChange.isRunning}
            onPress={passwordChange.runAction}
          />
          <Button variant="danger" icon="logout" label="Sign out" onPress={signOut} />
        </Column>
      </PageScrollView>
    </Page>
  );
}
