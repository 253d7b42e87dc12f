import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { createUserAccount } from '../../functions/src/administration/userAccounts';
import { writeAuditEntry, type AuditActor } from '../../functions/src/common/auditEntries';
import { decodeSnapshot, getDatabase, toDocumentData } from '../../functions/src/common/database';
import { companySchema, type Company, type CompanyProfile } from '../../src/domain/company/company';
import type { User } from '../../src/domain/company/user';
import { DEFAULT_ACTIVITY_LABELS } from '../../src/domain/masterData/activityType';
import { UsageError } from '../lib/commandLine';

function getOperator(companyId: string): AuditActor {
  return { id: 'operator', companyId, displayName: 'Brewslip support' };
}

function writeDefaultActivityTypes(batch: WriteBatch, manager: User, updatedAt: number): void {
  for (const label of DEFAULT_ACTIVITY_LABELS) {
    const reference = getDatabase().collection('activityTypes').doc();
    const activityType = {
      id: reference.id,
      companyId: manager.companyId,
      label,
      active: true,
      createdBy: manager.id,
      updatedAt,
      serverUpdatedAt: FieldValue.serverTimestamp(),
    };
    batch.create(reference, toDocumentData(activityType));
  }
}

/** Creates a company with an active subscription, its first manager and the default activities. */
export async function createCompany(
  profile: CompanyProfile,
  { email, displayName }: Pick<User, 'email' | 'displayName'>,
): Promise<Company> {
  const reference = getDatabase().collection('companies').doc();
  const company = { ...profile, id: reference.id, subscriptionActive: true, createdAt: Date.now() };
  const role = 'manager';
  await createUserAccount({ companyId: company.id, email, displayName, role }, (batch, manager) => {
    batch.create(reference, toDocumentData(company));
    writeDefaultActivityTypes(batch, manager, company.createdAt);
    writeAuditEntry(batch, getOperator(company.id), {
      action: 'userInvited',
      targetId: manager.id,
      details: { displayName, role },
    });
  });
  return company;
}

export function setSubscription(companyId: string, subscriptionActive: boolean): Promise<Company> {
  const database = getDatabase();
  return database.runTransaction(async transaction => {
    const snapshot = await transaction.get(database.collection('companies').doc(companyId));
    if (!snapshot.exists) {
      throw new UsageError(`No company has the id ${companyId}. list-companies shows the ids.`);
    }
    const company = companySchema.parse(decodeSnapshot(snapshot));
    if (company.subscriptionActive !== subscriptionActive) {
      transaction.update(snapshot.ref, { subscriptionActive });
      writeAuditEntry(transaction, getOperator(companyId), {
        action: 'subscriptionChanged',
        targetId: companyId,
        details: { subscriptionActive },
      });
    }
    return { ...company, subscriptionActive };
  });
}

export async function listCompanies(): Promise<Company[]> {
  const { docs } = await getDatabase().collection('companies').orderBy('name').get();
  return docs.map(document => companySchema.parse(decodeSnapshot(document)));
}
