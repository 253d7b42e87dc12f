import { useUserSelector } from '../../../core/store/storeHooks';
import { formatCount } from '../../../domain/common/numberFormat';
import { Page } from '../../../shared/components/layout/Page';
import { CardList } from '../../../shared/components/lists/CardList';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { Notice } from '../../../shared/components/states/Notice';
import { OutboxItemRow } from '../components/OutboxItemRow';
import { RetryButton } from '../components/RetryButton';
import { selectOutboxItems } from '../data/outboxSelectors';

export function OutboxScreen() {
  const items = useUserSelector(selectOutboxItems);
  const unreadableItemCount = useUserSelector(state => state.outbox.unreadableItemCount);
  return (
    <Page title="Uploads" footer={items.length > 0 && <RetryButton isExpanded variant="primary" />}>
      <CardList
        items={items}
        getKey={item => item.id}
        renderItem={item => <OutboxItemRow item={item} />}
        header={
          <>
            {unreadableItemCount > 0 && (
              <Notice
                tone="error"
                title={`${formatCount(unreadableItemCount, 'saved item')} can’t be read`}
                message="Keep the app installed and tell your office."
              />
            )}
            {items.length > 0 && (
              <Notice
                tone="accent"
                icon="content-save-check-outline"
                message="Everything here is saved on this phone and uploads by itself."
              />
            )}
          </>
        }
        emptyContent={
          <MessagePanel
            icon="cloud-check-outline"
            tone="success"
            title="Nothing to upload"
            message="Reports wait here while you are offline."
          />
        }
      />
    </Page>
  );
}
