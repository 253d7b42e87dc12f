import { z } from 'zod';
import { numberInputSchema } from '../common/numberInput';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';

export const priceSchema = z
  .number('Enter a number')
  .min(0, 'Enter 0 or more')
  .max(1_000_000, 'Enter at most 1,000,000');

/** Converts the text of an optional price field. */
export const priceInputSchema = numberInputSchema.pipe(priceSchema.nullable());

/** The fields that a manager can write. */
export const companyProfileSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the company name'),
  address: createOptionalTextSchema(300),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Choose a currency')
    .default('EUR'),
  hourlyRate: priceSchema.nullable().default(null),
});

export const companySchema = companyProfileSchema.extend({
  id: z.string(),
  subscriptionActive: z.boolean(),
  createdAt: z.number(),
});

export type CompanyProfile = z.infer<typeof companyProfileSchema>;
export type Company = z.infer<typeof companySchema>;
