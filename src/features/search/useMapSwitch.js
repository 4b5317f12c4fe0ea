import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Switches between list and map. Android's back button leads from the map to the list. */
export function useMapSwitch() {
  const [isMapShown, setIsMapShown] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isMapShown) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsMapShown(false);
        return true;
      });
      return () => subscription.remove();
    }, [isMapShown]),
  );

  return { isMapShown, toggleMap: () => setIsMapShown(!isMapShown) };
}
