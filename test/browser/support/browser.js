import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ACTION_TIMEOUT_MS = 30_000;
const NAVIGATION_TIMEOUT_MS = 180_000;

/** Launches `CHROMIUM_PATH`, else `chromium` from `PATH`, else the installed Google Chrome. */
export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find(existsSync);
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens a blank page with a phone's size, safe area and language, and storage of its own. */
export async function openPhonePage({ browser, previewUrl, token, language, viewport }) {
  const { origin, host } = new URL(previewUrl);
  const localStorage = token ? [{ name: 'sessionToken', value: token }] : [];
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: language,
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // A running Metro would otherwise reload the page whenever a source file is saved.
  await context.routeWebSocket(
    (url) => url.host === host,
    () => {},
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`[page] ${error.stack}`));
  const devToolsSession = await context.newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}
