import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { getMediaEndpointUrl, type FirebaseSettings } from '../firebase/firebaseSettings';
import { initializeFirebase } from '../firebase/initializeFirebase';
import { createHttpMediaStore } from '../media/httpMediaStore';
import type { AppServices } from '../services/appServices';
import { systemClock } from '../services/clock';
import { nativeDocumentPicker } from './files/nativeDocumentPicker';
import { nativeFileSharing } from './files/nativeFileSharing';
import { nativeFileStore } from './files/nativeFileStore';
import { createNativePdfExporter } from './files/nativePdfExporter';
import { removeSharedFiles } from './files/shareSheet';
import { createKeychainAuthStorage } from './keychainAuthStorage';
import { nativeCaptureServices } from './nativeCaptureServices';
import { createNativeNetworkStatus } from './nativeNetworkStatus';

/** Call once, at launch. */
export function createNativeServices(settings: FirebaseSettings): AppServices {
  removeSharedFiles().catch(error => console.warn('removeSharedFiles failed', error));

  const authStorage = createKeychainAuthStorage(createAsyncStorage('brewslip-auth'));
  const firebase = initializeFirebase(settings, getReactNativePersistence(authStorage));
  return {
    firebase,
    mediaStore: createHttpMediaStore({
      endpointUrl: getMediaEndpointUrl(settings),
      auth: firebase.auth,
    }),
    keyValueStorage: createAsyncStorage('brewslip'),
    localFiles: nativeFileStore,
    networkStatus: createNativeNetworkStatus(),
    fileSharing: nativeFileSharing,
    pdfExporter: createNativePdfExporter(),
    documentPicker: nativeDocumentPicker,
    capture: nativeCaptureServices,
    clock: systemClock,
    locale: new Intl.NumberFormat().resolvedOptions().locale,
  };
}
