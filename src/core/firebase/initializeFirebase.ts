import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/common/functionsRegion';
import type { FirebaseServices } from '../services/appServices';
import type { FirebaseSettings } from './firebaseSettings';

export function initializeFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp(settings.options, appName);
  const services = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  settings.configureServices?.(services);
  return services;
}
