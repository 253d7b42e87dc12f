import { callFunction } from '../../src/core/firebase/callFunction';
import type { AuditEntry } from '../../src/domain/audit/auditEntry';
import type { User } from '../../src/domain/company/user';
import type { EntityType } from '../../src/domain/masterData/entityTypes';
import type {
  ImportMasterDataRequest,
  ImportMasterDataResponse,
} from '../../src/domain/requests/importMasterData';
import type {
  InviteUserRequest,
  UpdateUserRequest,
  UserResponse,
} from '../../src/domain/requests/userAdministration';
import { createSignedInClient } from '../support/emulatorAccounts';
import { listDocuments } from '../support/emulatorDatabase';
import { createTestCompany } from '../support/testCompany';

/** Returns the administration callables, invoked as `user`. */
export async function createAdministrationClient(user: User) {
  const { functions } = await createSignedInClient(user);
  return {
    importFile: (
      entityType: EntityType,
      content: string | Uint8Array,
      overrides: Partial<ImportMasterDataRequest> = {},
    ) =>
      callFunction<ImportMasterDataRequest, ImportMasterDataResponse>(
        functions,
        'importMasterData',
        {
          entityType,
          fileName: 'list.csv',
          contentBase64: Buffer.from(content).toString('base64'),
          dryRun: false,
          ...overrides,
        },
      ),
    inviteUser: (request: InviteUserRequest) =>
      callFunction<InviteUserRequest, UserResponse>(functions, 'inviteUser', request),
    updateUser: (request: UpdateUserRequest) =>
      callFunction<UpdateUserRequest, UserResponse>(functions, 'updateUser', request),
  };
}

export type AdministrationClient = Awaited<ReturnType<typeof createAdministrationClient>>;

/** A new company and the callables of its manager. */
export async function createAdministrationFixture() {
  const company = await createTestCompany();
  return {
    company,
    ...(await createAdministrationClient(company.manager)),
    listAuditEntries: () => listDocuments<AuditEntry>('auditEntries', company.id),
  };
}
