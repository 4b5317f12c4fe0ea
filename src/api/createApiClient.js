import { AxiosError, create as createAxios, isCancel } from 'axios';

import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 20_000;
const PROXY_FAILURE_STATUSES = [502, 503, 504];

function convertToApiError({ response, code, message }) {
  const status = response?.status;
  if (typeof response?.data?.code === 'string') return new ApiError({ ...response.data, status });
  if (status === 413) return new ApiError({ code: 'body_too_large', message, status });
  if (status && !PROXY_FAILURE_STATUSES.includes(status)) {
    return new ApiError({ code: 'server_error', message, status });
  }
  const isTimeout = code === AxiosError.ECONNABORTED;
  return new ApiError({ code: isTimeout ? 'timeout' : 'unreachable', message });
}

/**
 * Each method takes a path and axios options (`params`, `data`, `signal`, `timeout`,
 * `onUploadProgress`), resolves to the body as parsed by the generated `schema`, and rejects with
 * an `ApiError`.
 */
export function createApiClient({ baseUrl, adapter, getToken, onUnauthorized, onNoResponse }) {
  const http = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: DEFAULT_TIMEOUT_MS,
    // Serialises an array as `type=flat&type=room`.
    paramsSerializer: { indexes: null },
  });

  async function sendRequest(config) {
    const token = getToken();
    try {
      return await http.request({
        ...config,
        headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      });
    } catch (error) {
      if (isCancel(error)) throw error;
      const apiError = convertToApiError(error);
      // A late 401 for an earlier session must not end the current one.
      if (apiError.status === 401 && token === getToken()) onUnauthorized();
      if (apiError.status === undefined) onNoResponse();
      throw apiError;
    }
  }

  function createMethod(method) {
    return async (url, { schema, ...options } = {}) => {
      const response = await sendRequest({ method, url, ...options });
      return schema?.parse(response.data);
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
