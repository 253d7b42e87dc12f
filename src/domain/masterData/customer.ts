import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema, joinNonEmpty } from '../common/text';
import { masterDataRecordSchema } from './masterDataRecord';

export const customerFieldsSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the customer’s name'),
  customerNumber: createOptionalTextSchema(40),
  street: createOptionalTextSchema(120),
  postcode: createOptionalTextSchema(20),
  city: createOptionalTextSchema(120),
  contactName: createOptionalTextSchema(120),
  contactPhone: createOptionalTextSchema(40),
});

export const customerSchema = masterDataRecordSchema.extend(customerFieldsSchema.shape);

export type CustomerFields = z.infer<typeof customerFieldsSchema>;
export type Customer = z.infer<typeof customerSchema>;

/** "Fischmarkt 4, 22767 Hamburg", or null when no address field is set. */
export function formatCustomerAddress({ street, postcode, city }: CustomerFields): string | null {
  return joinNonEmpty([street, joinNonEmpty([postcode, city], ' ')], ', ') || null;
}

export function getCustomerSearchText(customer: Customer): string {
  const { name, customerNumber, street, postcode, city, contactName } = customer;
  return joinNonEmpty([name, customerNumber, street, postcode, city, contactName], ' ');
}
