import { useStackNavigation } from '../../../core/navigation/routes';
import { subscribeToQuery } from '../../../core/query/firestoreSubscriptions';
import { useLiveQuery } from '../../../core/query/liveQuery';
import { useToday } from '../../../core/services/clockHooks';
import { useServices } from '../../../core/services/servicesContext';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import { describeAuditEntry } from '../../../domain/audit/auditText';
import { formatNumber } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import type { ReportSummary } from '../../../domain/reports/reportSummary';
import { formatVisitStart } from '../../../domain/reports/reportText';
import { Button } from '../../../shared/components/basic/Button';
import { ListCard } from '../../../shared/components/layout/Card';
import { ListRow, type ListRowProps } from '../../../shared/components/lists/ListRow';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { describeReportRow } from '../../reports/components/reportColumns';
import { useCompanyQueries } from '../../session/data/useCompanyQueries';
import { useState } from 'react';

const PAGE_SIZE = 12;

type HistoryEvent = ReportSummary | AuditEntry;

function getEventTime(event: HistoryEvent): number {
  return 'action' in event ? event.at : event.startAt;
}

/** The machine's services, installations and moves in one list, newest first. */
export function MachineHistory({
  machineId,
  summaries,
}: {
  machineId: string;
  summaries: ReportSummary[];
}) {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { data: moves = [] } = useLiveQuery({
    queryKey: ['machineMoves', machineId],
    subscribe: subscribeToQuery<AuditEntry>(useCompanyQueries().queryTargetAuditEntries(machineId)),
  });
  const events = [...summaries, ...moves].sort(
    (first, second) => getEventTime(second) - getEventTime(first),
  );

  function describeEvent(event: HistoryEvent): ListRowProps {
    if ('action' in event) {
      const subtitle = formatVisitStart(
        { startAt: event.at, utcOffsetMinutes: clock.getUtcOffsetMinutes(event.at) },
        today,
      );
      return {
        icon: 'swap-horizontal',
        tone: 'neutral',
        isTitleMultiline: true,
        title: describeAuditEntry(event),
        subtitle,
      };
    }
    const unitsSoldText =
      event.effectiveUnitsSold === null ? null : `${formatNumber(event.effectiveUnitsSold)} sold`;
    return {
      ...describeReportRow(event, today),
      icon: 'wrench-outline',
      title: event.activityLabels.join(', '),
      detail: joinNonEmpty([
        `Counter ${formatNumber(event.counterNow)}`,
        unitsSoldText,
        event.powerNote,
        event.lightingNote,
      ]),
      onPress: () => navigation.push('ReportDetail', { reportId: event.id }),
    };
  }

  return (
    <ListCard title="History">
      {events.slice(0, visibleCount).map(event => (
        <ListRow key={event.id} {...describeEvent(event)} />
      ))}
      {events.length === 0 && (
        <MessagePanel
          icon="history"
          title="No visits yet"
          message="Services and moves will be listed here."
        />
      )}
      {events.length > visibleCount && (
        <Button
          variant="link"
          label="Show older"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
