import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseSettings } from '../src/core/firebase/firebaseSettings';
import { FUNCTIONS_REGION } from '../src/domain/common/functionsRegion';
import { EMULATOR_HOST, type EmulatorSuite } from './emulatorSuites';

export function createEmulatorSettings(
  { projectId, ports }: EmulatorSuite,
  host = EMULATOR_HOST,
): FirebaseSettings {
  return {
    options: { projectId, apiKey: 'emulator-api-key' },
    mediaEndpointUrl: `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/handleMediaRequest`,
    configureServices({ auth, firestore, functions }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, ports.firestore);
      connectFunctionsEmulator(functions, host, ports.functions);
    },
  };
}
