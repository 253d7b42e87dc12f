import { act, configure, render, screen } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { createFakeCaptureServices } from '../../../dev/fakes/fakeCaptureServices';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeDocumentPicker } from '../../../dev/fakes/fakeDocumentPicker';
import { createFakeFileSharing } from '../../../dev/fakes/fakeFileSharing';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeLocalFileStore } from '../../../dev/fakes/fakeLocalFileStore';
import { createFakeNetworkStatus } from '../../../dev/fakes/fakeNetworkStatus';
import { createFakePdfExporter } from '../../../dev/fakes/fakePdfExporter';
import { App } from '../../../src/app/App';
import { MediaStoreError, type MediaStore } from '../../../src/core/media/mediaStore';
import type { AppServices, NetworkStatus } from '../../../src/core/services/appServices';
import type { User } from '../../../src/domain/company/user';
import { ENTITY_TYPES } from '../../../src/domain/masterData/entityTypes';
import { registerCleanup } from '../../support/cleanup';
import { createClient, TEST_PASSWORD } from '../../support/emulatorAccounts';
import { createClientMediaStore } from '../../support/submitReport';
import { waitUntil } from '../../support/waitUntil';

configure({ asyncUtilTimeout: 20_000 });

function failUploadsWhileOffline(mediaStore: MediaStore, networkStatus: NetworkStatus): MediaStore {
  return {
    ...mediaStore,
    put: (path, file) =>
      networkStatus.isOnline()
        ? mediaStore.put(path, file)
        : Promise.reject(new MediaStoreError('unavailable', 'Simulated airplane mode')),
  };
}

/** Returns the services of a phone: real Firebase clients for the emulators, and a fake for each native capability. */
export function createTestPhone() {
  const firebase = createClient();
  const localFiles = createFakeLocalFileStore();
  const networkStatus = createFakeNetworkStatus();
  return {
    firebase,
    localFiles,
    networkStatus,
    mediaStore: failUploadsWhileOffline(createClientMediaStore(firebase), networkStatus),
    keyValueStorage: createFakeKeyValueStorage(),
    fileSharing: createFakeFileSharing(),
    pdfExporter: createFakePdfExporter(),
    documentPicker: createFakeDocumentPicker(),
    capture: createFakeCaptureServices(localFiles),
    clock: createFakeClock(),
    locale: 'en-GB',
  } satisfies AppServices;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export function launchApp(phone: AppServices): void {
  // Server listeners update the tree at times that no test can wrap in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { unmount } = render(<App services={phone} />);
  registerCleanup(unmount);
}

/** Ends the process: only local storage, files and the Firebase login remain. */
export function restartApp(phone: TestPhone): void {
  screen.unmount();
  launchApp(phone);
}

function hasDownloadedMasterData({ keyValueStorage }: TestPhone): boolean {
  return (
    [...keyValueStorage.entries.keys()].filter(key => key.endsWith('/cursor')).length ===
    ENTITY_TYPES.length
  );
}

export async function launchSignedIn(user: User, phone = createTestPhone()): Promise<TestPhone> {
  await signInWithEmailAndPassword(phone.firebase.auth, user.email, TEST_PASSWORD);
  launchApp(phone);
  await screen.findAllByRole('tab');
  await waitUntil(() => hasDownloadedMasterData(phone));
  return phone;
}

export async function enterAirplaneMode(phone: TestPhone): Promise<void> {
  await act(async () => {
    await disableNetwork(phone.firebase.firestore);
    phone.networkStatus.setOnline(false);
  });
}

/** The app itself restarts Firestore's network. */
export function leaveAirplaneMode(phone: TestPhone): void {
  act(() => void phone.networkStatus.setOnline(true));
}
