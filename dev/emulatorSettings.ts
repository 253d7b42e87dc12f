import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { FirebaseSettings } from '../src/core/firebase/firebaseSettings';
import { FUNCTIONS_REGION } from '../src/domain/common/functionsRegion';
import { EMULATOR_HOST, type EmulatorSuite } from './emulatorSuites';

export function createEmulatorSettings(
  { projectId, ports }: EmulatorSuite,
  host = EMULATOR_HOST,
): FirebaseSettings {
  return {
    options: { projectId, apiKey: 'emulator-api-key' },
    functionsUrl: `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`,
    configureServices({ auth, firestore }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, ports.firestore);
    },
  };
}
