import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from '../../services/fileServices';
import { nativeFileSharing } from './nativeFileSharing';
import { removeSharedFiles } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../dev/fakes/fakeNativeFileSystem'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

/** Returns the path that the receiving app gets. */
async function shareFile(overrides: Partial<SharedFile> = {}): Promise<string> {
  await nativeFileSharing.shareFile({
    fileName: 'reports.csv',
    mimeType: 'text/csv',
    content: 'Café',
    encoding: 'utf8',
    ...overrides,
  });
  return fileURLToPath(jest.mocked(Share.open).mock.lastCall?.[0].url ?? '');
}

it('shares from the cache, which Android’s FileProvider serves', async () => {
  expect(await shareFile()).toContain(CachesDirectoryPath);
});

it('shares Base64 content as its bytes', async () => {
  const path = await shareFile({ content: 'UEsDBA==', encoding: 'base64' });

  expect([...readFileSync(path)]).toEqual([0x50, 0x4b, 3, 4]);
});

it('keeps a file name that has characters reserved in URLs', async () => {
  const path = await shareFile({ fileName: 'Café #1 100%?.csv' });

  expect(basename(path)).toBe('Café #1 100%?.csv');
  expect(readFileSync(path, 'utf8')).toBe('Café');
});

it('does not read a slash in the file name as a directory', async () => {
  expect(basename(await shareFile({ fileName: 'Nord A/S.csv' }))).toBe('Nord A-S.csv');
});

it('does not overwrite an earlier file with the same name', async () => {
  const firstPath = await shareFile({ content: 'first' });
  await shareFile({ content: 'second' });

  expect(readFileSync(firstPath, 'utf8')).toBe('first');
});

it('does not treat a dismissed share sheet as a failure', async () => {
  await shareFile();

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it('deletes shared files in removeSharedFiles', async () => {
  const path = await shareFile();

  await removeSharedFiles();

  expect(existsSync(path)).toBe(false);
});
