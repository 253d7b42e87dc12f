import { createCompanyQueries, type CompanyQueries } from '../../../core/firebase/companyQueries';
import { useServices } from '../../../core/services/servicesContext';
import { useProfile } from './sessionContext';

export function useCompanyQueries(): CompanyQueries {
  return createCompanyQueries(useServices().firebase.firestore, useProfile().company.id);
}
