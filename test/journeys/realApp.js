import { openAsBlob } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { createFakeServices, createPickedFile } from '../fakeServices';
import { renderApp } from '../renderApp';

// The query cache is written at most once a second.
const STORAGE_DELAY_MS = 1100;

export const { realServer } = globalThis;

configure({ asyncUtilTimeout: 30_000 });
jest.setTimeout(300_000);

// A cache entry's garbage-collection timer runs for days, and must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  // The server answers in real time, and checks dates against the real clock.
  jest.useRealTimers();
  // Its replies and events arrive at any moment, so React schedules them as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Testing Library's `afterEach` unmounts the app; its last write must not land in the next test.
afterEach(() => sleep(STORAGE_DELAY_MS));

/** Renders the app on the real server, signed in if `email` is given. Pickers return a JPEG. */
export async function renderRealApp(email) {
  const client = email && (await realServer.signIn(email));
  const content = await openAsBlob(realServer.SAMPLE_PHOTO_PATH);
  const file = { ...createPickedFile(), formPart: new File([content], 'photo.jpg') };
  const pickFile = async () => ({ status: 'picked', files: [file] });
  const files = { ...createFakeServices().files, pickImages: pickFile, pickFiles: pickFile };
  await renderApp({
    api: realServer,
    services: { apiUrl: realServer.apiUrl, files },
    isSignedIn: Boolean(client),
    token: client?.token,
  });
  return client;
}
