import { assertMediaPath, decodeUpload } from '../../src/core/media/httpMediaStore';
import { MediaStoreError, type MediaFile, type MediaStore } from '../../src/core/media/mediaStore';

/** Keeps files in memory. It knows no users or reports, so it applies no access checks. */
export function createFakeMediaStore(): MediaStore {
  const filesByPath = new Map<string, MediaFile>();

  return {
    async put(path, file) {
      assertMediaPath(path);
      decodeUpload(path, file);
      const storedFile = filesByPath.get(path);
      if (storedFile && storedFile.base64 !== file.base64) {
        throw new MediaStoreError('conflict', `path ${path} holds other bytes`);
      }
      filesByPath.set(path, file);
      return `memory://media/${path}`;
    },
    async get(path) {
      assertMediaPath(path);
      const file = filesByPath.get(path);
      if (!file) {
        throw new MediaStoreError('notFound', `path ${path} holds no file`);
      }
      return file;
    },
    async remove(path) {
      assertMediaPath(path);
      filesByPath.delete(path);
    },
  };
}
