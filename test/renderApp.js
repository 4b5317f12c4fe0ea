import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '../src/app/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createFakeApi } from './fakeApi/createFakeApi';
import { createFakeServices } from './fakeServices';
import { SESSION_TOKEN } from './fixtures/account';

const TAB_NAMES = ['Search', 'Saved', 'Applications', 'MyListings', 'Profile', 'Review'];

let currentApi;

afterEach(() => {
  const contractErrors = currentApi?.contractErrors?.splice(0) ?? [];
  if (contractErrors.length > 0) throw new Error(contractErrors.join('\n'));
});

export async function navigateTo(route, params) {
  await act(async () => {
    if (TAB_NAMES.includes(route)) navigationRef.navigate('Tabs', { screen: route }, { pop: true });
    else navigationRef.navigate(route, params);
  });
}

/** Connects or disconnects the device, and with it the fake API. */
export async function setNetworkConnected(isConnected) {
  currentApi.setReachable(isConnected);
  const [notifyListener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => notifyListener({ isConnected }));
}

export function waitUntilAppIsReady() {
  return waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function mountApp(services) {
  onlineManager.setOnline(true);
  await render(<App services={services} />);
  await waitUntilAppIsReady();
}

/**
 * Builds the `services` prop of `App` from the fake API and fake device services.
 *
 * @param {object} [options]
 * @param {object} [options.state] Replaces parts of the fake API's state.
 * @param {object} [options.api] A fake API whose handlers were changed before the first request.
 * @param {string} [options.language] The device's language.
 */
export async function prepareApp({
  state,
  api = createFakeApi(state),
  services: serviceOverrides,
  language = 'en',
  isSignedIn = true,
  token = SESSION_TOKEN,
} = {}) {
  currentApi = api;
  getLocales.mockReturnValue([{ languageCode: language }]);
  const services = {
    ...createFakeServices(),
    httpAdapter: api.adapter,
    WebSocket: api.WebSocket,
    ...serviceOverrides,
  };
  if (isSignedIn) await services.secureStore.setItem('sessionToken', token);
  return { api, services };
}

/** Renders the whole app, and opens `route` with `params`. Other options go to `prepareApp`. */
export async function renderApp({ route, params, ...options } = {}) {
  const { api, services } = await prepareApp(options);
  await mountApp(services);
  if (route) await navigateTo(route, params);

  /** Starts the app again with only what it has stored. */
  async function restartApp() {
    await screen.unmount();
    await mountApp(services);
  }

  return { api, services, restartApp };
}
