import { configureStore } from '@reduxjs/toolkit';
import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { logFailure } from '../../../core/errors/logFailure';
import { awaitWithTimeout } from '../../../core/errors/timeout';
import { isConnectionError, UserFacingError } from '../../../core/errors/userMessage';
import type { AppServices } from '../../../core/services/appServices';
import { isOfflineUseAllowed } from '../../../domain/session/offlineAllowance';
import {
  fetchProfile,
  getRecordOwner,
  loadCachedProfile,
  saveCachedProfile,
  type Profile,
} from './profile';
import { sessionSlice, type BlockReason, type SessionState } from './sessionSlice';
import { translateAuthError } from './authErrors';

export const SIGN_IN_TIMEOUT_MS = 15_000;

function getBlockReason({ user, company }: Profile): BlockReason | null {
  if (!user.active) {
    return 'userDeactivated';
  }
  return company.subscriptionActive ? null : 'subscriptionInactive';
}

/** Decides who may use the app, from Firebase Auth, the cached profile and the server. */
export class SessionController {
  readonly store = configureStore({ reducer: sessionSlice.reducer });
  private readonly services: AppServices;
  private isSigningIn = false;

  constructor(services: AppServices) {
    this.services = services;
  }

  /** Starts from the cached profile, because Firebase Auth can take a minute on a silent network. */
  startSession(): () => void {
    const restoration = loadCachedProfile(this.services.keyValueStorage)
      .catch(logFailure('loadCachedProfile'))
      .then(profile =>
        profile ? this.applyProfile(profile) : this.setState({ status: 'signedOut' }),
      );

    return onAuthStateChanged(this.services.firebase.auth, async account => {
      await restoration;
      const profile = this.getProfile();
      if (profile && profile.user.id !== account?.uid) {
        this.setState({ status: 'signedOut' });
      }
      if (account && !this.isSigningIn) {
        this.checkSubscriptionInBackground();
      }
    });
  }

  /** A request that succeeds after the timeout still signs in, through `onAuthStateChanged`. */
  async signIn(email: string, password: string): Promise<void> {
    if (!this.services.networkStatus.isOnline()) {
      throw new UserFacingError('You are offline. Signing in needs a connection.');
    }
    this.isSigningIn = true;
    try {
      const authentication = signInWithEmailAndPassword(
        this.services.firebase.auth,
        email,
        password,
      );
      await awaitWithTimeout(
        authentication.then(() => this.checkSubscription()),
        SIGN_IN_TIMEOUT_MS,
      );
    } catch (error) {
      throw translateAuthError(error);
    } finally {
      this.isSigningIn = false;
    }
  }

  signOut(): void {
    this.endSession({ status: 'signedOut' });
  }

  async checkSubscription(): Promise<void> {
    const { auth } = this.services.firebase;
    await awaitWithTimeout(auth.authStateReady(), SIGN_IN_TIMEOUT_MS);
    const userId = auth.currentUser?.uid;
    if (!userId) {
      return;
    }
    const profile = await fetchProfile(this.services, userId);
    if (auth.currentUser?.uid !== userId) {
      return;
    }
    if (profile) {
      this.applyProfile(profile);
    } else {
      this.endSession({ status: 'blocked', reason: 'noMembership', owner: null });
    }
  }

  /** Applies the offline rule at once, then renews the check if the server answers. */
  checkSubscriptionInBackground(): void {
    this.updateProfile({});
    this.checkSubscription().catch(error => {
      if (!isConnectionError(error)) {
        logFailure('checkSubscription')(error);
      }
    });
  }

  updateProfile(changes: Partial<Pick<Profile, 'user' | 'company'>>): void {
    const profile = this.getProfile();
    if (profile) {
      this.applyProfile({ ...profile, ...changes });
    }
  }

  private getProfile(): Profile | null {
    const state = this.store.getState();
    return 'profile' in state ? state.profile : null;
  }

  private applyProfile(profile: Profile): void {
    const reason = getBlockReason(profile);
    if (reason) {
      return this.endSession({ status: 'blocked', reason, owner: getRecordOwner(profile) });
    }
    const now = this.services.clock.getTime();
    this.setState({
      status: isOfflineUseAllowed(profile, now) ? 'signedIn' : 'checkRequired',
      profile: { ...profile, latestSeenAt: Math.max(profile.latestSeenAt, now) },
    });
  }

  private endSession(state: SessionState): void {
    this.setState(state);
    signOut(this.services.firebase.auth).catch(logFailure('signOut'));
  }

  private setState(state: SessionState): void {
    this.store.dispatch(sessionSlice.actions.setSession(state));
    saveCachedProfile(this.services.keyValueStorage, this.getProfile()).catch(
      logFailure('saveCachedProfile'),
    );
  }
}
