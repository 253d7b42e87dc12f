import { useMemo, useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatCount } from '../../../domain/common/numberFormat';
import { buildMasterDataTable } from '../../../domain/export/masterDataTables';
import type { EntityType, RecordByEntityType } from '../../../domain/masterData/entityTypes';
import { Button } from '../../../shared/components/basic/Button';
import { FilterChip } from '../../../shared/components/inputs/FilterChip';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { HeaderButton } from '../../../shared/components/layout/HeaderButton';
import { Page, PageToolbar, ToolbarChips } from '../../../shared/components/layout/Page';
import { DataTable } from '../../../shared/components/lists/DataTable';
import type { ListRowContentProps } from '../../../shared/components/lists/ListRow';
import { SelectionBar } from '../../../shared/components/lists/SelectionBar';
import { SortChip } from '../../../shared/components/lists/SortChip';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { useSelection } from '../../../shared/components/lists/useSelection';
import { useSortedTable } from '../../../shared/components/lists/useSortedTable';
import { MessagePanel, NoMatchPanel } from '../../../shared/components/states/MessagePanel';
import { useWindowSize } from '../../../shared/design/windowSize';
import { ExportButtons } from '../../../shared/export/ExportButtons';
import { useSearchResults } from '../../../shared/hooks/useSearchResults';
import { selectCustomersById } from '../data/masterDataSelectors';
import { ACTIVE_STATE_COLUMN, ActiveStatePill } from './ActiveStatePill';
import { ENTITY_PRESENTATIONS } from './entityPresentations';
import { MasterDataGate } from './MasterDataGate';

const STATE_OPTIONS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Deactivated' },
];

interface RecordListPageProps<Type extends EntityType, Item> {
  entityType: Type;
  records: readonly Item[];
  columns: TableColumn<Item>[];
  getSearchText(record: Item): string;
  describeRecord(record: Item): ListRowContentProps;
  onRecordPress(record: Item): void;
  onAdd(): void;
  /** Makes rows selectable. The action applies to the selection, or without one to all listed records. */
  renderBulkAction?(records: readonly Item[], isSelection: boolean): ReactNode;
}

/** The searchable list of one kind of master data, with add, import and export. */
export function RecordListPage<Type extends EntityType, Item extends RecordByEntityType[Type]>(
  props: RecordListPageProps<Type, Item>,
) {
  const { entityType, records, renderBulkAction } = props;
  const { title, singular, icon, searchPlaceholder } = ENTITY_PRESENTATIONS[entityType];
  const navigation = useStackNavigation();
  const { isWide } = useWindowSize();
  const customersById = useUserSelector(selectCustomersById);
  const selection = useSelection();
  const [search, setSearch] = useState('');
  const [activeFilter, setActiveFilter] = useState<boolean>();

  const foundRecords = useSearchResults(records, props.getSearchText, search);
  const table = useSortedTable<Item>(
    useMemo(
      () =>
        foundRecords.filter(record => activeFilter === undefined || record.active === activeFilter),
      [foundRecords, activeFilter],
    ),
    useMemo(() => [...props.columns, ACTIVE_STATE_COLUMN], [props.columns]),
  );
  const selectedRecords = records.filter(record => selection.selectedIds.has(record.id));
  const openImport = () => navigation.navigate('Import', { entityType });
  const addButton = (
    <Button isExpanded={!isWide} icon="plus" label={`Add ${singular}`} onPress={props.onAdd} />
  );

  function clearFilters() {
    setSearch('');
    setActiveFilter(undefined);
  }

  return (
    <Page
      level="section"
      title={title}
      subtitle={formatCount(table.items.length, singular)}
      actions={
        <>
          {selectedRecords.length === 0 && renderBulkAction?.(table.items, false)}
          <ExportButtons
            baseName={entityType}
            isDisabled={table.items.length === 0}
            buildTables={() => [buildMasterDataTable(entityType, table.items, customersById)]}
          />
          <HeaderButton
            variant="secondary"
            icon="tray-arrow-up"
            label="Import"
            onPress={openImport}
          />
          {isWide && addButton}
        </>
      }
      footer={
        selectedRecords.length > 0 ? (
          <SelectionBar selection={selection} listedIds={table.items.map(record => record.id)}>
            {renderBulkAction?.(selectedRecords, true)}
          </SelectionBar>
        ) : (
          !isWide && addButton
        )
      }
    >
      <PageToolbar>
        <SearchField placeholder={searchPlaceholder} value={search} onChangeText={setSearch} />
        <ToolbarChips>
          <FilterChip
            label="Status"
            allLabel="Active and deactivated"
            options={STATE_OPTIONS}
            value={activeFilter}
            onChange={setActiveFilter}
          />
          <SortChip table={table} />
        </ToolbarChips>
      </PageToolbar>
      <MasterDataGate>
        <DataTable
          table={table}
          selection={renderBulkAction && selection}
          scrollResetKey={`${search} ${activeFilter}`}
          describeItem={record => ({
            ...props.describeRecord(record),
            ...(!record.active && { trailing: <ActiveStatePill active={false} /> }),
          })}
          onItemPress={props.onRecordPress}
          emptyContent={
            records.length > 0 ? (
              <NoMatchPanel onClear={clearFilters} />
            ) : (
              <MessagePanel
                icon={icon}
                title={`No ${title.toLowerCase()} yet`}
                message="Import the list you already have, or add them one by one."
              >
                <Button icon="tray-arrow-up" label="Import a list" onPress={openImport} />
              </MessagePanel>
            )
          }
        />
      </MasterDataGate>
    </Page>
  );
}
