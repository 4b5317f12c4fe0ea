import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/IconButton';
import { PhotoCounter } from '../components/PhotoCounter';
import { spacing } from '../styles/tokens';

export function ImageViewerHeader({ index, imageCount, onClose, closeLabel }) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-row items-center px-gutter"
      style={{ paddingTop: insets.top + spacing.gap }}
    >
      <PhotoCounter index={index} count={imageCount} />
      <IconButton
        className="ms-auto"
        icon="close"
        variant="floating"
        label={closeLabel}
        onPress={onClose}
      />
    </View>
  );
}
