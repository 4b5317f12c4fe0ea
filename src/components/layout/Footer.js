import { clsx } from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The action bar at the bottom of a screen or sheet, clear of the home indicator. */
export function Footer({ className, onLayout, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className={clsx('gap-2 px-gutter py-gap', className)}>{children}</View>
    </View>
  );
}
