import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const SESSION_INVALID_CLOSE_CODE = 4401;

/** The random part keeps all clients from returning at once after a server restart. */
function calculateRetryDelay(failureCount) {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay / 2 + (Math.random() * delay) / 2;
}

/**
 * Keeps an authenticated connection to `/ws` while the app is online and not in the background.
 * `onReady` runs after each connection, since events may have been missed before it.
 * Returns the function that disconnects.
 */
export function connectSocket({ openSocket, token, onReady, onEvent, onUnauthorized }) {
  let socket = null;
  let retryTimer = null;
  let failureCount = 0;

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failureCount = 0;
      onReady();
    } else {
      onEvent(message);
    }
  }

  function handleClose({ code }) {
    socket = null;
    if (code === SESSION_INVALID_CLOSE_CODE) {
      onUnauthorized();
      return;
    }
    retryTimer = setTimeout(connect, calculateRetryDelay(failureCount));
    failureCount += 1;
  }

  function connect() {
    clearTimeout(retryTimer);
    if (socket) return;
    socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function disconnect() {
    clearTimeout(retryTimer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  // The system suspends a background app's socket without a close event, so the app closes it.
  function updateConnection() {
    if (onlineManager.isOnline() && AppState.currentState !== 'background') connect();
    else disconnect();
  }

  const removeOnlineListener = onlineManager.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  updateConnection();

  return () => {
    removeOnlineListener();
    appStateSubscription.remove();
    disconnect();
  };
}
