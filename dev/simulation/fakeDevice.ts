import type { AppServices } from '../../src/core/services/appServices';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeDocumentPicker } from '../fakes/fakeDocumentPicker';
import { createFakeFileSharing } from '../fakes/fakeFileSharing';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createFakeLocalFileStore } from '../fakes/fakeLocalFileStore';
import { createFakeNetworkStatus } from '../fakes/fakeNetworkStatus';
import { createFakePdfExporter } from '../fakes/fakePdfExporter';

/** Returns the services whose state outlives an app process. */
export function createFakeDevice() {
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    localFiles: createFakeLocalFileStore(),
    networkStatus: createFakeNetworkStatus(),
    clock: createFakeClock(),
    fileSharing: createFakeFileSharing(),
    pdfExporter: createFakePdfExporter(),
    documentPicker: createFakeDocumentPicker(),
    capture: null,
    locale: 'en-GB',
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Replaces a local write. It decides whether `write` runs and what the caller learns. */
export type WriteInterceptor = (write: () => Promise<void>) => Promise<void>;

type LocalStorageServices = Pick<AppServices, 'keyValueStorage' | 'localFiles'>;

export function interceptWrites(
  { keyValueStorage, localFiles }: LocalStorageServices,
  interceptWrite: WriteInterceptor,
): LocalStorageServices {
  function wrapMethod<Parameters extends unknown[]>(
    method: (...parameters: Parameters) => Promise<void>,
  ) {
    return (...parameters: Parameters) => interceptWrite(() => method(...parameters));
  }

  return {
    keyValueStorage: {
      ...keyValueStorage,
      setItem: wrapMethod(keyValueStorage.setItem),
      setMany: wrapMethod(keyValueStorage.setMany),
      removeItem: wrapMethod(keyValueStorage.removeItem),
      removeMany: wrapMethod(keyValueStorage.removeMany),
    },
    localFiles: {
      ...localFiles,
      moveFile: wrapMethod(localFiles.moveFile),
      writeFile: wrapMethod(localFiles.writeFile),
      removePath: wrapMethod(localFiles.removePath),
    },
  };
}
