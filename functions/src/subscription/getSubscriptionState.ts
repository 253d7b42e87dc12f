import { onCall } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../../src/domain/common/functionsRegion';
import type { SubscriptionState } from '../../../src/domain/requests/subscriptionState';
import { loadCaller } from '../common/authorization';

/** Unlike the other callables, it also answers blocked members: they need to learn the reason. */
export const getSubscriptionState = onCall(
  { region: FUNCTIONS_REGION },
  async ({ auth }): Promise<SubscriptionState> => {
    const { user, company } = await loadCaller(auth?.token);
    return {
      subscriptionActive: company.subscriptionActive,
      userActive: user.active,
      checkedAt: Date.now(),
    };
  },
);
