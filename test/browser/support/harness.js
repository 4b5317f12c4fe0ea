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
  const { apiUrl, runCommand, readSignInCode, signIn } = server;
  const { previewUrl } = preview;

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
