import {
  inviteUserRequestSchema,
  type UserResponse,
} from '../../../src/domain/requests/userAdministration';
import { writeAuditEntry } from '../common/auditEntries';
import { createUserFacingError, defineCallable } from '../common/callable';
import { createUserAccount, isEmailTakenError } from './userAccounts';

/** The Admin SDK sends no mail, so the app requests Firebase's password e-mail afterwards. */
export const inviteUser = defineCallable({
  accessLevel: 'manager',
  requestSchema: inviteUserRequestSchema,
  async handleRequest({ email, displayName, role }, { user: manager }): Promise<UserResponse> {
    const newUser = { companyId: manager.companyId, email, displayName, role };
    try {
      const user = await createUserAccount(newUser, (batch, { id }) =>
        writeAuditEntry(batch, manager, {
          action: 'userInvited',
          targetId: id,
          details: { displayName, role },
        }),
      );
      return { user };
    } catch (error) {
      if (isEmailTakenError(error)) {
        throw createUserFacingError(
          'already-exists',
          'This e-mail address already has a Brewslip account. Look for it among your users, also the deactivated ones, or use another address.',
        );
      }
      throw error;
    }
  },
});
