import {
  runOfficeConnectionScenario,
  runOfficeDetailScenario,
  runOfficeListScenario,
  runOnboardingScenario,
} from './officeScenarios';
import { runSignInScenario } from './signInScenario';
import {
  runNewTechnicianScenario,
  runReportScenario,
  runTechnicianTabScenario,
} from './technicianScenarios';
import type { Scenario } from './scenario';

/** In running order: onboarding fills the empty company, so it is last. */
export const SCENARIOS: Record<string, Scenario> = {
  'sign-in': runSignInScenario,
  report: runReportScenario,
  'technician-tabs': runTechnicianTabScenario,
  'new-technician': runNewTechnicianScenario,
  'office-lists': runOfficeListScenario,
  'office-details': runOfficeDetailScenario,
  'office-connection': runOfficeConnectionScenario,
  onboarding: runOnboardingScenario,
};
