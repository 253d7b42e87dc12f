import { TEST_SUITES } from '../../dev/emulatorSuites';

/** The emulators of this Jest worker. */
export const TEST_SUITE = TEST_SUITES[Number(process.env.JEST_WORKER_ID) - 1];

// The Firestore emulator occasionally corrupts a listener's stream or drops an update when a write
// coincides with the start of a listener: https://github.com/firebase/firebase-tools/issues/8654
jest.retryTimes(1, { logErrorsBeforeRetry: true });
