import type { FileSharing, SharedFile } from '../../src/core/services/fileServices';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
