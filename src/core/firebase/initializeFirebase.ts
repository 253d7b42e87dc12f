import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../services/appServices';
import type { FirebaseSettings } from './firebaseSettings';

/** The app has its own caches, so Firestore releases a document when no listener needs it. */
function createFirestore(app: FirebaseApp): Firestore {
  return initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}

export function initializeFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp(settings.options, appName);
  const services = {
    auth: initializeAuth(app, { persistence }),
    firestore: createFirestore(app),
    // A region would not work here: React Native's URL parses it, so the SDK takes it for a domain.
    functions: getFunctions(app, settings.functionsUrl),
  };
  settings.configureServices?.(services);
  return services;
}
