import { useEffect } from 'react';

import { playSuccessHaptic } from '../../utils/haptics';
import { useBillingMutation, useHasUnreportedPurchase } from './billingMutations';
import { buyPlus, reportPurchases, restorePlus } from './purchaseThunks';

function getStatus({ mutation, hasPlus, hasUnreportedPurchase }) {
  if (hasPlus) return mutation.isIdle ? 'active' : 'confirmed';
  if (mutation.isPending) return 'pending';
  if (hasUnreportedPurchase) return 'unreported';
  if (mutation.isError) {
    return mutation.error.code === 'store_unavailable' ? 'unavailable' : 'failed';
  }
  const isStoreOutcome = ['cancelled', 'deferred', 'nothingToRestore'].includes(mutation.data);
  return isStoreOutcome ? mutation.data : 'idle';
}

/**
 * The state of the Paywall. `status` is 'idle', 'cancelled' or 'nothingToRestore' while the offers
 * show, and otherwise names the state of the Purchase step.
 */
export function usePurchaseFlow(account) {
  const mutation = useBillingMutation({ hasInlineError: true });
  const hasUnreportedPurchase = useHasUnreportedPurchase(account.id);
  const status = getStatus({ mutation, hasPlus: account.plan === 'plus', hasUnreportedPurchase });

  useEffect(() => {
    if (status === 'confirmed') playSuccessHaptic();
  }, [status]);

  return {
    status,
    error: mutation.error,
    buyPeriod: (period) => mutation.mutate(buyPlus(account.id, period)),
    restorePurchase: () => mutation.mutate(restorePlus(account.id)),
    retryReport: () => mutation.mutate(reportPurchases(account.id)),
    resetFlow: mutation.reset,
  };
}
