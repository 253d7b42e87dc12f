import type { User } from '../../../src/domain/company/user';
import { mapColumns } from '../../../src/domain/import/columnMapping';
import { ImportFileError } from '../../../src/domain/import/importErrors';
import { planImport, type ImportPlan } from '../../../src/domain/import/importPlan';
import type { RecordChange } from '../../../src/domain/import/rowPlanner';
import type { SourceTable } from '../../../src/domain/import/sourceTable';
import type { EntityType } from '../../../src/domain/masterData/entityTypes';
import {
  importMasterDataRequestSchema,
  type ColumnMapping,
  type ImportMasterDataRequest,
  type ImportMasterDataResponse,
} from '../../../src/domain/requests/importMasterData';
import { writeAuditEntry } from '../common/auditEntries';
import { createUserFacingError, defineCallable } from '../common/callable';
import { getDatabase } from '../common/database';
import { commitChanges, loadImportSnapshot } from './importWriter';

const MAX_ATTEMPT_COUNT = 5;
const EMPTY_PLAN: ImportPlan = { previewRows: [], rowErrors: [], changes: [] };

function summarizePlan({ previewRows, rowErrors, changes }: ImportPlan) {
  const createdCount = changes.filter(change => change.storedRecord === null).length;
  return {
    createdCount,
    updatedCount: changes.length - createdCount,
    unchangedCount: previewRows.length - changes.length,
    rowErrors,
    previewRows,
  };
}

/** Plans again after a conflicting write. The returned plan holds the committed changes. */
async function applyImport(
  table: SourceTable,
  columnMapping: ColumnMapping,
  entityType: EntityType,
  user: User,
): Promise<ImportPlan> {
  const committedChangesById = new Map<string, RecordChange>();
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const snapshot = await loadImportSnapshot(entityType, user);
    const plan = planImport(table, columnMapping, snapshot.context);
    const committedChanges = await commitChanges(snapshot, plan.changes);
    committedChanges.forEach(change => committedChangesById.set(change.record.id, change));
    if (committedChanges.length === plan.changes.length) {
      return { ...plan, changes: [...committedChangesById.values()] };
    }
  }
  throw createUserFacingError(
    'aborted',
    'Others kept changing this list, so the import is not complete. Import the file again to add the rest.',
  );
}

async function importFile(
  request: ImportMasterDataRequest,
  user: User,
): Promise<ImportMasterDataResponse> {
  const { entityType, fileName, contentBase64, dryRun } = request;
  // All functions share one bundle, and only this one needs the spreadsheet libraries.
  const { readImportFile } = await import('./importFile/importFileReader');
  const table = readImportFile(Buffer.from(contentBase64, 'base64'), entityType);
  const layout = mapColumns(table, entityType, request.columnMapping);
  const [missingField] = layout.missingFields;

  if (dryRun) {
    const plan = missingField
      ? EMPTY_PLAN
      : planImport(
          table,
          layout.columnMapping,
          (await loadImportSnapshot(entityType, user)).context,
        );
    return { ...layout, ...summarizePlan(plan) };
  }
  if (missingField) {
    throw new ImportFileError(`Choose the column for “${missingField.label}”.`);
  }

  const summary = summarizePlan(await applyImport(table, layout.columnMapping, entityType, user));
  const { createdCount, updatedCount } = summary;
  if (createdCount + updatedCount > 0) {
    const batch = getDatabase().batch();
    writeAuditEntry(batch, user, {
      action: 'masterDataImported',
      targetId: user.companyId,
      details: { entityType, fileName, createdCount, updatedCount },
    });
    await batch.commit();
  }
  return { ...layout, ...summary, previewRows: [] };
}

export const importMasterData = defineCallable({
  accessLevel: 'manager',
  requestSchema: importMasterDataRequestSchema,
  options: { memory: '1GiB', concurrency: 2, timeoutSeconds: 120 },
  handleRequest: (request, { user }) =>
    importFile(request, user).catch((error: unknown) => {
      throw error instanceof ImportFileError
        ? createUserFacingError('invalid-argument', error.message)
        : error;
    }),
});
