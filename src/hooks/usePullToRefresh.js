import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns `RefreshControl` props that spin for the user's own pull only, never while offline. */
export function usePullToRefresh(refetch) {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  return { refreshing: isRefetching && isOnline, onRefresh: handleRefresh };
}
