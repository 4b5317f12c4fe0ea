import { act } from '@testing-library/react-native';

/** Stands in for `/ws`. It accepts every connection, and sends only the events that a test emits. */
export function createFakeSocketServer() {
  const openSockets = new Set();

  class FakeWebSocket {
    constructor() {
      openSockets.add(this);
    }

    close() {
      openSockets.delete(this);
    }
  }

  async function emitEvent(event) {
    await act(async () => {
      openSockets.forEach((socket) => socket.onmessage({ data: JSON.stringify(event) }));
    });
  }

  return { WebSocket: FakeWebSocket, emitEvent };
}
