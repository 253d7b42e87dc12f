import { randomUUID } from 'node:crypto';
import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { nativeFileStore } from '../../src/core/native/files/nativeFileStore';
import { createBrowserFileStore } from '../../web/adapters/browserFileStore';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLocalFileStore } from './fakeLocalFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFileSystem'));

const ABC_BASE64 = 'YWJj';
const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const fakeStore = createFakeLocalFileStore();

describe.each([
  {
    name: 'native',
    store: nativeFileStore,
    async createTemporaryFile(base64: string) {
      const uri = `file://${CachesDirectoryPath}/${randomUUID()}.jpg`;
      await writeFile(uri, base64, 'base64');
      return uri;
    },
  },
  {
    name: 'browser',
    store: createBrowserFileStore(createFakeKeyValueStorage()),
    createTemporaryFile: async (base64: string) => `data:image/jpeg;base64,${base64}`,
  },
  {
    name: 'fake',
    store: fakeStore,
    createTemporaryFile: async (base64: string) => fakeStore.addTemporaryFile(base64),
  },
])('the $name LocalFileStore', ({ store, createTemporaryFile }) => {
  let directory: string;
  let path: string;

  beforeEach(() => {
    directory = `company/user/${randomUUID()}`;
    path = `${directory}/photo.jpg`;
  });

  it('returns written bytes that are not valid UTF-8 unchanged', async () => {
    await store.writeFile(path, '/9j/4A==');

    expect(await store.readFile(path)).toBe('/9j/4A==');
  });

  it('hashes the bytes, not their Base64 text', async () => {
    await store.writeFile(path, ABC_BASE64);

    expect(await store.hashFile(path)).toBe(ABC_SHA256);
  });

  it('moves a temporary file into a new directory', async () => {
    await store.moveFile(await createTemporaryFile(ABC_BASE64), path);

    expect(await store.readFile(path)).toBe(ABC_BASE64);
  });

  it('replaces an existing file with a moved one', async () => {
    await store.writeFile(path, '/9j/4A==');

    await store.moveFile(await createTemporaryFile(ABC_BASE64), path);

    expect(await store.readFile(path)).toBe(ABC_BASE64);
  });

  it('rejects reading a missing file', async () => {
    await expect(store.readFile(path)).rejects.toThrow(path);
  });

  it('removes a directory with its files', async () => {
    await store.writeFile(path, ABC_BASE64);

    await store.removePath(directory);

    expect(await store.hasFile(path)).toBe(false);
  });

  it('keeps a directory whose name only starts with the removed path', async () => {
    await store.writeFile(`${directory}-2/photo.jpg`, ABC_BASE64);

    await store.removePath(directory);

    expect(await store.hasFile(`${directory}-2/photo.jpg`)).toBe(true);
  });

  it('resolves when the removed path does not exist', async () => {
    await expect(store.removePath(path)).resolves.toBeUndefined();
  });
});
