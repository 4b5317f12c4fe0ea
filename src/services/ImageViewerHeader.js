import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../styles/tokens';

export function ImageViewerHeader({ onClose, closeLabel }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="items-end px-4" style={{ paddingTop: insets.top }}>
      <Pressable
        role="button"
        aria-label={closeLabel}
        onPress={onClose}
        className="mt-2 h-11 w-11 items-center justify-center rounded-full bg-surface active:opacity-70"
      >
        <MaterialDesignIcons name="close" size={24} color={colors.text} />
      </Pressable>
    </View>
  );
}
