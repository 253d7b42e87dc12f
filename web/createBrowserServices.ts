import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { getMediaEndpointUrl, type FirebaseSettings } from '../src/core/firebase/firebaseSettings';
import { initializeFirebase } from '../src/core/firebase/initializeFirebase';
import { createHttpMediaStore } from '../src/core/media/httpMediaStore';
import type { AppServices } from '../src/core/services/appServices';
import { systemClock } from '../src/core/services/clock';
import { browserDocumentPicker } from './adapters/browserDocumentPicker';
import { browserFileSharing } from './adapters/browserFileSharing';
import { createBrowserFileStore } from './adapters/browserFileStore';
import { browserNetworkStatus } from './adapters/browserNetworkStatus';
import { browserPdfExporter } from './adapters/browserPdfExporter';

export function createBrowserServices(settings: FirebaseSettings): AppServices {
  const firebase = initializeFirebase(settings, indexedDBLocalPersistence);
  return {
    firebase,
    mediaStore: createHttpMediaStore({
      endpointUrl: getMediaEndpointUrl(settings),
      auth: firebase.auth,
    }),
    keyValueStorage: createAsyncStorage('brewslip'),
    localFiles: createBrowserFileStore(createAsyncStorage('brewslip-files')),
    networkStatus: browserNetworkStatus,
    fileSharing: browserFileSharing,
    pdfExporter: browserPdfExporter,
    documentPicker: browserDocumentPicker,
    capture: null,
    clock: systemClock,
    locale: navigator.language,
  };
}
