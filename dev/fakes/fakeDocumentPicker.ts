import type { DocumentPicker, PickedDocument } from '../../src/core/services/fileServices';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of one later pick; a string is encoded as UTF-8. An empty queue cancels. */
  queueDocument(fileName: string, content: string | Uint8Array): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: PickedDocument[] = [];
  return {
    pickSpreadsheet: async () => queuedDocuments.shift() ?? null,
    queueDocument(fileName, content) {
      const bytes = Buffer.from(content);
      queuedDocuments.push({
        fileName,
        byteLength: bytes.byteLength,
        readBase64: async () => bytes.toString('base64'),
      });
    },
  };
}
