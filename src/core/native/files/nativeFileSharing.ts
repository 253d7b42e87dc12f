import { writeFile } from '@dr.pogodin/react-native-fs';
import type { FileSharing } from '../../services/fileServices';
import { openShareSheet } from './shareSheet';

export const nativeFileSharing: FileSharing = {
  shareFile: ({ fileName, mimeType, content, encoding }) =>
    openShareSheet({ fileName, mimeType, createFile: path => writeFile(path, content, encoding) }),
};
