import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';

import { ImageViewerHeader } from '../../../src/services/ImageViewerHeader';

/** Shows only the image at `index`: the phone's viewer has no web implementation. */
export function ImageViewer({ images, index, isVisible, onClose, closeLabel }) {
  return (
    <Modal visible={isVisible} onRequestClose={onClose}>
      <View className="flex-1 bg-text">
        <Image source={images[index]} contentFit="contain" style={StyleSheet.absoluteFill} />
        <ImageViewerHeader
          index={index}
          imageCount={images.length}
          onClose={onClose}
          closeLabel={closeLabel}
        />
      </View>
    </Modal>
  );
}
