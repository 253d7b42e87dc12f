import { createContext, useContext } from 'react';
import type { Profile } from './profile';
import type { SessionController } from './sessionController';

export const SessionControllerContext = createContext<SessionController | null>(null);
export const ProfileContext = createContext<Profile | null>(null);

export function useSessionController(): SessionController {
  const controller = useContext(SessionControllerContext);
  if (!controller) {
    throw new Error('useSessionController was called outside SessionControllerContext');
  }
  return controller;
}

/** Returns the signed-in user and their company. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile was called outside ProfileContext');
  }
  return profile;
}
