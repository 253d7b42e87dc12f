import { useMemo, useState } from 'react';
import { joinNonEmpty } from '../../../domain/common/text';
import { isDueByEndOfWeek, isVisitVisibleToUser } from '../../../domain/planning/visitPlan';
import { Button } from '../../../shared/components/basic/Button';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { Page, PageToolbar } from '../../../shared/components/layout/Page';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { useStartReport } from '../../drafts/data/useStartReport';
import { MasterDataGate } from '../../masterData/components/MasterDataGate';
import { useProfile } from '../../session/data/sessionContext';
import { ContactLinks } from '../components/ContactLinks';
import { CustomerVisitList } from '../components/CustomerVisitList';
import { DuePill } from '../components/DuePill';
import { usePlannedVisits } from '../data/usePlannedVisits';

const SEGMENTS = [
  { value: true, label: 'This week' },
  { value: false, label: 'Later' },
];

export function DueScreen() {
  const userId = useProfile().user.id;
  const { runAction: startReport } = useAsyncAction(useStartReport());
  const [isThisWeek, setIsThisWeek] = useState(true);
  const allVisits = usePlannedVisits();
  const visits = useMemo(
    () =>
      allVisits.filter(
        visit => isVisitVisibleToUser(visit, userId) && isDueByEndOfWeek(visit) === isThisWeek,
      ),
    [allVisits, userId, isThisWeek],
  );

  return (
    <Page level="tab" title="Due" subtitle="Your machines and the unassigned ones">
      <PageToolbar>
        <SegmentedControl
          label="Due"
          segments={SEGMENTS}
          value={isThisWeek}
          onChange={setIsThisWeek}
        />
      </PageToolbar>
      <MasterDataGate>
        <CustomerVisitList
          visits={visits}
          scrollResetKey={String(isThisWeek)}
          renderCustomerAction={customer => <ContactLinks customer={customer} />}
          renderVisit={visit => (
            <ListRow
              isTitleMultiline
              title={visit.machine.qrCode}
              subtitle={joinNonEmpty([visit.machine.model, visit.machine.location])}
              badge={<DuePill visit={visit} />}
              action={
                <Button
                  variant="secondary"
                  label="Start"
                  accessibilityLabel={`Start report for ${visit.machine.qrCode}`}
                  onPress={() => startReport(visit)}
                />
              }
            />
          )}
          emptyContent={
            <MessagePanel
              icon="calendar-check-outline"
              tone="success"
              title="Nothing is due"
              message="Machines appear here when their next visit comes up."
            />
          }
        />
      </MasterDataGate>
    </Page>
  );
}
