import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 5000;
const PROBE_TIMEOUT_MS = 4000;

/**
 * Keeps React Query's `onlineManager`, the one source of the offline state, up to date. A request
 * without a response sets it offline, and a reply to `GET /health` sets it online again.
 * Returns the function that stops monitoring.
 */
export function monitorConnectivity(api) {
  let hasNetwork = true;

  async function probeServer() {
    if (!hasNetwork || onlineManager.isOnline()) return;
    const isReachable = await api.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    if (isReachable && hasNetwork) onlineManager.setOnline(true);
  }

  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    if (hasNetwork) probeServer();
    else onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
