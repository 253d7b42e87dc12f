import { z } from 'zod';

/** The response of `getSubscriptionState`, which takes no request fields. */
export const subscriptionStateSchema = z.object({
  subscriptionActive: z.boolean(),
  userActive: z.boolean(),
  /** Server time of the check. */
  checkedAt: z.number(),
});

export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;
