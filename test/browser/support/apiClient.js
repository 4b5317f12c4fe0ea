import { openAsBlob } from 'node:fs';
import path from 'node:path';

/** Builds a client whose methods resolve to the response body, and reject on a refusal. */
export function createApiClient({ apiUrl, token }) {
  async function sendRequest(method, route, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${apiUrl}${route}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${route} returned status ${response.status}: ${responseText}`);
    }
    return responseText ? JSON.parse(responseText) : null;
  }

  async function uploadFile(filePath, mediaKind) {
    const form = new FormData();
    form.append('mediaKind', mediaKind);
    form.append('file', await openAsBlob(filePath), path.basename(filePath));
    return sendRequest('POST', '/media', form);
  }

  return {
    token,
    get: (route) => sendRequest('GET', route),
    post: (route, body) => sendRequest('POST', route, body),
    put: (route, body) => sendRequest('PUT', route, body),
    patch: (route, body) => sendRequest('PATCH', route, body),
    delete: (route) => sendRequest('DELETE', route),
    uploadFile,
  };
}
