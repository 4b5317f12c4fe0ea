import ImageViewing from 'react-native-image-viewing';

import { ImageViewerHeader } from './ImageViewerHeader';

/** Shows `images` (`{uri, headers}`) full screen with paging and zoom, starting at `index`. */
export function ImageViewer({ images, index, isVisible, onClose, closeLabel }) {
  return (
    <ImageViewing
      images={images}
      imageIndex={index}
      visible={isVisible}
      onRequestClose={onClose}
      keyExtractor={(_image, imageIndex) => String(imageIndex)}
      HeaderComponent={() => <ImageViewerHeader onClose={onClose} closeLabel={closeLabel} />}
    />
  );
}
