import { useToday } from '../../../core/services/clockHooks';
import { createStatementRequestSchema } from '../../../domain/requests/createStatement';
import type { LocalDate } from '../../../domain/time/localTime';

/** Returns the route's last visit date to bill, or today when it is absent or invalid. */
export function useBillingDate(routeDate: LocalDate | undefined): LocalDate {
  const today = useToday();
  return createStatementRequestSchema.shape.to.safeParse(routeDate).data ?? today;
}
