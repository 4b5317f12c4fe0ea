import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../components/feedback/EmptyState';
import { useIsOnline } from '../hooks/useIsOnline';

export function RenderErrorView({ onRetry }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  // After an error in the first render, the navigator never becomes ready.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  function retryRendering() {
    // Cached data can be the cause. Offline, nothing could replace it.
    if (isOnline) queryClient.removeQueries();
    onRetry();
  }

  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-outline"
        message={t('errors.unknown')}
        actionLabel={t('common.retry')}
        onAction={retryRendering}
      />
    </View>
  );
}
