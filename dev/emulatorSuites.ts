import firebaseConfig from '../firebase.json';

export const EMULATOR_HOST = '127.0.0.1';

/** Each suite has its own project and ports, so that tests can run beside `npm run dev`. */
function defineSuite(name: string, projectId: string, portOffset: number) {
  const { auth, firestore, functions, hub, logging, eventarc, tasks } = firebaseConfig.emulators;
  return {
    name,
    projectId,
    ports: {
      auth: auth.port + portOffset,
      firestore: firestore.port + portOffset,
      firestoreWebsocket: firestore.websocketPort + portOffset,
      functions: functions.port + portOffset,
      hub: hub.port + portOffset,
      logging: logging.port + portOffset,
      eventarc: eventarc.port + portOffset,
      tasks: tasks.port + portOffset,
    },
  };
}

export type EmulatorSuite = ReturnType<typeof defineSuite>;

export const DEV_SUITE = defineSuite('dev', 'demo-brewslip', 0);
/** One per Jest worker: in a shared emulator, one test's listeners can fail another's writes. */
export const TEST_SUITES = [1, 2, 3].map(number =>
  defineSuite(`test-${number}`, `demo-brewslip-test-${number}`, 10 + number),
);
export const BENCH_SUITE = defineSuite('bench', 'demo-brewslip-bench', 20);
export const SCREENSHOT_SUITE = defineSuite('screenshots', 'demo-brewslip-screenshots', 30);

/** The variables that point the Admin SDK at `suite`. */
export function getAdminEnvironment({ projectId, ports }: EmulatorSuite) {
  return {
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
