import { useUserSelector } from '../../../core/store/storeHooks';
import { findMachineByCode } from '../../../domain/masterData/machineLookup';
import { selectMachines } from '../../masterData/data/masterDataSelectors';

/** Returns the route that follows the choice of a customer, given a code scanned before it. */
export function useRouteAfterCustomer(
  qrCode: string | undefined,
): 'RegisterMachine' | 'ScanMachine' {
  const isUnknownCode = useUserSelector(
    state => qrCode !== undefined && !findMachineByCode(selectMachines(state), qrCode),
  );
  return isUnknownCode ? 'RegisterMachine' : 'ScanMachine';
}
