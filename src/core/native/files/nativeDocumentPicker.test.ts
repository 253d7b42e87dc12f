import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { UserFacingError } from '../../errors/userMessage';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../dev/fakes/fakeNativeFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const { pick, keepLocalCopy } = jest.requireMock<Record<string, jest.Mock>>(
  '@react-native-documents/picker',
);
const PICKED_FILE = { uri: 'content://downloads/7', name: 'machines.csv', size: 3 };

beforeEach(async () => {
  const localUri = `file://${CachesDirectoryPath}/import.bin`;
  await writeFile(localUri, 'abc');
  pick.mockReset().mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockReset().mockResolvedValueOnce([{ status: 'success', localUri }]);
});

it('returns the name and size without copying the file', async () => {
  const document = await nativeDocumentPicker.pickSpreadsheet();

  expect(document).toMatchObject({ fileName: 'machines.csv', byteLength: 3 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('reads the content repeatedly from one local copy', async () => {
  const document = await nativeDocumentPicker.pickSpreadsheet();

  expect([await document?.readBase64(), await document?.readBase64()]).toEqual(['YWJj', 'YWJj']);
});

it('measures a file whose provider reports no size', async () => {
  pick.mockResolvedValue([{ ...PICKED_FILE, size: null }]);

  expect(await nativeDocumentPicker.pickSpreadsheet()).toMatchObject({ byteLength: 3 });
});

it('explains a copy that failed', async () => {
  keepLocalCopy.mockReset().mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

  const document = await nativeDocumentPicker.pickSpreadsheet();

  await expect(document?.readBase64()).rejects.toThrow(UserFacingError);
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('resolves null for %s', async code => {
  pick.mockRejectedValue({ code });

  expect(await nativeDocumentPicker.pickSpreadsheet()).toBeNull();
});

it('passes any other picker error on', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(nativeDocumentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
