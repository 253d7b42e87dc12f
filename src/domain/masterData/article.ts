import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';
import { priceSchema } from '../company/company';
import { masterDataRecordSchema } from './masterDataRecord';

export const articleFieldsSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the article’s name'),
  articleNumber: createOptionalTextSchema(40),
  unit: createRequiredTextSchema(20, 'Enter a unit, such as kg or pcs'),
  price: priceSchema.nullable().default(null),
});

export const articleSchema = masterDataRecordSchema.extend(articleFieldsSchema.shape);

export type ArticleFields = z.infer<typeof articleFieldsSchema>;
export type Article = z.infer<typeof articleSchema>;
