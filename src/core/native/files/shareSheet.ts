import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import { removeAbsolutePath } from './removeAbsolutePath';

/** Android's FileProvider for react-native-share serves the cache, but not the documents. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

interface ShareRequest {
  fileName: string;
  mimeType: string;
  createFile(absolutePath: string): Promise<void>;
}

/** Offers a file to other apps under `fileName`. Resolves on cancel too. */
export async function openShareSheet({
  fileName,
  mimeType,
  createFile,
}: ShareRequest): Promise<void> {
  // An app may still be reading an earlier export with the same name.
  const directory = `${EXPORT_DIRECTORY}/${createUuid()}`;
  const pathSegment = fileName.replaceAll('/', '-');
  await mkdir(directory);
  await createFile(`${directory}/${pathSegment}`);
  await Share.open({
    url: `file://${directory}/${encodeURIComponent(pathSegment)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

/** Runs at launch, because a receiving app can read a file long after the sheet has closed. */
export function removeSharedFiles(): Promise<void> {
  return removeAbsolutePath(EXPORT_DIRECTORY);
}
