import {
  runOfficeConnectionTour,
  runOfficeDetailTour,
  runOfficeListTour,
  runOnboardingTour,
} from './officeTours';
import { runSignInTour } from './signInTour';
import { runNewTechnicianTour, runReportTour, runTechnicianTabTour } from './technicianTours';
import type { Tour } from './tour';

/** In running order: onboarding fills the empty company, so it is last. */
export const TOURS: Record<string, Tour> = {
  'sign-in': runSignInTour,
  report: runReportTour,
  'technician-tabs': runTechnicianTabTour,
  'new-technician': runNewTechnicianTour,
  'office-lists': runOfficeListTour,
  'office-details': runOfficeDetailTour,
  'office-connection': runOfficeConnectionTour,
  onboarding: runOnboardingTour,
};
