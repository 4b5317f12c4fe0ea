import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/IconButton';
import { spacing } from '../styles/tokens';

export function ImageViewerHeader({ onClose, closeLabel }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="items-end px-gutter" style={{ paddingTop: insets.top + spacing.gap }}>
      <IconButton icon="close" variant="floating" label={closeLabel} onPress={onClose} />
    </View>
  );
}
