import { toByteArray } from 'base64-js';
import type { FileSharing } from '../../src/core/services/fileServices';

/** The browser reads the object URL after `click` returns, and reports no completion. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const blobPart = encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
