import { Base64, SHA256 } from 'crypto-es';
import type { KeyValueStorage } from '../../src/core/services/appServices';
import type { LocalFileStore } from '../../src/core/services/fileServices';
import { getMediaContentType } from '../../src/domain/reports/mediaPaths';
import { readAsBase64 } from './readAsBase64';

/** Keeps each file in `storage` as Base64, under its path. */
export function createBrowserFileStore(storage: KeyValueStorage): LocalFileStore {
  async function readFile(path: string): Promise<string> {
    const base64 = await storage.getItem(path);
    if (base64 === null) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return base64;
  }

  return {
    readFile,
    writeFile: (path, base64) => storage.setItem(path, base64),
    async moveFile(sourceUri, path) {
      await storage.setItem(path, await readAsBase64(await fetch(sourceUri)));
    },
    hasFile: async path => (await storage.getItem(path)) !== null,
    hashFile: async path => SHA256(Base64.parse(await readFile(path))).toString(),
    getFileUri: async path => `data:${getMediaContentType(path)};base64,${await readFile(path)}`,
    async removePath(path) {
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key === path || key.startsWith(`${path}/`)));
    },
  };
}
