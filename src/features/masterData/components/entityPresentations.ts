import type { EntityType } from '../../../domain/masterData/entityTypes';
import type { IconName } from '../../../shared/components/basic/Icon';

interface EntityPresentation {
  title: string;
  singular: string;
  icon: IconName;
  searchPlaceholder: string;
}

export const ENTITY_PRESENTATIONS: Record<EntityType, EntityPresentation> = {
  customers: {
    title: 'Customers',
    singular: 'customer',
    icon: 'storefront-outline',
    searchPlaceholder: 'Name, number or address',
  },
  machines: {
    title: 'Machines',
    singular: 'machine',
    icon: 'coffee-maker-outline',
    searchPlaceholder: 'Code, serial or customer',
  },
  articles: {
    title: 'Articles',
    singular: 'article',
    icon: 'package-variant-closed',
    searchPlaceholder: 'Name or number',
  },
  activityTypes: {
    title: 'Activity types',
    singular: 'activity type',
    icon: 'wrench-outline',
    searchPlaceholder: 'Name',
  },
};
