import { z } from 'zod';
import { createRequiredTextSchema } from '../common/text';

export const roleSchema = z.enum(['technician', 'manager']);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .pipe(z.email('Enter a valid e-mail address'));

export const userSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  displayName: createRequiredTextSchema(120, 'Enter a name'),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
});

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;

export const ROLE_NAMES: Record<Role, string> = { technician: 'Technician', manager: 'Manager' };
