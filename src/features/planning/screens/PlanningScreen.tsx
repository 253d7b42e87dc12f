import { useMemo, useState } from 'react';
import { useToday } from '../../../core/services/clockHooks';
import { formatNumber } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import { buildPlanningTable } from '../../../domain/export/planningTable';
import { getCustomerSearchText } from '../../../domain/masterData/customer';
import {
  DUE_STATUS_NAMES,
  isDueByEndOfWeek,
  type DueStatus,
  type PlannedVisit,
} from '../../../domain/planning/visitPlan';
import { Button } from '../../../shared/components/basic/Button';
import { FilterChip } from '../../../shared/components/inputs/FilterChip';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { SelectionBar } from '../../../shared/components/lists/SelectionBar';
import { useSelection } from '../../../shared/components/lists/useSelection';
import { MessagePanel, NoMatchPanel } from '../../../shared/components/states/MessagePanel';
import { ExportButtons } from '../../../shared/export/ExportButtons';
import { useSearchResults } from '../../../shared/hooks/useSearchResults';
import { MasterDataGate } from '../../masterData/components/MasterDataGate';
import { TechnicianFilterChip } from '../../users/components/TechnicianFilterChip';
import { useCompanyUsers } from '../../users/data/useCompanyUsers';
import { CustomerVisitList } from '../components/CustomerVisitList';
import { PlannedVisitRow } from '../components/PlannedVisitRow';
import { PlanningActions } from '../components/PlanningActions';
import { usePlannedVisits } from '../data/usePlannedVisits';

interface PlanningFilter {
  search: string;
  status?: string;
  userId?: string;
}

const DUE_BY_SUNDAY = 'dueBySunday';
const DEFAULT_FILTER: PlanningFilter = { search: '', status: DUE_BY_SUNDAY };
const STATUS_OPTIONS = [
  { value: DUE_BY_SUNDAY, label: 'Due by Sunday' },
  ...Object.entries(DUE_STATUS_NAMES).map(([value, label]) => ({ value, label })),
];

function getVisitSearchText({ customer, machine }: PlannedVisit): string {
  return joinNonEmpty([getCustomerSearchText(customer), machine.qrCode, machine.model], ' ');
}

function matchesFilter(visit: PlannedVisit, { status, userId }: PlanningFilter): boolean {
  const matchesStatus =
    status === DUE_BY_SUNDAY ? isDueByEndOfWeek(visit) : !status || visit.status === status;
  return matchesStatus && (!userId || visit.machine.assignedUserId === userId);
}

function formatDueCounts(visits: PlannedVisit[]): string {
  const countVisits = (status: DueStatus) =>
    formatNumber(visits.filter(visit => visit.status === status).length);
  return `${countVisits('overdue')} overdue · ${countVisits('today')} today · ${countVisits('thisWeek')} this week`;
}

export function PlanningScreen() {
  const today = useToday();
  const selection = useSelection();
  const { userNamesById } = useCompanyUsers();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const allVisits = usePlannedVisits();
  const foundVisits = useSearchResults(allVisits, getVisitSearchText, filter.search);
  const visits = useMemo(
    () => foundVisits.filter(visit => matchesFilter(visit, filter)),
    [foundVisits, filter],
  );
  const selectedMachines = allVisits
    .map(visit => visit.machine)
    .filter(machine => selection.selectedIds.has(machine.id));
  const clearFilter = () => setFilter({ search: '' });

  return (
    <Page
      level="section"
      title="Visit planning"
      subtitle={formatDueCounts(allVisits)}
      actions={
        <ExportButtons
          baseName={`visit-planning-${today}`}
          isDisabled={visits.length === 0}
          buildTables={() => [buildPlanningTable(visits, userNamesById, today)]}
        />
      }
      footer={
        selectedMachines.length > 0 && (
          <SelectionBar selection={selection} listedIds={visits.map(visit => visit.machine.id)}>
            <PlanningActions machines={selectedMachines} onSaved={selection.clearSelection} />
          </SelectionBar>
        )
      }
    >
      <PageToolbar>
        <SearchField
          placeholder="Customer, city or machine"
          value={filter.search}
          onChangeText={search => setFilter({ ...filter, search })}
        />
        <ToolbarChips>
          <FilterChip
            label="Due"
            allLabel="All machines"
            options={STATUS_OPTIONS}
            value={filter.status}
            onChange={status => setFilter({ ...filter, status })}
          />
          <TechnicianFilterChip
            value={filter.userId}
            onChange={userId => setFilter({ ...filter, userId })}
          />
        </ToolbarChips>
      </PageToolbar>
      <MasterDataGate>
        <CustomerVisitList
          visits={visits}
          scrollResetKey={JSON.stringify(filter)}
          renderVisit={visit => (
            <PlannedVisitRow
              visit={visit}
              assigneeName={userNamesById.get(visit.machine.assignedUserId)}
              selection={selection}
            />
          )}
          emptyContent={
            filter === DEFAULT_FILTER || allVisits.length === 0 ? (
              <MessagePanel
                icon="calendar-check-outline"
                tone="success"
                title="Nothing is due this week"
                message="A machine is planned once it has an interval or two visits."
              >
                {allVisits.length > 0 && (
                  <Button variant="secondary" label="Show all machines" onPress={clearFilter} />
                )}
              </MessagePanel>
            ) : (
              <NoMatchPanel onClear={clearFilter} />
            )
          }
        />
      </MasterDataGate>
    </Page>
  );
}
