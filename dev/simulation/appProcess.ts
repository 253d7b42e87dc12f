import { once } from 'node:events';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { startBackgroundSync } from '../../src/app/backgroundSync';
import { loadUserStore } from '../../src/app/loadUserStore';
import { getMediaEndpointUrl } from '../../src/core/firebase/firebaseSettings';
import { initializeFirebase } from '../../src/core/firebase/initializeFirebase';
import { restartFirestoreOnReconnection } from '../../src/core/firebase/reconnection';
import { createHttpMediaStore } from '../../src/core/media/httpMediaStore';
import type { AppServices } from '../../src/core/services/appServices';
import type { UserStore } from '../../src/core/store/userStore';
import { getRecordOwner, type Profile } from '../../src/features/session/data/profile';
import { SessionController } from '../../src/features/session/data/sessionController';
import { createEmulatorSettings } from '../emulatorSettings';
import type { EmulatorSuite } from '../emulatorSuites';
import { interceptWrites, type FakeDevice, type WriteInterceptor } from './fakeDevice';

interface AppProcessOptions {
  suite: EmulatorSuite;
  device: FakeDevice;
  /** Firebase Auth keeps the login in memory under this name, so it outlives the process. */
  appName: string;
  interceptWrite: WriteInterceptor;
}

async function startSignedInApp(services: AppServices, profile: Profile, lifetime: AbortSignal) {
  const store: UserStore = await loadUserStore({ services, owner: getRecordOwner(profile) });
  const stopSync = lifetime.aborted
    ? () => {}
    : startBackgroundSync(store, services.networkStatus, profile.serverCheckedAt);
  return { profile, store, stopSync };
}

export type SignedInApp = Awaited<ReturnType<typeof startSignedInApp>>;

/** Wires the real data layer as `SessionSwitch` and `SignedInApp` do, without React. */
export function startAppProcess({ suite, device, appName, interceptWrite }: AppProcessOptions) {
  // Firestore logs every failed connection and every refused write.
  setLogLevel('silent');
  const lifetime = new AbortController();
  const settings = createEmulatorSettings(suite);
  const firebase = initializeFirebase(settings, inMemoryPersistence, appName);
  const services: AppServices = {
    ...device,
    // The promise chains of a killed process cannot be cancelled, so they stall at their next write.
    ...interceptWrites(device, write =>
      lifetime.signal.aborted ? new Promise(() => {}) : interceptWrite(write),
    ),
    firebase,
    mediaStore: createHttpMediaStore({
      endpointUrl: getMediaEndpointUrl(settings),
      auth: firebase.auth,
    }),
  };
  const session = new SessionController(services);
  let signedInApp: Promise<SignedInApp> | null = null;

  function stopSignedInApp() {
    void signedInApp?.then(app => app.stopSync());
    signedInApp = null;
  }

  function handleSessionChange() {
    const state = session.store.getState();
    if (state.status === 'signedIn') {
      signedInApp ??= startSignedInApp(services, state.profile, lifetime.signal);
    } else {
      stopSignedInApp();
    }
  }

  const stopFunctions = [
    session.store.subscribe(handleSessionChange),
    restartFirestoreOnReconnection(services),
    session.startSession(),
    stopSignedInApp,
  ];

  async function waitForExit(): Promise<void> {
    await once(lifetime.signal, 'abort');
    // Firebase Auth erases the stored login if its app is deleted while it is starting.
    await firebase.auth.authStateReady();
    await deleteApp(firebase.auth.app);
  }

  return {
    services,
    session,
    getSignedInApp: () => signedInApp,
    killProcess() {
      lifetime.abort();
      stopFunctions.forEach(stop => stop());
    },
    /** Resolves after `killProcess`, when `appName` can be used again. */
    exit: waitForExit(),
  };
}

export type AppProcess = ReturnType<typeof startAppProcess>;
