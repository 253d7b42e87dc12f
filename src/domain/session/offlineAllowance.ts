import { DAY_MS, MINUTE_MS } from '../time/localTime';

export const OFFLINE_ALLOWANCE_DAYS = 7;

/** Automatic time corrections can move a clock back slightly. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface SubscriptionCheck {
  /** Device time of the last successful check. */
  checkedAt: number;
  /** The latest device time observed since `checkedAt`. */
  latestSeenAt: number;
}

/** A clock that was set back ends the allowance, because the elapsed time is then unknown. */
export function isOfflineUseAllowed(
  { checkedAt, latestSeenAt }: SubscriptionCheck,
  now: number,
): boolean {
  return (
    now >= latestSeenAt - CLOCK_TOLERANCE_MS && now - checkedAt <= OFFLINE_ALLOWANCE_DAYS * DAY_MS
  );
}
