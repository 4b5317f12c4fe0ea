import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the space that content must leave at the bottom. The tab bar leaves its own. */
export function useBottomInset() {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTabs ? 0 : insets.bottom;
}
