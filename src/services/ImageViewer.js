import ImageViewing from 'react-native-image-viewing';

import { DirectionView } from '../components/Direction';
import { ImageViewerHeader } from './ImageViewerHeader';

/** Shows `images` (`{uri, headers}`) full screen with paging and zoom, starting at `index`. */
export function ImageViewer({ images, index, isVisible, onClose, closeLabel }) {
  // The library positions each image from the left edge, and a modal inherits the direction.
  return (
    <DirectionView direction="ltr" className="absolute">
      <ImageViewing
        images={images}
        imageIndex={index}
        visible={isVisible}
        onRequestClose={onClose}
        keyExtractor={(_image, imageIndex) => String(imageIndex)}
        HeaderComponent={({ imageIndex }) => (
          <ImageViewerHeader
            index={imageIndex}
            imageCount={images.length}
            onClose={onClose}
            closeLabel={closeLabel}
          />
        )}
      />
    </DirectionView>
  );
}
