import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../components/feedback/Toast';
import { useServices } from '../../services/ServicesContext';

// About 100 m. Listings are snapped to 500 m, so the server has no use for more.
const SENT_DECIMAL_COUNT = 3;

const roundCoordinate = (degrees) => Number(degrees.toFixed(SENT_DECIMAL_COUNT));

/** Holds the user's position as `origin`, in memory only. `onLocated` runs when it is set. */
export function useNearMe({ onLocated }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const [origin, setOrigin] = useState(null);
  const request = useMutation({ mutationFn: () => location.getCurrentPoint() });

  function handleResult({ status, point }) {
    if (status === 'located') {
      setOrigin({ lat: roundCoordinate(point.lat), lng: roundCoordinate(point.lng) });
      onLocated();
    } else if (status === 'denied') {
      showToast({
        message: t('search.locationDenied'),
        isError: true,
        actionLabel: t('uploads.openSettings'),
        onAction: () => Linking.openSettings(),
      });
    } else {
      showToast({ message: t('search.locationUnavailable'), isError: true });
    }
  }

  function clearOrigin() {
    // A position that arrives later must not replace the city that the user chose meanwhile.
    request.reset();
    setOrigin(null);
  }

  return {
    origin,
    isLocating: request.isPending,
    requestOrigin: () => request.mutate(undefined, { onSuccess: handleResult }),
    clearOrigin,
  };
}
