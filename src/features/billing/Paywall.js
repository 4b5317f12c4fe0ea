import { useState } from 'react';

import { useProducts } from './billingQueries';
import { OfferStep } from './OfferStep';
import { PurchaseStep } from './PurchaseStep';
import { usePurchaseFlow } from './usePurchaseFlow';

const OFFER_STATUSES = ['idle', 'cancelled', 'nothingToRestore'];

export function Paywall({ account, reason, onClose }) {
  const productsQuery = useProducts();
  const flow = usePurchaseFlow(account);
  const [period, setPeriod] = useState('monthly');

  if (!OFFER_STATUSES.includes(flow.status)) {
    const retryHandlers = {
      unreported: flow.retryReport,
      failed: flow.resetFlow,
      unavailable: flow.resetFlow,
    };
    return (
      <PurchaseStep
        status={flow.status}
        error={flow.status === 'failed' ? flow.error : null}
        expiresAt={account.planExpiresAt}
        onRetry={retryHandlers[flow.status]}
        onClose={onClose}
      />
    );
  }
  if (productsQuery.error?.code === 'store_unavailable') {
    return (
      <PurchaseStep
        status="unavailable"
        reason={reason}
        onRetry={productsQuery.refetch}
        onClose={onClose}
      />
    );
  }
  return (
    <OfferStep
      productsQuery={productsQuery}
      flow={flow}
      period={period}
      onSelectPeriod={setPeriod}
      reason={reason}
      onClose={onClose}
    />
  );
}
