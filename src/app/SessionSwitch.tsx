import { useState } from 'react';
import { useServices } from '../core/services/servicesContext';
import { getRecordOwner } from '../features/session/data/profile';
import { ProfileContext, SessionControllerContext } from '../features/session/data/sessionContext';
import { SessionController } from '../features/session/data/sessionController';
import type { SessionState } from '../features/session/data/sessionSlice';
import { useSessionLifecycle } from '../features/session/data/useSessionLifecycle';
import { BlockedScreen } from '../features/session/screens/BlockedScreen';
import { ConnectionRequiredScreen } from '../features/session/screens/ConnectionRequiredScreen';
import { LaunchView } from './LaunchView';
import { SignInNavigator } from './navigation/SignInNavigator';
import { SignedInApp } from './SignedInApp';

function SessionBranch({ session }: { session: SessionState }) {
  switch (session.status) {
    case 'starting':
      return <LaunchView />;
    case 'signedOut':
      return <SignInNavigator />;
    case 'blocked':
      return <BlockedScreen reason={session.reason} owner={session.owner} />;
    case 'checkRequired':
      return <ConnectionRequiredScreen owner={getRecordOwner(session.profile)} />;
    case 'signedIn':
      return (
        <ProfileContext value={session.profile}>
          {/* The key discards all loaded data when the user or their role changes. */}
          <SignedInApp key={`${session.profile.user.id}/${session.profile.user.role}`} />
        </ProfileContext>
      );
  }
}

/** Mounts one branch per session state, so a blocked user has no screen to navigate to. */
export function SessionSwitch() {
  const services = useServices();
  const [controller] = useState(() => new SessionController(services));
  const session = useSessionLifecycle(controller);
  return (
    <SessionControllerContext value={controller}>
      <SessionBranch session={session} />
    </SessionControllerContext>
  );
}
