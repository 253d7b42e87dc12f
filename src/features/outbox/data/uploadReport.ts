import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { getErrorCode } from '../../../core/errors/userMessage';
import { toDocumentData } from '../../../core/firebase/documentData';
import { confirmCreation } from '../../../core/firebase/serverDocuments';
import type { AppServices } from '../../../core/services/appServices';
import type { UserThunk } from '../../../core/store/userStore';
import { getMediaContentType, listMediaPaths } from '../../../domain/reports/mediaPaths';
import { reportSchema, type Report } from '../../../domain/reports/report';
import { addSyncedReport, markFileUploaded } from './outboxSlice';
import { getSyncedReportStore, type SyncedReport } from './outboxStorage';

const PERMANENT_MEDIA_ERROR_CODES = ['conflict', 'invalid'];

/** A file that is gone or can never be stored is skipped. The server then flags the report. */
async function uploadFile({ localFiles, mediaStore }: AppServices, path: string): Promise<void> {
  if (!(await localFiles.hasFile(path))) {
    return;
  }
  const file = { contentType: getMediaContentType(path), base64: await localFiles.readFile(path) };
  try {
    await mediaStore.put(path, file);
  } catch (error) {
    if (!PERMANENT_MEDIA_ERROR_CODES.includes(getErrorCode(error))) {
      throw error;
    }
  }
}

/** Uploads the files first, so that the server can verify them when the report arrives. */
export function uploadReport(report: Report, assertActive: () => void): UserThunk {
  return async (dispatch, getState, context) => {
    const { services } = context;
    for (const path of listMediaPaths(report)) {
      if (!getState().outbox.uploadedPathsByItemId[report.id]?.includes(path)) {
        await uploadFile(services, path);
        dispatch(markFileUploaded({ itemId: report.id, path }));
        assertActive();
      }
    }

    const reference = doc(services.firebase.firestore, 'reports', report.id);
    const creation = setDoc(reference, {
      ...toDocumentData(report),
      status: 'synced',
      serverCreatedAt: serverTimestamp(),
    });
    const storedReport = reportSchema.parse(await confirmCreation(reference, creation));
    if (storedReport.contentHash !== report.contentHash) {
      throw new Error(`Report ${report.id} is stored with contentHash ${storedReport.contentHash}`);
    }
    assertActive();

    const syncedReport: SyncedReport = {
      schemaVersion: 1,
      id: report.id,
      syncedAt: services.clock.getTime(),
      hasLocalFiles: true,
      report: storedReport,
    };
    await getSyncedReportStore(context).saveRecords(syncedReport);
    dispatch(addSyncedReport(syncedReport));
  };
}
