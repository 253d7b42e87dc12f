import type { FirebaseOptions } from 'firebase/app';
import { FUNCTIONS_REGION } from '../../domain/common/functionsRegion';
import type { FirebaseServices } from '../services/appServices';

/** Identifies the backend that an entry point connects to. */
export interface FirebaseSettings {
  options: FirebaseOptions;
  /** The URL to which a function's name is appended. */
  functionsUrl: string;
  /** Runs once, before the first request. */
  configureServices?(services: FirebaseServices): void;
}

export function createProjectSettings(options: FirebaseOptions): FirebaseSettings {
  if (!options.apiKey || !options.projectId) {
    throw new Error('apiKey and projectId in firebase-project.json must not be empty');
  }
  return {
    options,
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  };
}

export function getMediaEndpointUrl(settings: FirebaseSettings): string {
  return `${settings.functionsUrl}/handleMediaRequest`;
}
