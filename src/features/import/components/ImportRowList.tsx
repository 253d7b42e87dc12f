import type {
  ImportPreviewRow,
  ImportRowError,
  ImportValueChange,
} from '../../../domain/requests/importMasterData';
import { StatusPill, type StatusPillProps } from '../../../shared/components/basic/StatusPill';
import { CardList, type CardListProps } from '../../../shared/components/lists/CardList';
import { ListRow } from '../../../shared/components/lists/ListRow';

export type ImportRow = ImportPreviewRow | ImportRowError;
export type ImportRowStatus = ImportPreviewRow['status'] | 'invalid';

const STATUS_PILLS: Record<ImportRowStatus, StatusPillProps> = {
  new: { label: 'New', tone: 'success', icon: 'plus' },
  changed: { label: 'Changed', tone: 'accent', icon: 'pencil-outline' },
  unchanged: { label: 'Unchanged', tone: 'neutral', icon: 'equal' },
  invalid: { label: 'Skipped', tone: 'error', icon: 'alert-circle-outline' },
};

export function getRowStatus(row: ImportRow): ImportRowStatus {
  return 'status' in row ? row.status : 'invalid';
}

function formatChange({ label, previousValue, value }: ImportValueChange): string {
  return `${label}: ${previousValue ?? 'empty'} → ${value ?? 'empty'}`;
}

function renderRow(row: ImportRow) {
  const trailing = <StatusPill {...STATUS_PILLS[getRowStatus(row)]} />;
  if ('message' in row) {
    return (
      <ListRow
        title={`Row ${row.rowNumber}`}
        tone="error"
        detail={row.message}
        trailing={trailing}
      />
    );
  }
  const values = row.changes.map(change =>
    row.status === 'new' ? `${change.label}: ${change.value}` : formatChange(change),
  );
  return (
    <ListRow
      title={row.title}
      detail={[`Row ${row.rowNumber}`, ...values].join(' · ')}
      trailing={trailing}
    />
  );
}

export function ImportRowList(props: Pick<CardListProps<ImportRow>, 'items' | 'header'>) {
  return <CardList {...props} getKey={row => String(row.rowNumber)} renderItem={renderRow} />;
}
