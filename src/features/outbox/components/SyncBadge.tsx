import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { StatusPill, type StatusPillProps } from '../../../shared/components/basic/StatusPill';
import { Touchable } from '../../../shared/components/basic/Touchable';
import { TOUCH_TARGET_SIZE } from '../../../shared/design/tokens';
import { selectHasOutboxProblem, selectPendingCount } from '../data/outboxSelectors';

function describeSyncState(pendingCount: number, hasProblem: boolean): StatusPillProps {
  if (pendingCount === 0) {
    return { label: 'Up to date', icon: 'cloud-check-outline', tone: 'success' };
  }
  const label = `${pendingCount} pending`;
  return hasProblem
    ? { label, icon: 'cloud-alert-outline', tone: 'error' }
    : { label, icon: 'cloud-upload-outline', tone: 'warning' };
}

export function SyncBadge() {
  const navigation = useStackNavigation();
  const status = describeSyncState(
    useUserSelector(selectPendingCount),
    useUserSelector(selectHasOutboxProblem),
  );
  return (
    <Touchable
      aria-label={`Uploads: ${status.label}`}
      style={styles.badge}
      onPress={() => navigation.navigate('Outbox')}
    >
      <StatusPill {...status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
