import { StatusPill } from '../../../shared/components/basic/StatusPill';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';

export function ActiveStatePill({ active }: { active: boolean }) {
  return active ? (
    <StatusPill tone="success" icon="check" label="Active" />
  ) : (
    <StatusPill tone="neutral" icon="archive-outline" label="Deactivated" />
  );
}

export const ACTIVE_STATE_COLUMN: TableColumn<{ active: boolean }> = {
  key: 'status',
  header: 'Status',
  width: 112,
  getValue: record => (record.active ? 0 : 1),
  renderCell: record => <ActiveStatePill active={record.active} />,
};
