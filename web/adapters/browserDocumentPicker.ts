import type { DocumentPicker } from '../../src/core/services/fileServices';
import { readAsBase64 } from './readAsBase64';
import { selectFiles } from './selectFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await selectFiles({ accept: '.csv,.txt,.xlsx', multiple: false });
    if (!file) {
      return null;
    }
    return { fileName: file.name, byteLength: file.size, readBase64: () => readAsBase64(file) };
  },
};
