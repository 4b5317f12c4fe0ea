import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';

const FADE_DURATION_MS = 150;

/**
 * A server photo over its blurhash, or a neutral tile when `photo` is null. `className` sets the
 * size and corners.
 * @param {{ size?: 'card' | 'gallery' }} props
 */
export function Photo({ photo, size = 'card', className }) {
  const { apiUrl } = useServices();
  const path = size === 'card' ? photo?.cardUrl : photo?.url;
  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-input', className)}>
      {path ? (
        <Image
          source={{ uri: apiUrl + path }}
          placeholder={{ blurhash: photo.blurhash }}
          placeholderContentFit="cover"
          recyclingKey={path}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="home-outline" size="large" color="border-strong" />
      )}
    </View>
  );
}
