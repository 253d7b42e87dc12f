import type { OfficeTabName } from '../../core/navigation/routes';
import type { Destination } from './TabBar';

export type OfficeDestination = Destination<OfficeTabName>;

const OVERVIEW: OfficeDestination = {
  name: 'Overview',
  label: 'Overview',
  icon: 'view-dashboard-outline',
};
const REPORTS: OfficeDestination = {
  name: 'Reports',
  label: 'Reports',
  icon: 'file-document-outline',
};
const ANALYSIS: OfficeDestination = { name: 'Analysis', label: 'Analysis', icon: 'chart-line' };

export const SETTINGS_DESTINATION: OfficeDestination = {
  name: 'Settings',
  label: 'Settings',
  icon: 'cog-outline',
};

/** The destinations that have a tab button on a phone. */
export const PHONE_TAB_DESTINATIONS = [OVERVIEW, REPORTS, ANALYSIS];

export const DESTINATION_GROUPS: { label: string; destinations: OfficeDestination[] }[] = [
  {
    label: 'Work',
    destinations: [
      OVERVIEW,
      REPORTS,
      { name: 'Attention', label: 'Needs attention', icon: 'flag-outline' },
      { name: 'Planning', label: 'Visit planning', icon: 'calendar-clock-outline' },
    ],
  },
  {
    label: 'Figures',
    destinations: [
      ANALYSIS,
      { name: 'Billing', label: 'Billing', icon: 'receipt-text-outline' },
      { name: 'Hours', label: 'Hours', icon: 'clock-outline' },
    ],
  },
  {
    label: 'Master data',
    destinations: [
      { name: 'Customers', label: 'Customers', icon: 'storefront-outline' },
      { name: 'Machines', label: 'Machines', icon: 'coffee-maker-outline' },
      { name: 'Articles', label: 'Articles', icon: 'package-variant-closed' },
      { name: 'ActivityTypes', label: 'Activity types', icon: 'wrench-outline' },
      { name: 'Users', label: 'Users', icon: 'account-multiple-outline' },
    ],
  },
];

export function getDestinationLabel(name: OfficeTabName): string {
  const destinations = DESTINATION_GROUPS.flatMap(group => group.destinations);
  return destinations.find(destination => destination.name === name)?.label ?? name;
}
