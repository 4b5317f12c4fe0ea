import { useEffect } from 'react';

import { useIsOnline } from './useIsOnline';

const RETRY_INTERVAL_MS = 30_000;

/** Calls the stable function `sendQueue` at once and then periodically, while enabled and online. */
export function useBackgroundRetry(sendQueue, { isEnabled }) {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isEnabled || !isOnline) return;
    sendQueue();
    const timer = setInterval(() => sendQueue(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendQueue, isEnabled, isOnline]);
}
