import { readFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { getErrorCode, UserFacingError } from '../../errors/userMessage';
import type { DocumentPicker, PickedDocument } from '../../services/fileServices';

/** Providers also label CSV files as plain text or as legacy Excel files. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    // The file system library does not decode URIs, so the name must need no percent-encoding.
    files: [{ uri, fileName: 'import.bin' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new UserFacingError('This file can’t be opened. Save it on this phone and try again.');
  }
  return copy.localUri;
}

async function createPickedDocument({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedDocument> {
  let localUri: Promise<string> | null = null;

  /** On iOS `keepLocalCopy` moves the picked file, so it can run only once. */
  function getLocalUri(): Promise<string> {
    localUri ??= copyToCache(uri);
    return localUri;
  }

  return {
    fileName: name ?? 'Unnamed file',
    byteLength: size ?? (await stat(await getLocalUri())).size,
    readBase64: async () => readFile(await getLocalUri(), 'base64'),
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      return await createPickedDocument(file);
    } catch (error) {
      const code = getErrorCode(error);
      // IN_PROGRESS rejects a second tap; the first call still delivers the file.
      if (code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS) {
        return null;
      }
      throw error;
    }
  },
};
