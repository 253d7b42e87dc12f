import { useState } from 'react';
import { groupBy } from '../../../domain/common/groupBy';
import { formatNumber } from '../../../domain/common/numberFormat';
import { Chip } from '../../../shared/components/inputs/Chip';
import { Row } from '../../../shared/components/layout/Flex';
import type { ImportRun, MasterDataImport } from '../data/useMasterDataImport';
import { ColumnMappingCard } from './ColumnMappingCard';
import { getRowStatus, ImportRowList, type ImportRowStatus } from './ImportRowList';

const STATUSES: ImportRowStatus[] = ['new', 'changed', 'unchanged', 'invalid'];

export function ImportPreview({ run, importer }: { run: ImportRun; importer: MasterDataImport }) {
  const [statusFilter, setStatusFilter] = useState<ImportRowStatus | null>(null);
  const { response } = run;
  const rows = [...response.rowErrors, ...response.previewRows];
  const rowsByStatus = groupBy(rows, getRowStatus);

  return (
    <ImportRowList
      items={(statusFilter && rowsByStatus.get(statusFilter)) ?? rows}
      header={
        <>
          <ColumnMappingCard
            response={response}
            onChange={columnMapping => importer.changeMapping(run, columnMapping)}
          />
          {rows.length > 0 && (
            <Row wrap>
              {STATUSES.filter(status => rowsByStatus.has(status)).map(status => (
                <Chip
                  key={status}
                  label={`${formatNumber(rowsByStatus.get(status)?.length ?? 0)} ${status}`}
                  isSelected={status === statusFilter}
                  onPress={() => setStatusFilter(status === statusFilter ? null : status)}
                />
              ))}
            </Row>
          )}
        </>
      }
    />
  );
}
