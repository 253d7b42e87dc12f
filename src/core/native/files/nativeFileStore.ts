import * as fileSystem from '@dr.pogodin/react-native-fs';
import type { LocalFileStore } from '../../services/fileServices';
import { removeAbsolutePath } from './removeAbsolutePath';

/** On iOS this path can change with an app update, so only relative paths are stored. */
const MEDIA_DIRECTORY = `${fileSystem.DocumentDirectoryPath}/media`;

function resolvePath(path: string): string {
  return `${MEDIA_DIRECTORY}/${path}`;
}

function createParentDirectory(path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  // iOS does not back up the drafts and the outbox that refer to these files.
  return fileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export const nativeFileStore: LocalFileStore = {
  async moveFile(sourceUri, path) {
    await createParentDirectory(path);
    // iOS refuses to move onto an existing file.
    await removeAbsolutePath(resolvePath(path));
    await fileSystem.moveFile(sourceUri, resolvePath(path));
  },
  async writeFile(path, base64) {
    await createParentDirectory(path);
    await fileSystem.writeFile(resolvePath(path), base64, 'base64');
  },
  readFile: path => fileSystem.readFile(resolvePath(path), 'base64'),
  hasFile: path => fileSystem.exists(resolvePath(path)),
  hashFile: path => fileSystem.hash(resolvePath(path), 'sha256'),
  getFileUri: async path => `file://${resolvePath(path)}`,
  removePath: path => removeAbsolutePath(resolvePath(path)),
};
