import { createHash, randomUUID } from 'node:crypto';
import type { LocalFileStore } from '../../src/core/services/fileServices';

export interface FakeLocalFileStore extends LocalFileStore {
  /** Base64 content by media path, for inspection and direct modification. */
  files: Map<string, string>;
  /** Stores a file as the camera would, and returns its URI. */
  addTemporaryFile(base64: string): string;
  /** Deletes every file that was not moved, as the operating system may at any time. */
  clearTemporaryDirectory(): void;
  rejectWrites(): void;
  acceptWrites(): void;
}

function getContent(directory: Map<string, string>, path: string): string {
  const base64 = directory.get(path);
  if (base64 === undefined) {
    throw new Error(`No file exists at path "${path}"`);
  }
  return base64;
}

export function createFakeLocalFileStore(): FakeLocalFileStore {
  const files = new Map<string, string>();
  const temporaryFiles = new Map<string, string>();
  let isWritable = true;

  async function writeFile(path: string, base64: string): Promise<void> {
    if (!isWritable) {
      throw new Error(`Simulated write failure for path "${path}"`);
    }
    files.set(path, base64);
  }

  return {
    files,
    writeFile,
    async moveFile(sourceUri, path) {
      await writeFile(path, getContent(temporaryFiles, sourceUri));
      temporaryFiles.delete(sourceUri);
    },
    readFile: async path => getContent(files, path),
    hasFile: async path => files.has(path),
    hashFile: async path =>
      createHash('sha256').update(getContent(files, path), 'base64').digest('hex'),
    getFileUri: async path => `file:///documents/${path}`,
    async removePath(path) {
      [...files.keys()]
        .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
        .forEach(filePath => files.delete(filePath));
    },
    addTemporaryFile(base64) {
      const uri = `file:///temporary/${randomUUID()}.jpg`;
      temporaryFiles.set(uri, base64);
      return uri;
    },
    clearTemporaryDirectory: () => temporaryFiles.clear(),
    rejectWrites() {
      isWritable = false;
    },
    acceptWrites() {
      isWritable = true;
    },
  };
}
