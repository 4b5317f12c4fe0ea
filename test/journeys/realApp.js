import { openAsBlob } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { createFakeServices, createPickedFile } from '../fakeServices';
import { renderApp } from '../renderApp';

// The query cache is written at most once a second.
const STORAGE_DELAY_MS = 1100;

const { realServer } = globalThis;

configure({ asyncUtilTimeout: 30_000 });
jest.setTimeout(300_000);

// A cache entry's garbage-collection timer runs for days, and must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The server answers in real time, and checks dates against the real clock.
beforeEach(() => {
  jest.useRealTimers();
});

// Testing Library's `afterEach` unmounts the app; its last write must not land in the next test.
afterEach(() => act(() => sleep(STORAGE_DELAY_MS)));

/** Runs requests beside the app, and returns their result. The app renders their events. */
export function callServer(sendRequests) {
  return act(() => sendRequests(realServer));
}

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
