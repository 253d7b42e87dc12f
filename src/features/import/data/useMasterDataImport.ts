import { useState } from 'react';
import { UserFacingError } from '../../../core/errors/userMessage';
import { useCallable } from '../../../core/firebase/useCallable';
import { useServices } from '../../../core/services/servicesContext';
import type { EntityType } from '../../../domain/masterData/entityTypes';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
  type ColumnMapping,
  type ImportMasterDataRequest,
  type ImportMasterDataResponse,
} from '../../../domain/requests/importMasterData';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';

const IMPORT_TIMEOUT_MS = 120_000;

type ImportFile = Pick<ImportMasterDataRequest, 'fileName' | 'contentBase64'>;

export interface ImportRun {
  file: ImportFile;
  isPreview: boolean;
  response: ImportMasterDataResponse;
}

/** Chooses a file, previews it with dry runs and imports it. `run` is null until a file was read. */
export function useMasterDataImport(entityType: EntityType) {
  const { documentPicker } = useServices();
  const importMasterData = useCallable<ImportMasterDataRequest, ImportMasterDataResponse>(
    'importMasterData',
    IMPORT_TIMEOUT_MS,
  );
  const [run, setRun] = useState<ImportRun | null>(null);
  const { runAction, isRunning, errorMessage } = useAsyncAction(
    (step: () => Promise<void>) => step(),
    { errorDisplay: 'inline' },
  );

  async function sendFile(file: ImportFile, isPreview: boolean, columnMapping?: ColumnMapping) {
    const response = await importMasterData({
      entityType,
      ...file,
      dryRun: isPreview,
      columnMapping,
    });
    setRun({ file, isPreview, response });
  }

  async function previewNewFile() {
    const document = await documentPicker.pickSpreadsheet();
    if (!document) {
      return;
    }
    setRun(null);
    if (document.byteLength > MAX_IMPORT_FILE_BYTES) {
      throw new UserFacingError(FILE_TOO_LARGE_MESSAGE);
    }
    await sendFile(
      { fileName: document.fileName, contentBase64: await document.readBase64() },
      true,
    );
  }

  return {
    run,
    isRunning,
    errorMessage,
    chooseFile: () => runAction(previewNewFile),
    changeMapping: ({ file }: ImportRun, columnMapping: ColumnMapping) =>
      runAction(() => sendFile(file, true, columnMapping)),
    confirmImport: ({ file, response }: ImportRun) =>
      runAction(() => sendFile(file, false, response.columnMapping)),
  };
}

export type MasterDataImport = ReturnType<typeof useMasterDataImport>;
