import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { createApiClient } from '../api/createApiClient';
import { selectLanguageCode } from '../features/language/languageSlice';
import { selectToken } from '../features/session/sessionSlice';
import { expireSession, restoreSession } from '../features/session/sessionThunks';
import { createI18n } from '../i18n/createI18n';
import { createQueryClient } from './createQueryClient';
import { createStore } from './createStore';
import { createPersistOptions } from './queryPersistence';

/** Builds the app's long-lived objects and loads their stored state, without using the network. */
export async function createRuntime(services) {
  const persistOptions = createPersistOptions();
  // Thunks receive this object. It is completed below, because its parts depend on the store.
  const dependencies = { services, persister: persistOptions.persister };
  const store = await createStore(dependencies);
  const i18n = await createI18n(selectLanguageCode(store.getState()));
  const queryClient = createQueryClient(i18n);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    getToken: () => selectToken(store.getState()),
    onUnauthorized: () => store.dispatch(expireSession()),
    onNoResponse: () => onlineManager.setOnline(false),
  });
  Object.assign(dependencies, { i18n, queryClient, api });

  // The keychain can refuse a read. The app then starts signed out instead of staying on the splash.
  await store.dispatch(restoreSession()).catch(console.warn);
  if (selectToken(store.getState())) {
    // An unreadable cache is discarded by the library, and the app starts with an empty one.
    await persistQueryClientRestore({ queryClient, ...persistOptions }).catch(console.warn);
  }
  return { store, i18n, queryClient, api, persistOptions };
}
