import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';

const FADE_DURATION_MS = 150;

function ImageLayer({ path, placeholder }) {
  const { apiUrl } = useServices();
  return (
    <Image
      source={{ uri: apiUrl + path }}
      placeholder={placeholder}
      placeholderContentFit="cover"
      recyclingKey={path}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * A server photo over its blurhash, or a neutral tile when `photo` is null. `className` sets the
 * size and corners. The gallery size loads over the card size, which a list has usually cached.
 * @param {{ size?: 'card' | 'gallery' }} props
 */
export function Photo({ photo, size = 'card', className }) {
  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-input', className)}>
      {photo ? (
        <ImageLayer path={photo.cardUrl} placeholder={{ blurhash: photo.blurhash }} />
      ) : (
        <Icon name="home-outline" size="large" color="border-strong" />
      )}
      {photo && size === 'gallery' && <ImageLayer path={photo.url} />}
    </View>
  );
}
