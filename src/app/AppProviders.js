import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ApiContext } from '../api/ApiContext';
import { monitorConnectivity } from '../api/connectivity';
import { ServicesProvider } from '../services/ServicesContext';

const styles = StyleSheet.create({ root: { flex: 1 } });

export function AppProviders({ services, runtime, children }) {
  const { store, i18n, queryClient, api, persistOptions } = runtime;

  useEffect(() => monitorConnectivity(api), [api]);
  useEffect(
    () => persistQueryClientSubscribe({ queryClient, ...persistOptions }),
    [queryClient, persistOptions],
  );

  return (
    <ServicesProvider services={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ApiContext value={api}>
              <GestureHandlerRootView style={styles.root}>
                <SafeAreaProvider>
                  <KeyboardProvider>{children}</KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </ApiContext>
          </QueryClientProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}
