import { createApiClient } from './apiClient.js';
import { launchBrowser, openPhonePage, PHONE_VIEWPORT } from './browser.js';
import { servePreview } from './preview.js';
import { startServer } from './server.js';

/**
 * Starts a real server on fresh demo data, the preview and Chromium. The caller must call `stop`.
 *
 * @param environment Further environment variables of the server.
 */
export async function startHarness({ environment } = {}) {
  const server = await startServer({ environment });
  const preview = await servePreview();
  const browser = await launchBrowser();
  const { apiUrl, runCommand } = server;
  const { previewUrl } = preview;
  const anonymousApi = createApiClient({ apiUrl });

  async function readSignInCode(email) {
    const { code } = await anonymousApi.get(`/dev/sign-in-code?${new URLSearchParams({ email })}`);
    return code;
  }

  /** Returns an API client for `email`. An unknown address gets a new account. */
  async function signIn(email) {
    await anonymousApi.post('/auth/request-code', { email, language: 'en' });
    const code = await readSignInCode(email);
    const { token } = await anonymousApi.post('/auth/verify', { email, code });
    return createApiClient({ apiUrl, token });
  }

  /**
   * Opens the app on a phone of its own, signed in if `email` is given.
   *
   * @param beforeLoad Called with the page before the app starts, for the helpers of network.js.
   */
  async function openApp({ email, language = 'en', viewport = PHONE_VIEWPORT, beforeLoad } = {}) {
    const api = email && (await signIn(email));
    await api?.patch('/account', { language });
    const page = await openPhonePage({
      browser,
      previewUrl,
      token: api?.token,
      language,
      viewport,
    });
    await beforeLoad?.(page);
    await page.goto(`${previewUrl}/?${new URLSearchParams({ apiUrl })}`);
    return page;
  }

  async function closeApps() {
    await Promise.all(browser.contexts().map((context) => context.close()));
  }

  async function stop() {
    await browser.close();
    preview.stop();
    await server.stop();
  }

  return { apiUrl, browser, runCommand, readSignInCode, signIn, openApp, closeApps, stop };
}
