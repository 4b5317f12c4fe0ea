import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { connectSocket } from './connectSocket';

let disconnect;

function startConnection() {
  const sockets = [];
  const listeners = { onReady: jest.fn(), onEvent: jest.fn(), onUnauthorized: jest.fn() };
  function openSocket() {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  disconnect = connectSocket({ openSocket, token: 'token-1', ...listeners });
  return { sockets, ...listeners };
}

function setAppState(appState) {
  AppState.currentState = appState;
  const [, notifyListener] = AppState.addEventListener.mock.lastCall;
  notifyListener(appState);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  AppState.currentState = 'active';
  onlineManager.setOnline(true);
});

afterEach(() => {
  disconnect();
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('sends the token as the first message', () => {
  const { sockets } = startConnection();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"auth","token":"token-1"}');
});

test('doubles the retry delay after each failure, up to 30 seconds', () => {
  const { sockets } = startConnection();

  const delays = Array.from({ length: 7 }, () => {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
    return Date.now() - closeTime;
  });

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('reports a reconnection, so that missed changes are refetched', () => {
  const { sockets, onReady } = startConnection();
  sockets[0].onclose({ code: 1006 });
  jest.runOnlyPendingTimers();

  sockets[1].onmessage({ data: '{"type":"ready"}' });

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports a revoked session', () => {
  const { sockets, onUnauthorized } = startConnection();

  sockets[0].onclose({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('closes the socket in the background', () => {
  const { sockets } = startConnection();

  setAppState('background');

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('reconnects at once in the foreground', () => {
  const { sockets } = startConnection();
  setAppState('background');

  setAppState('active');

  expect(sockets).toHaveLength(2);
});

test('does not retry while offline', () => {
  const { sockets } = startConnection();
  sockets[0].onclose({ code: 1006 });

  onlineManager.setOnline(false);
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
