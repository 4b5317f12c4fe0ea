import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createFakeSocketServer } from './createFakeSocketServer';
import { findOperation } from './operations';
import { resources } from './resources';
import { Refusal } from './responses';

/**
 * An in-memory stand-in for the server, handed to the app as an axios adapter. It stores and
 * returns data; the rules are the server's, and are tested there. Handlers are named after the
 * OpenAPI operations, and their requests and replies are checked against the generated schemas.
 */
export function createFakeApi(stateOverrides) {
  const handlers = Object.assign({}, ...resources.map((resource) => resource.handlers));
  const initialStates = resources.map((resource) => resource.createState?.());
  const state = Object.assign({}, ...initialStates, stateOverrides);
  const requests = [];
  const contractErrors = [];
  let isReachable = true;

  async function handleRequest(config) {
    const { operationId, params, bodySchema, responseSchema } = findOperation(
      config.method,
      config.url,
    );
    const isJson = typeof config.data === 'string';
    const body = isJson ? JSON.parse(config.data) : config.data;
    if (isJson) bodySchema.parse(body);
    if (!handlers[operationId]) throw new Error(`The fake API has no handler for ${operationId}`);
    const request = { operationId, params, query: config.params ?? {}, body, config };
    requests.push(request);
    const data = await handlers[operationId]({ ...request, state });
    return data === undefined ? undefined : responseSchema.parse(data);
  }

  async function adapter(config) {
    if (!isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      return { status: 200, data: await handleRequest(config), headers: {}, config };
    } catch (error) {
      if (error instanceof Refusal) {
        const response = { status: error.status, data: error.body };
        throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
      }
      if (!(error instanceof AxiosError)) contractErrors.push(`${config.url}: ${error.message}`);
      throw error;
    }
  }

  /** Replaces the handler of one operation. Returns the function that restores it. */
  function replaceHandler(operationId, handler) {
    const originalHandler = handlers[operationId];
    handlers[operationId] = (request) => handler(request, originalHandler);
    return () => {
      handlers[operationId] = originalHandler;
    };
  }

  /** Delays the replies of one operation. Returns the function that releases them. */
  function hold(operationId) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    replaceHandler(operationId, (request, handler) => released.then(() => handler(request)));
    return () => act(async () => release());
  }

  return {
    ...createFakeSocketServer(),
    adapter,
    state,
    contractErrors,
    replaceHandler,
    hold,
    refuse: (operationId, { status, code, fieldErrors }) =>
      replaceHandler(operationId, () => Promise.reject(new Refusal(status, code, fieldErrors))),
    getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),
    setReachable: (value) => {
      isReachable = value;
    },
  };
}
