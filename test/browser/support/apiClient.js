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

/** Reads the code that the development server would have mailed to `email`. */
export async function readSignInCode(apiUrl, email) {
  const query = new URLSearchParams({ email });
  const { code } = await createApiClient({ apiUrl }).get(`/dev/sign-in-code?${query}`);
  return code;
}

/** Returns an API client for `email`. An unknown address gets a new account. */
export async function signInByApi(apiUrl, email) {
  const anonymousApi = createApiClient({ apiUrl });
  await anonymousApi.post('/auth/request-code', { email, language: 'en' });
  const code = await readSignInCode(apiUrl, email);
  const { token } = await anonymousApi.post('/auth/verify', { email, code });
  return createApiClient({ apiUrl, token });
}
