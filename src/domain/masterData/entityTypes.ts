import type { z } from 'zod';
import { activityTypeSchema, type ActivityType, type ActivityTypeFields } from './activityType';
import { articleSchema, type Article, type ArticleFields } from './article';
import { customerSchema, type Customer, type CustomerFields } from './customer';
import { machineSchema, type Machine, type MachineFields } from './machine';

/** Each entity type is also the name of its Firestore collection. */
export const ENTITY_TYPES = ['customers', 'machines', 'articles', 'activityTypes'] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];

export interface RecordByEntityType {
  customers: Customer;
  machines: Machine;
  articles: Article;
  activityTypes: ActivityType;
}

export interface EditableFieldsByEntityType {
  customers: CustomerFields;
  machines: MachineFields;
  articles: ArticleFields;
  activityTypes: ActivityTypeFields;
}

export const RECORD_SCHEMAS: { [Type in EntityType]: z.ZodType<RecordByEntityType[Type]> } = {
  customers: customerSchema,
  machines: machineSchema,
  articles: articleSchema,
  activityTypes: activityTypeSchema,
};
