import { z } from 'zod';
import { documentIdSchema } from '../common/documentId';
import { emailSchema, roleSchema, userSchema, type User } from '../company/user';

const displayNameSchema = userSchema.shape.displayName;
const roleChoiceSchema = z.enum(roleSchema.options, 'Choose a role');

export const inviteUserRequestSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: roleChoiceSchema,
});

/** An omitted field keeps its value. So does null, which is how a callable encodes undefined. */
export const updateUserRequestSchema = z.object({
  userId: documentIdSchema,
  displayName: displayNameSchema.nullish(),
  role: roleChoiceSchema.nullish(),
  active: z.boolean().nullish(),
});

export type InviteUserRequest = z.infer<typeof inviteUserRequestSchema>;
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

/** The response of `inviteUser` and `updateUser`. */
export interface UserResponse {
  user: User;
}
