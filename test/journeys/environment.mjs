import axios from 'axios';
import { WebSocket } from 'ws';

import * as apiSteps from '../browser/support/apiSteps.js';
import { startServer } from '../browser/support/server.js';
import AppEnvironment from '../setup/environment.mjs';

const httpAdapter = axios.getAdapter('http');

class PhoneWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    // Node throws on an error without a listener. A phone only reports the close that follows.
    this.on('error', () => {});
  }
}

/** Adds the global `realServer`, with Node's HTTP and WebSocket, which jest-expo replaces. */
export default class JourneyEnvironment extends AppEnvironment {
  async setup() {
    await super.setup();
    this.server = await startServer();
    this.global.realServer = {
      ...this.server,
      ...apiSteps,
      adapter: (config) => httpAdapter({ ...config, proxy: false }),
      WebSocket: PhoneWebSocket,
    };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
