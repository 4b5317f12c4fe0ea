import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useBackgroundRetry } from '../../hooks/useBackgroundRetry';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../account/accountQueries';
import { selectBuyerId, selectUnreportedProof } from './purchasesSlice';
import { reportPurchases, restorePlus } from './purchaseThunks';

/** Its variable is a thunk of `purchaseThunks`, and its data is that thunk's outcome. */
export function useBillingMutation({ hasInlineError }) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: (thunk) => dispatch(thunk),
    // One scope keeps a background report from taking the verdict that the Paywall waits for.
    scope: { id: 'billing' },
    meta: { hasInlineError },
  });
}

export function useHasUnreportedPurchase(userId) {
  return useSelector((state) => Boolean(selectUnreportedProof(state, userId)));
}

/** Reports stored purchases, and asks the store for a renewal once the buyer's Plus has ended. */
export function usePurchaseSync() {
  const { id: userId, plan } = useAccount().data ?? {};
  const isOnline = useIsOnline();
  const isBuyerWithoutPlus = useSelector(selectBuyerId) === userId && plan === 'free';
  const { mutate: runReport } = useBillingMutation({ hasInlineError: false });
  // The user did not ask for this check, so its failure is not shown.
  const { mutate: runRenewalCheck } = useBillingMutation({ hasInlineError: true });

  const sendReports = useCallback(() => runReport(reportPurchases(userId)), [runReport, userId]);
  useBackgroundRetry(sendReports, { isEnabled: useHasUnreportedPurchase(userId) });

  useEffect(() => {
    if (isOnline && isBuyerWithoutPlus) runRenewalCheck(restorePlus(userId));
  }, [isOnline, isBuyerWithoutPlus, runRenewalCheck, userId]);
}
