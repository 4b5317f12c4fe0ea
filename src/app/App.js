import '../styles/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '../styles/fonts';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { createRuntime } from './createRuntime';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    createRuntime(services).then(setRuntime);
  }, [services]);

  if (!runtime || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders services={services} runtime={runtime}>
      <AppContent onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
