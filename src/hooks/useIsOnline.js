import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

/** Returns false when the device has no network or the server is unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
